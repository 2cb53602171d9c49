import { getChapterDayNumber, getChapterRange } from './chapters.js';
import { calculateWeeklyAverage, MIN_INSIGHT_DAYS } from './insights.js';

function countElapsedDays(chapter, today) {
  return getChapterDayNumber(chapter, getChapterRange(chapter, today).endDate);
}

/** A weekly average of a chapter shorter than MIN_INSIGHT_DAYS would be an extrapolation. */
export function listComparableChapters(chapters, today) {
  return chapters.filter((chapter) => countElapsedDays(chapter, today) >= MIN_INSIGHT_DAYS);
}

/** Converts the totals in `summary` to weekly averages, so chapters of any length compare fairly. */
export function calculateChapterAverages({ chapter, summary, today }) {
  const dayCount = countElapsedDays(chapter, today);
  return {
    dayCount,
    completionRate: summary.completionRate,
    weeklyXp: Math.round(calculateWeeklyAverage(summary.xp, dayCount)),
    weeklyEntryCount: Math.round(calculateWeeklyAverage(summary.entryCount, dayCount) * 10) / 10,
    weeklyDeepWorkMinutes: Math.round(calculateWeeklyAverage(summary.deepWorkMinutes, dayCount)),
  };
}
