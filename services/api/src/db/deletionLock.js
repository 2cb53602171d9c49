const DELETION_LOCK_KEY = 1;

/**
 * Serializes deletions of users and Pockets across processes until `trx` ends. They cascade to the
 * same posts and comments in different orders, which would deadlock. Call it before any row lock.
 */
export async function acquireDeletionLock(trx) {
  await trx.raw('select pg_advisory_xact_lock(?)', [DELETION_LOCK_KEY]);
}
