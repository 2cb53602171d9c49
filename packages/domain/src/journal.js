import {
  CHAPTER_LENGTH_DAYS,
  findChapterForDate,
  getChapterDayNumber,
  getPromptIndex,
} from './chapters.js';
import { addDays } from './dates.js';
import { isBlank } from './text.js';

export const JOURNAL_MODES = ['prompt', 'free'];
export const JOURNAL_AUTOSAVE_INTERVAL_MS = 3000;

/** UTF-16 units that an over-long local draft may hold, so that it fits in one storage value. */
export const MAX_JOURNAL_DRAFT_LENGTH = 200_000;

/** Returns `{ chapter, dayNumber, promptIndex }` for `date`, or null before Chapter 1. */
export function getJournalDay(chapters, date) {
  const chapter = findChapterForDate(chapters, date);
  if (!chapter) return null;
  return {
    chapter,
    dayNumber: getChapterDayNumber(chapter, date),
    promptIndex: getPromptIndex(chapter, date),
  };
}

/**
 * Returns 'written', 'today', 'missed' or 'unavailable'. `firstDate` is the start of Chapter 1. A
 * written date can be after `today` once the phone has moved west.
 */
export function getJournalDayStatus({ date, today, firstDate, isWritten }) {
  if (isWritten) return 'written';
  if (date < firstDate || date > today) return 'unavailable';
  return date === today ? 'today' : 'missed';
}

/** Lists the dates with the prompt of `journalDay` in earlier `chapters`, newest first. */
export function listEarlierPromptDates(chapters, journalDay) {
  const dates = [];
  for (const { number, startDate, closedDate } of chapters) {
    if (number >= journalDay.chapter.number) continue;
    const firstDate = addDays(startDate, journalDay.promptIndex - 1);
    for (let date = firstDate; date <= closedDate; date = addDays(date, CHAPTER_LENGTH_DAYS)) {
      dates.push(date);
    }
  }
  return dates.sort().reverse();
}

export function countWords(text) {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Appends `otherBody` to `body`, once, without the leading lines that they share. */
export function mergeEntryBodies(body, otherBody) {
  if (isBlank(body) || otherBody.startsWith(body)) return otherBody;

  const lines = body.split('\n');
  const otherLines = otherBody.split('\n');
  const firstNewIndex = otherLines.findIndex((line, index) => line !== lines[index]);
  if (firstNewIndex === -1) return body;

  const addition = `\n\n${otherLines.slice(firstNewIndex).join('\n').trim()}`;
  return body.endsWith(addition) ? body : body.trimEnd() + addition;
}
