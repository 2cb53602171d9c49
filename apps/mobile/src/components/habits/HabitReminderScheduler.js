import { getLocalDate } from '@daystone/domain/dates';
import { planHabitReminders } from '@daystone/domain/habitReminders';
import { useEffect, useEffectEvent } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { buildLocalInstant, getTimeOfDay } from '../../utils/formatDates';

function buildNotification({ habit, date }) {
  return {
    title: habit.name,
    body: `Now’s a good moment. Tick it for ${habit.xp} XP.`,
    date: buildLocalInstant(date, habit.reminderTime),
    target: { screen: 'HabitDetail', params: { habitId: habit.id } },
  };
}

function planNotifications(habits, checksByHabit) {
  const now = new Date();
  const clock = { today: getLocalDate(now), timeOfDay: getTimeOfDay(now) };
  return planHabitReminders({ habits, checksByHabit, ...clock }).map(buildNotification);
}

/** Keeps the phone's pending habit reminders equal to the plan. It renders nothing. */
export function HabitReminderScheduler() {
  const { notifications, snackbar } = useServices();
  const { permission } = useNotificationPermission();
  const { habits, checksByHabit, today } = useHabitHistory();

  function scheduleReminders() {
    notifications
      .replaceScheduled('habits', planNotifications(habits, checksByHabit))
      .catch(() => snackbar.show({ text: 'This phone couldn’t update your habit reminders.' }));
  }

  const handleInputChange = useEffectEvent(scheduleReminders);
  useEffect(() => {
    if (permission !== null) handleInputChange();
  }, [habits, checksByHabit, permission, today]);

  // The time zone may have changed in the background.
  useAppStateChange((appState) => {
    if (appState === 'active') scheduleReminders();
  });

  return null;
}
