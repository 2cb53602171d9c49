// Instants are Dates, epoch milliseconds or ISO strings.

import { countFullChapters } from './chapters.js';
import { DAY_MS } from './dates.js';

export const FREE_YEAR_CHAPTER_COUNT = 4;
const FREE_YEAR_DAYS = 365;

function isAfter(instant, now) {
  return Boolean(instant) && new Date(instant) > new Date(now);
}

/**
 * Returns 'subscription', 'freeYear' or null. `user.subscriptionExpiresAt` is the end of the user's
 * active store subscription, or null.
 */
export function getPremiumSource(user, now) {
  if (isAfter(user.subscriptionExpiresAt, now)) return 'subscription';
  if (isAfter(user.premiumUntil, now)) return 'freeYear';
  return null;
}

export function isPremium(user, now) {
  return getPremiumSource(user, now) !== null;
}

export function isFreeYearDue(user, chapters) {
  return !user.freeYearGranted && countFullChapters(chapters) >= FREE_YEAR_CHAPTER_COUNT;
}

/** Returns the `premiumUntil` that results from granting the free year at `now`. */
export function calculateFreeYearEnd(premiumUntil, now) {
  const start = new Date(isAfter(premiumUntil, now) ? premiumUntil : now);
  return new Date(start.getTime() + FREE_YEAR_DAYS * DAY_MS);
}
