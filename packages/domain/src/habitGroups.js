import { isScheduledOn, listCheckWindowDates } from './schedule.js';
import { getHabitDayStatus } from './streaks.js';

/** Splits active `habits` by `today`. One that was paused after today's check is still scheduled. */
export function groupHabitsByDay(habits, today) {
  const otherHabits = habits.filter((habit) => !isScheduledOn(habit, today));
  return {
    scheduledHabits: habits.filter((habit) => isScheduledOn(habit, today)),
    unscheduledHabits: otherHabits.filter(({ paused }) => !paused),
    pausedHabits: otherHabits.filter(({ paused }) => paused),
  };
}

/** Returns the latest missed date of `habit` that still accepts a check, or undefined. */
export function findRecoverableDate({ habit, checkedDates, today }) {
  return listCheckWindowDates(today).findLast(
    (date) => getHabitDayStatus({ habit, checkedDates, date, today }) === 'missed',
  );
}
