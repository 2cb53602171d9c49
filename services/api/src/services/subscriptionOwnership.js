import { calculateCheckDueAt, findCurrentSubscription } from '@daystone/domain/subscriptions';
import { isEqual, pick } from 'es-toolkit';
import {
  deleteSubscription,
  findSubscription,
  listSubscriptions,
  upsertSubscription,
} from '../db/subscriptions.js';
import { findUser, updateUser } from '../db/users.js';
import { ConflictError } from '../errors.js';
import { uuidSchema } from '../schemas/common.js';
import { compileJsonValidator } from '../schemas/validators.js';
import { runUserTransaction, setUserFields } from './users.js';

const STORED_FIELDS = [
  'store',
  'originalTransactionId',
  'productId',
  'status',
  'expiresAt',
  'isAutoRenewing',
];

const isUuid = compileJsonValidator(uuidSchema);

/** Derives the locked `user`'s subscription columns from his subscription rows. */
async function updateEntitlement(trx, user) {
  const now = new Date();
  const subscriptions = await listSubscriptions(trx, user.id);
  const subscriptionExpiresAt = findCurrentSubscription(subscriptions, now)?.expiresAt ?? null;
  if (!isEqual(subscriptionExpiresAt, user.subscriptionExpiresAt)) {
    setUserFields(user, { subscriptionExpiresAt });
  }
  const dueAt = subscriptions.length > 0 ? calculateCheckDueAt(subscriptions, now) : null;
  await updateUser(trx, user.id, { subscriptionCheckDueAt: dueAt });
}

function removeSubscription(db, storedSubscription) {
  return runUserTransaction(db, storedSubscription.userId, async (trx, user) => {
    await deleteSubscription(trx, storedSubscription);
    await updateEntitlement(trx, user);
  });
}

/** A purchase made outside the app names no purchaser, and a deleted account no longer counts. */
export async function findPurchaser(db, { purchaserId }) {
  return isUuid(purchaserId) ? findUser(db, { id: purchaserId }) : undefined;
}

export function buildOwnershipError({ store }) {
  return new ConflictError(
    'SUBSCRIPTION_NOT_OWNED',
    `Another user owns this ${store} subscription`,
  );
}

/** Saves `subscription` for `userId`. Throws when another user already holds it. */
export function saveSubscription(db, { userId, subscription }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const isSaved = await upsertSubscription(trx, { ...pick(subscription, STORED_FIELDS), userId });
    if (!isSaved) throw buildOwnershipError(subscription);
    await updateEntitlement(trx, user);
  });
}

/** The App Store reuses a subscription's id when its store account pays again for another user. */
export async function removeFromPreviousOwner(db, { purchaserId, subscription }) {
  const stored = await findSubscription(db, subscription);
  if (stored && stored.userId !== purchaserId) await removeSubscription(db, stored);
}

/** Google Play issues a new purchase token for a change of plan. */
export async function removeReplacedSubscription(db, { store, replacedTransactionId }) {
  if (!replacedTransactionId) return;
  const stored = await findSubscription(db, {
    store,
    originalTransactionId: replacedTransactionId,
  });
  if (stored) await removeSubscription(db, stored);
}
