import { addDays, getQuarterStart, getWeekEnd, getWeekStart } from './dates.js';

export const LEADERBOARD_PERIODS = ['week', 'quarter'];
export const LEADERBOARD_SIZE = 50;

const MAX_QUARTER_LENGTH_DAYS = 92;

/** Returns the ISO week or the calendar quarter that contains `date`. */
export function getPeriodRange(period, date) {
  if (period === 'week') return { startDate: getWeekStart(date), endDate: getWeekEnd(date) };
  const startDate = getQuarterStart(date);
  const nextStartDate = getQuarterStart(addDays(startDate, MAX_QUARTER_LENGTH_DAYS));
  return { startDate, endDate: addDays(nextStartDate, -1) };
}
