import { getDateInTimeZone } from '@daystone/domain/dates';
import { normalizeLine } from '@daystone/domain/text';
import { findChapterByNumber, startChapter } from './chapters.js';
import { assertNoSlurInName } from './slurScreening.js';
import { normalizeHomeArea, runUserTransaction, serializeUser, setUserFields } from './users.js';

/** Saves the profile and starts Chapter 1. A repeated call changes nothing and returns both. */
export function completeOnboarding(db, { userId, profile, now }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const existingChapter = await findChapterByNumber(trx, { userId, number: 1 });
    if (existingChapter) return { user: serializeUser(user), chapter: existingChapter };

    const { displayName, intention, timeZone } = profile;
    assertNoSlurInName(displayName);
    setUserFields(user, {
      displayName: normalizeLine(displayName),
      timeZone,
      ...normalizeHomeArea(profile),
    });
    const startDate = getDateInTimeZone(now, timeZone);
    await startChapter(trx, { user, number: 1, intention, startDate });
    const chapter = await findChapterByNumber(trx, { userId, number: 1 });
    return { user: serializeUser(user), chapter };
  });
}
