// `checkedDates` is one habit's Map from date to `xpAwarded`.

import { summarizeDates } from './completion.js';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekEnd,
  listDates,
} from './dates.js';
import { getHabitStartDate, ISO_WEEKDAY_ORDER } from './schedule.js';
import { getFirstCheckableDate } from './streaks.js';

export const WEEKDAY_SAMPLE_WEEKS = 12;

const HISTORY_PAGE_DAYS = 15 * DAYS_PER_WEEK;
const MIN_WEEKDAY_DUE_COUNT = 3;
const MIN_WEAK_WEEKDAY_GAP = 0.15;
const MAX_WEAK_WEEKDAYS = 2;
const RATE_TIE_TOLERANCE = 0.05;

/** Returns the whole ISO weeks of one history page. Page 0 ends with the week of `today`. */
export function getHistoryPageRange(today, pageIndex) {
  const endDate = addDays(getWeekEnd(today), -pageIndex * HISTORY_PAGE_DAYS);
  return { startDate: addDays(endDate, 1 - HISTORY_PAGE_DAYS), endDate };
}

/** Counts the pages back to the habit's creation, or to a check dated before that. */
export function countHistoryPages({ habit, checkedDates, today }) {
  const startDate = getHabitStartDate(habit);
  const earlierDates = listDates(getFirstCheckableDate(habit), startDate);
  const firstDate = earlierDates.find((date) => checkedDates.has(date)) ?? startDate;
  const dayCount = countDaysBetween(firstDate, getWeekEnd(today)) + 1;
  return Math.max(Math.ceil(dayCount / HISTORY_PAGE_DAYS), 1);
}

/** Returns `weekday` and the totals of summarizeDates for each weekday, Monday first. */
export function summarizeHabitWeekdays({ habit, checkedDates, today }) {
  const sampleDates = listDates(addDays(today, 1 - WEEKDAY_SAMPLE_WEEKS * DAYS_PER_WEEK), today);
  const checksByHabit = { [habit.id]: checkedDates };
  return ISO_WEEKDAY_ORDER.map((weekday) => {
    const dates = sampleDates.filter((date) => getWeekday(date) === weekday);
    return { weekday, ...summarizeDates({ habits: [habit], checksByHabit, dates, today }) };
  });
}

/** Lists the weekdays that tie for the lowest rate, if that is clearly below the others' mean. */
function listWeakWeekdays(summaries) {
  const rates = summaries.map(({ completionRate }) => completionRate);
  const lowestRate = Math.min(...rates);
  const maxTiedRate = lowestRate + RATE_TIE_TOLERANCE;
  const otherRates = rates.filter((rate) => rate > maxTiedRate);
  const weakest = summaries.filter(({ completionRate }) => completionRate <= maxTiedRate);
  if (otherRates.length === 0 || weakest.length > MAX_WEAK_WEEKDAYS) return [];

  const meanRate = otherRates.reduce((total, rate) => total + rate) / otherRates.length;
  return meanRate - lowestRate < MIN_WEAK_WEEKDAY_GAP ? [] : weakest.map(({ weekday }) => weekday);
}

/**
 * Classifies the result of summarizeHabitWeekdays. `kind` is 'insufficient' until a weekday has been
 * due MIN_WEEKDAY_DUE_COUNT times, 'perfect' without a miss, 'single' when only one weekday has that
 * many, 'weak' when `weekdays` lag behind the others, and otherwise 'even'.
 */
export function classifyWeekdayPattern(summaries) {
  const sampled = summaries.filter(({ dueCount }) => dueCount >= MIN_WEEKDAY_DUE_COUNT);
  if (sampled.length === 0) return { kind: 'insufficient' };
  if (summaries.every(({ keptCount, dueCount }) => keptCount === dueCount))
    return { kind: 'perfect' };
  if (sampled.length === 1) return { kind: 'single', summary: sampled[0] };

  const weekdays = listWeakWeekdays(sampled);
  return weekdays.length > 0 ? { kind: 'weak', weekdays } : { kind: 'even' };
}
