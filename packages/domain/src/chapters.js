import { addDays, countDaysBetween } from './dates.js';

export const CHAPTER_LENGTH_DAYS = 90;
export const MIN_CHAPTER_RATING = 1;
export const MAX_CHAPTER_RATING = 5;

export function calculateChapterEndDate(startDate) {
  return addDays(startDate, CHAPTER_LENGTH_DAYS - 1);
}

/** Returns 1 for `chapter.startDate`. The result is not clamped to the chapter's length. */
export function getChapterDayNumber(chapter, date) {
  return countDaysBetween(chapter.startDate, date) + 1;
}

/**
 * Describes the active chapter on `today`. `phase` is 'upcoming' before day 1, 'running' through
 * day 89, and 'complete' from day 90, when closing needs no confirmation.
 */
export function getChapterProgress(chapter, today) {
  const dayNumber = getChapterDayNumber(chapter, today);
  if (dayNumber < 1) return { phase: 'upcoming', dayNumber: 0, daysOver: 0 };
  if (dayNumber < CHAPTER_LENGTH_DAYS) return { phase: 'running', dayNumber, daysOver: 0 };
  return {
    phase: 'complete',
    dayNumber: CHAPTER_LENGTH_DAYS,
    daysOver: dayNumber - CHAPTER_LENGTH_DAYS,
  };
}

/** Returns the dates that belong to `chapter` so far. The range is empty for an upcoming chapter. */
export function getChapterRange(chapter, today) {
  return { startDate: chapter.startDate, endDate: chapter.closedDate ?? today };
}

export function findActiveChapter(chapters) {
  return chapters.find(({ status }) => status === 'active');
}

/** Returns the chapter that `date` belongs to, or undefined before Chapter 1. */
export function findChapterForDate(chapters, date) {
  return chapters.find(
    ({ startDate, closedDate }) => startDate <= date && (!closedDate || date <= closedDate),
  );
}

/** Returns the `Prompt.dayIndex` for `date`. Prompts restart from 1 after day 90. */
export function getPromptIndex(chapter, date) {
  return ((getChapterDayNumber(chapter, date) - 1) % CHAPTER_LENGTH_DAYS) + 1;
}

/** Returns whether `chapter` was closed on or after day 90, and so counts toward the free year. */
export function isFullChapter(chapter) {
  if (!chapter.closedDate) return false;
  return getChapterDayNumber(chapter, chapter.closedDate) >= CHAPTER_LENGTH_DAYS;
}

export function countFullChapters(chapters) {
  return chapters.filter(isFullChapter).length;
}
