import { listDates } from '../../src/dates.js';
import { EVERY_DAY } from '../../src/schedule.js';

/**
 * Builds `{ habits, checksByHabit }` for daily habits that start on Monday 1 March 2027 by default.
 * `rangesById` maps a habit id to the inclusive `[startDate, endDate]` of its checks.
 */
export function buildDailyHabits(rangesById, startDate = '2027-03-01') {
  const entries = Object.entries(rangesById);
  return {
    habits: entries.map(([id]) => ({ id, scheduleHistory: [{ startDate, days: EVERY_DAY }] })),
    checksByHabit: Object.fromEntries(
      entries.map(([id, range]) => [id, new Map(listDates(...range).map((date) => [date, 10]))]),
    ),
  };
}
