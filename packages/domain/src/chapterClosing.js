import { isFullChapter } from './chapters.js';
import { summarizeRange } from './completion.js';
import { FREE_YEAR_CHAPTER_COUNT } from './premium.js';
import { normalizeLine, sanitizeText } from './text.js';

/** Lists `habit` and its summarizeRange totals for each habit that was due, highest rate first. */
export function rankHabitsByCompletion({ habits, ...rangeOptions }) {
  return habits
    .map((habit) => ({ habit, ...summarizeRange({ habits: [habit], ...rangeOptions }) }))
    .filter(({ dueCount }) => dueCount > 0)
    .sort((first, second) => second.completionRate - first.completionRate);
}

/**
 * Returns whether the closed `chapter` and `nextChapter` hold what `draft` asked for. That tells a
 * closing from this phone, even one whose response was lost, from a closing on another phone.
 */
export function isClosedWithDraft({ chapter, nextChapter, draft }) {
  return (
    chapter.rating === draft.rating &&
    chapter.reflection === sanitizeText(draft.reflection).trim() &&
    nextChapter.intention === normalizeLine(sanitizeText(draft.nextIntention))
  );
}

/** Returns whether closing `chapter` granted the free year. `chapters` are in ascending order. */
export function isFreeYearChapter(chapter, chapters) {
  return chapters.filter(isFullChapter)[FREE_YEAR_CHAPTER_COUNT - 1]?.id === chapter.id;
}
