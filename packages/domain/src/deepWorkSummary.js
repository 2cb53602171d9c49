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

function sumSessions(sessions) {
  let totalMinutes = 0;
  const minutesByArea = {};
  for (const { focusAreaId, minutes } of sessions) {
    totalMinutes += minutes;
    minutesByArea[focusAreaId] = (minutesByArea[focusAreaId] ?? 0) + minutes;
  }
  return { minutes: totalMinutes, minutesByArea };
}

/** `shares` has one `{ focusAreaId, minutes, share }` per focus area with time, largest first. */
export function summarizeFocusAreas(sessions) {
  const { minutes: totalMinutes, minutesByArea } = sumSessions(sessions);
  const shares = Object.entries(minutesByArea)
    .map(([focusAreaId, minutes]) => ({ focusAreaId, minutes, share: minutes / totalMinutes }))
    .sort((first, second) => second.minutes - first.minutes);
  return { totalMinutes, shares };
}

/** Applies summarizeFocusAreas to `range`. `days` has `{ date, minutes, minutesByArea }` per date. */
export function summarizeDeepWork(sessions, range) {
  const rangeSessions = filterByDateRange(sessions, range);
  const days = listDates(range.startDate, range.endDate).map((date) => ({
    date,
    ...sumSessions(rangeSessions.filter((session) => session.date === date)),
  }));
  return { ...summarizeFocusAreas(rangeSessions), days };
}
