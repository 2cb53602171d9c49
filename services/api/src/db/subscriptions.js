const KEY_COLUMNS = ['store', 'originalTransactionId'];

export function findSubscription(db, { store, originalTransactionId }) {
  return db('subscriptions').where({ store, originalTransactionId }).first();
}

export function listSubscriptions(db, userId) {
  return db('subscriptions').where({ userId }).orderBy('expiresAt');
}

/** Returns false, and writes nothing, when another user owns the subscription. */
export async function upsertSubscription(db, subscription) {
  const rows = await db('subscriptions')
    .insert(subscription)
    .onConflict(KEY_COLUMNS)
    .merge()
    .where('subscriptions.userId', subscription.userId)
    .returning('userId');
  return rows.length > 0;
}

export async function deleteSubscription(db, { userId, store, originalTransactionId }) {
  await db('subscriptions').where({ userId, store, originalTransactionId }).delete();
}

/** Postpones a due check to `retryAt`. Of concurrent callers, exactly one receives true. */
export async function claimSubscriptionCheck(db, { userId, now, retryAt }) {
  const rowCount = await db('users')
    .where({ id: userId })
    .where('subscriptionCheckDueAt', '<=', now)
    .update({ subscriptionCheckDueAt: retryAt });
  return rowCount > 0;
}
