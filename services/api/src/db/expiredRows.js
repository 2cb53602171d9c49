import { DAY_MS } from '@daystone/domain/dates';

// Twice the lifetime of a session. A mutation that is replayed even later holds complete values,
// so last-write-wins still keeps it from applying twice.
const MUTATION_RESULT_LIFETIME_MS = 180 * DAY_MS;

export async function deleteExpiredRows(db) {
  const now = new Date();
  await db('sessions').where('expiresAt', '<', now).delete();
  await db('appleNonces').where('expiresAt', '<', now).delete();
  await db('emailCodes').where('expiresAt', '<', now).where('windowEndsAt', '<', now).delete();
  await db('mutationResults')
    .where('createdAt', '<', new Date(now - MUTATION_RESULT_LIFETIME_MS))
    .delete();
}
