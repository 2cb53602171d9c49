import { findUser } from '../../src/db/users.js';
import { createDemoMember } from './createDemoMember.js';
import { DEMO_PROFILES } from './profiles.js';
import { loadSeeders } from './seederModules.js';

/** Seeds only a database that has no users. */
export async function seedDemoData(db, { config, integrations }) {
  await db.transaction(async (trx) => {
    if (await findUser(trx, {})) return;

    const users = {};
    for (const [profileName, profile] of Object.entries(DEMO_PROFILES)) {
      users[profileName] = await createDemoMember(trx, profile);
    }
    for (const seeder of await loadSeeders()) {
      await seeder.seedShared?.(trx, { users, config, integrations });
    }
  });
}
