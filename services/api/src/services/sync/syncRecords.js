import { runUserTransaction } from '../users.js';
import { pullRecords } from './pullRecords.js';
import { pushMutations } from './pushMutations.js';

export function syncRecords(db, { userId, deviceId, cursor, mutations }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    // A cursor ahead of the user's counter means that the database was restored from a backup.
    const validCursor = cursor > user.lastSyncVersion ? 0 : cursor;
    const results = await pushMutations(trx, { user, deviceId, mutations });
    return { results, ...(await pullRecords(trx, { user, cursor: validCursor, mutations })) };
  });
}
