// `integrations[store]` is a store client:
// - parseReceipt(receipt) returns a transaction id, or null for a malformed receipt.
// - fetchSubscription(transactionId) resolves to the subscription, or to null when the store knows no
//   Daystone subscription by that id. It rejects during an outage.
// - acknowledgeSubscription(subscription) is called for one that has `needsAcknowledgement`.

import { findCurrentSubscription } from '@daystone/domain/subscriptions';
import {
  claimSubscriptionCheck,
  findSubscription,
  listSubscriptions,
} from '../db/subscriptions.js';
import { updateUser } from '../db/users.js';
import { BadRequestError, ConflictError, ServiceUnavailableError } from '../errors.js';
import {
  buildOwnershipError,
  findPurchaser,
  removeFromPreviousOwner,
  removeReplacedSubscription,
  saveSubscription,
} from './subscriptionOwnership.js';

const CHECK_RETRY_DELAY_MS = 5 * 60 * 1000;

function getStoreClient(integrations, store) {
  if (!integrations[store]) {
    throw new ServiceUnavailableError('STORE_NOT_CONFIGURED', `Store ${store} has no settings`);
  }
  return integrations[store];
}

async function fetchSubscription(integrations, { store, transactionId }) {
  const subscription = await getStoreClient(integrations, store)
    .fetchSubscription(transactionId)
    .catch((cause) => {
      const message = `Store ${store} is unavailable: ${cause.message}`;
      throw new ServiceUnavailableError('STORE_UNAVAILABLE', message, { cause });
    });
  if (!subscription) return null;

  const hasLapsed = subscription.status === 'active' && subscription.expiresAt <= new Date();
  return { ...subscription, store, status: hasLapsed ? 'expired' : subscription.status };
}

/** Saves `subscription` for its purchaser or, when it has none, for `userId`. */
async function applySubscription({ db, integrations, log }, { userId, purchaser, subscription }) {
  if (purchaser) await removeFromPreviousOwner(db, { purchaserId: purchaser.id, subscription });
  await saveSubscription(db, { userId: purchaser?.id ?? userId, subscription });
  if (subscription.status !== 'active') return;

  await removeReplacedSubscription(db, subscription);
  if (subscription.needsAcknowledgement) {
    // The app verifies an unacknowledged purchase again each time it enters the foreground.
    await integrations[subscription.store]
      .acknowledgeSubscription(subscription)
      .catch((err) => log.warn({ err }, 'Subscription acknowledgement failed'));
  }
}

async function refreshSubscription(dependencies, stored) {
  const { userId, store, originalTransactionId: transactionId } = stored;
  const fetched = await fetchSubscription(dependencies.integrations, { store, transactionId });
  const subscription = fetched ?? { ...stored, status: 'expired' };
  const purchaser = await findPurchaser(dependencies.db, subscription);
  await applySubscription(dependencies, { userId, purchaser, subscription });
}

/** Resolves to the active subscription that `receipt` proves, after saving it for the user. */
export async function verifyReceipt(dependencies, { userId, store, receipt }) {
  const { db, integrations } = dependencies;
  const transactionId = getStoreClient(integrations, store).parseReceipt(receipt);
  const subscription =
    transactionId && (await fetchSubscription(integrations, { store, transactionId }));
  if (!subscription) {
    throw new BadRequestError('RECEIPT_INVALID', `receipt names no subscription in ${store}`);
  }

  const purchaser = await findPurchaser(db, subscription);
  if (purchaser && purchaser.id !== userId) throw buildOwnershipError(subscription);

  const isActive = subscription.status === 'active';
  if (isActive || (await findSubscription(db, subscription))) {
    await applySubscription(dependencies, { userId, purchaser, subscription });
  }
  if (!isActive) {
    throw new ConflictError('SUBSCRIPTION_INACTIVE', `Subscription is ${subscription.status}`);
  }
  return subscription;
}

/** Reads the user's subscriptions from the stores, if that is due. An outage changes nothing. */
export async function refreshSubscriptionsIfDue(dependencies, user) {
  const { db, log } = dependencies;
  const now = new Date();
  if (!user.subscriptionCheckDueAt || user.subscriptionCheckDueAt > now) return;

  const retryAt = new Date(now.getTime() + CHECK_RETRY_DELAY_MS);
  if (!(await claimSubscriptionCheck(db, { userId: user.id, now, retryAt }))) return;

  const subscriptions = await listSubscriptions(db, user.id);
  const results = await Promise.allSettled(
    subscriptions.map((subscription) => refreshSubscription(dependencies, subscription)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    log.warn({ err: failure.reason }, 'Subscription refresh failed');
    // Saving another of the user's subscriptions may have postponed the check by a day.
    await updateUser(db, user.id, { subscriptionCheckDueAt: retryAt });
  }
}

export async function getCurrentSubscription(db, userId) {
  return findCurrentSubscription(await listSubscriptions(db, userId), new Date()) ?? null;
}
