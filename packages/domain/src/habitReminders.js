import { getHabitChecks } from './completion.js';
import { addDays } from './dates.js';
import { NOTIFICATION_LIMITS } from './limits.js';
import { isScheduledOn } from './schedule.js';

const PLANNED_DAY_COUNT = 90;

export function hasActiveReminder(habit) {
  return habit.reminderTime !== null && !habit.paused && !habit.archived;
}

/**
 * Lists the next reminders as `{ habit, date }`, earliest first and at most NOTIFICATION_LIMITS.habits.
 * `timeOfDay` is the current local 'HH:MM'. Each has its own date because a repeating notification
 * could not skip a date that already has a check.
 */
export function planHabitReminders({ habits, checksByHabit, today, timeOfDay }) {
  const remindedHabits = habits
    .filter(hasActiveReminder)
    .sort((first, second) => first.reminderTime.localeCompare(second.reminderTime));

  function isReminderDue(habit, date) {
    const isInFuture = date > today || habit.reminderTime > timeOfDay;
    return (
      isInFuture && isScheduledOn(habit, date) && !getHabitChecks(checksByHabit, habit.id).has(date)
    );
  }

  const reminders = [];
  for (let dayOffset = 0; dayOffset < PLANNED_DAY_COUNT; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    for (const habit of remindedHabits) {
      if (isReminderDue(habit, date)) reminders.push({ habit, date });
      if (reminders.length === NOTIFICATION_LIMITS.habits) return reminders;
    }
  }
  return reminders;
}
