import { getDateInTimeZone } from '@daystone/domain/dates';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { calculateFreeYearEnd } from '@daystone/domain/premium';
import { findOrInsertUser } from '../../src/db/users.js';
import { normalizeHomeArea, runUserTransaction, setUserFields } from '../../src/services/users.js';
import { buildDemoChapters } from './chapters.js';
import { loadSeeders } from './seederModules.js';
import { fitText, insertSyncedRows } from './seederSupport.js';

function buildUserFields(profile) {
  return {
    ...normalizeHomeArea(profile),
    displayName: fitText(profile.displayName, TEXT_LIMITS.displayName, profile),
    role: profile.role,
    freeYearGranted: profile.isPremium,
    premiumUntil: profile.isPremium ? calculateFreeYearEnd(null, new Date()) : null,
  };
}

/** Creates the member that `profile` describes, with history dated relative to today. */
export async function createDemoMember(db, profile) {
  const newUser = await findOrInsertUser(db, 'email', profile.email);
  if (!profile.displayName) return newUser;

  const seeders = (await loadSeeders()).filter(
    ({ name }) => profile.seeders?.includes(name) ?? true,
  );
  const today = profile.today ?? getDateInTimeZone(new Date(), profile.timeZone);
  const chapters = buildDemoChapters(profile, today);

  return runUserTransaction(db, newUser.id, async (trx, user) => {
    setUserFields(user, {
      ...buildUserFields(profile),
      createdAt: new Date(chapters[0].startDate),
    });
    await insertSyncedRows(trx, { table: 'chapters', user, rows: chapters });
    for (const seeder of seeders) {
      await seeder.seedMember?.(trx, { user, profile, chapters, today });
    }
    return user;
  });
}
