import { findChapterForDate } from './chapters.js';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getQuarterStart,
  getWeekStart,
} from './dates.js';
import { listCheckWindowDates } from './schedule.js';

export const RECENT_WEEK_COUNT = 8;

const DAYS_PER_YEAR = 365;

/** A range uses the first unit whose `maxDayCount` it fits, which keeps its charts readable. */
const PERIOD_UNITS = [
  { unit: 'day', maxDayCount: 3 * DAYS_PER_WEEK, getKey: (date) => date },
  { unit: 'week', maxDayCount: 26 * DAYS_PER_WEEK, getKey: getWeekStart },
  { unit: 'month', maxDayCount: 3 * DAYS_PER_YEAR, getKey: (date) => date.slice(0, 7) },
  { unit: 'quarter', maxDayCount: Infinity, getKey: getQuarterStart },
];

/** The check window allows a check shortly before Chapter 1, and its XP is part of the total. */
function findFirstRecordDate({ chapters, checksByHabit }) {
  const [{ startDate }] = chapters;
  const isChecked = (date) => Object.values(checksByHabit).some((checks) => checks.has(date));
  return listCheckWindowDates(startDate).find(isChecked) ?? startDate;
}

/**
 * Returns the range named 'weeks', 'chapter', 'year' or 'all'. It ends on `today` and starts no
 * earlier than the user's first record. `chapters` are in ascending order.
 */
export function getInsightRange(rangeName, { chapters, checksByHabit, today }) {
  const firstDate = getEarlierDate(findFirstRecordDate({ chapters, checksByHabit }), today);
  const startDates = {
    weeks: addDays(getWeekStart(today), (1 - RECENT_WEEK_COUNT) * DAYS_PER_WEEK),
    chapter: findChapterForDate(chapters, today)?.startDate ?? today,
    year: addDays(today, 1 - DAYS_PER_YEAR),
    all: firstDate,
  };
  return { startDate: getLaterDate(startDates[rangeName], firstDate), endDate: today };
}

/** Groups consecutive `days` (`{ date }`) by calendar `unit`. The end groups may be partial. */
export function groupDaysByPeriod(days) {
  const { unit, getKey } = PERIOD_UNITS.find(({ maxDayCount }) => days.length <= maxDayCount);
  const daysByKey = new Map();
  for (const day of days) {
    const key = getKey(day.date);
    if (!daysByKey.has(key)) daysByKey.set(key, []);
    daysByKey.get(key).push(day);
  }
  return { unit, dayGroups: [...daysByKey.values()] };
}
