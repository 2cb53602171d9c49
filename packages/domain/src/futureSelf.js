import { getDateInTimeZone } from './dates.js';

export const DAILY_MESSAGE_LIMIT = 50;

/** The longest wait for the first, or the next, part of a reply. */
export const REPLY_TIMEOUT_MS = 30_000;

export const CONTEXT_ENTRY_COUNT = 10;
export const CONTEXT_ENTRY_LENGTH = 1000;
export const CONTEXT_EXCHANGE_COUNT = 6;

export const REPLY_REPORT_REASONS = ['harmful', 'offensive', 'untrue', 'other'];

export const HELPLINE_URL = 'https://findahelpline.com';

/**
 * Returns the `{ date, timeZone, messageCount }` that applies at `now`, given the stored `usage` or
 * undefined. A new day starts once the date has changed in both the stored and the current time
 * zone, so changing `timeZone` never resets the count.
 */
export function getCurrentUsage(usage, { now, timeZone }) {
  const date = getDateInTimeZone(now, timeZone);
  const isNewDay =
    !usage || (date > usage.date && getDateInTimeZone(now, usage.timeZone) > usage.date);
  return isNewDay ? { date, timeZone, messageCount: 0 } : usage;
}
