// `checkedDates` is a Set of dates, or a Map keyed by date.

import { addDays, listDates } from './dates.js';
import { CHECK_WINDOW_DAYS, getHabitStartDate, isScheduledOn, isStreakDate } from './schedule.js';

/** Returns the earliest date on which `habit` can have a check. */
export function getFirstCheckableDate(habit) {
  return addDays(getHabitStartDate(habit), -CHECK_WINDOW_DAYS);
}

/**
 * Classifies one date of one habit:
 * - 'kept': scheduled and checked
 * - 'missed': scheduled, unchecked and before `today`
 * - 'open': scheduled, unchecked and not before `today`
 * - 'extra': checked but unscheduled; earns XP and leaves the streak unchanged
 * - 'unscheduled': neither scheduled nor checked
 */
export function getHabitDayStatus({ habit, checkedDates, date, today }) {
  if (checkedDates.has(date)) return isStreakDate(habit, date) ? 'kept' : 'extra';
  if (!isScheduledOn(habit, date)) return 'unscheduled';
  return date < today ? 'missed' : 'open';
}

export function calculateStreak({ habit, checkedDates, today }) {
  const firstDate = getFirstCheckableDate(habit);
  let streak = 0;
  for (let date = today; date >= firstDate; date = addDays(date, -1)) {
    const status = getHabitDayStatus({ habit, checkedDates, date, today });
    if (status === 'missed') break;
    if (status === 'kept') streak += 1;
  }
  return streak;
}

export function calculateBestStreak({ habit, checkedDates, today }) {
  let streak = 0;
  let bestStreak = 0;
  for (const date of listDates(getFirstCheckableDate(habit), today)) {
    const status = getHabitDayStatus({ habit, checkedDates, date, today });
    if (status === 'missed') streak = 0;
    if (status === 'kept') streak += 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
