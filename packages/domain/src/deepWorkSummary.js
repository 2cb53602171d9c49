import { filterByDateRange } from './activity.js';
import { getChapterRange } from './chapters.js';
import { addDays, DAYS_PER_WEEK, getLaterDate, getWeekStart, listDates } from './dates.js';
import { getWeekRange } from './weeklyReview.js';

/** Returns the ISO week that is `ageInWeeks` before the week of `today`. */
export function getWeekChartRange(today, ageInWeeks = 0) {
  return getWeekRange(addDays(getWeekStart(today), -ageInWeeks * DAYS_PER_WEEK));
}

/** Unlike getChapterRange, this includes the days that remain in an active chapter. */
export function getChapterChartRange(chapter, today) {
  return getChapterRange(chapter, getLaterDate(chapter.endDate, today));
}

/** Only the chart of the current week (`age` 0) is free. */
export function isPremiumPeriod({ unit, age }) {
  return unit !== 'week' || age > 0;
}

/**
 * Sums the sessions in `range`. `days` has one `{ date, minutes, minutesByArea }` per date, and
 * `shares` one `{ focusAreaId, minutes, share }` per focus area with time, largest first.
 */
export function summarizeDeepWork(sessions, range) {
  const days = listDates(range.startDate, range.endDate).map((date) => ({
    date,
    minutes: 0,
    minutesByArea: {},
  }));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const total = { minutes: 0, minutesByArea: {} };

  for (const { date, focusAreaId, minutes } of filterByDateRange(sessions, range)) {
    for (const sum of [daysByDate.get(date), total]) {
      sum.minutes += minutes;
      sum.minutesByArea[focusAreaId] = (sum.minutesByArea[focusAreaId] ?? 0) + minutes;
    }
  }

  const shares = Object.entries(total.minutesByArea)
    .map(([focusAreaId, minutes]) => ({ focusAreaId, minutes, share: minutes / total.minutes }))
    .sort((first, second) => second.minutes - first.minutes);
  return { totalMinutes: total.minutes, days, shares };
}
