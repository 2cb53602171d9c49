import { runUserTransaction } from '../users.js';
import { pullRecords } from './pullRecords.js';
import { pushMutations } from './pushMutations.js';

export function syncRecords(db, { userId, deviceId, cursor, mutations }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const results = await pushMutations(trx, { user, deviceId, mutations });
    return { results, ...(await pullRecords(trx, { user, cursor, mutations })) };
  });
}
