/** Resolves once `count` connections to the test database are waiting for a lock. */
export async function waitUntilBlocked(db, count = 1) {
  const blockedBackends = db('pgStatActivity')
    .where({ waitEventType: 'Lock' })
    .whereRaw('datname = current_database()');
  while ((await blockedBackends.clone().select('pid')).length < count);
}
