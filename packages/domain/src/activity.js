// Journal entries and deep-work sessions both have a local `date`. A range is inclusive.

import { isBlank } from './text.js';

export function filterByDateRange(items, { startDate, endDate }) {
  return items.filter(({ date }) => startDate <= date && date <= endDate);
}

/** A deleted entry is stored with an empty body, and blank text is not an entry. */
export function isWrittenEntry(entry) {
  return !isBlank(entry.body);
}

export function countJournalEntries(entries, range) {
  return filterByDateRange(entries, range).filter(isWrittenEntry).length;
}

export function sumDeepWorkMinutes(sessions, range) {
  return filterByDateRange(sessions, range).reduce((total, { minutes }) => total + minutes, 0);
}
