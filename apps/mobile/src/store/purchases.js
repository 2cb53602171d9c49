// The store keeps a purchase unfinished until the server has judged it, so one that was paid for but
// not verified survives a crash or a reinstall without any record of the app's own.

import { getPremiumSource } from '@daystone/domain/premium';
import { verifySubscription } from '../api/subscription';
import { selectUser } from './selectors';

const REFUSAL_CODES = ['RECEIPT_INVALID', 'SUBSCRIPTION_INACTIVE', 'SUBSCRIPTION_NOT_OWNED'];

class PurchaseError extends Error {
  constructor(code, cause) {
    super(`${code}: ${cause.message}`, { cause });
    this.code = code;
  }
}

async function verifyPurchase({ account, billing }, purchase) {
  try {
    await verifySubscription(account.api, { store: billing.store, receipt: purchase.receipt });
    await billing.finishPurchase(purchase);
    await account.synchronize();
  } catch (error) {
    // StoreKit answers a new purchase with the old transaction for as long as that is unfinished.
    if (error.code === 'SUBSCRIPTION_INACTIVE') await billing.finishPurchase(purchase);
    throw REFUSAL_CODES.includes(error.code) ? error : new PurchaseError('UNVERIFIED', error);
  }
}

/** Resolves to 'purchased', 'cancelled' or 'pending'. */
export async function purchaseProduct({ account, billing }, productId) {
  const { status, purchase } = await billing.purchase(productId, account.userId).catch((error) => {
    throw new PurchaseError('PURCHASE_FAILED', error);
  });
  if (status === 'purchased') await verifyPurchase({ account, billing }, purchase);
  return status;
}

/** Resolves to whether the store holds a purchase. Rejects when none of them grants premium. */
export async function restorePurchases({ account, billing }) {
  const purchases = await billing.restore().catch((error) => {
    throw new PurchaseError('RESTORE_FAILED', error);
  });
  if (purchases.length === 0) return false;

  const results = await Promise.allSettled(
    purchases.map((purchase) => verifyPurchase({ account, billing }, purchase)),
  );
  if (results.every(({ status }) => status === 'rejected')) throw results[0].reason;
  return true;
}

export function selectPremiumSource(state) {
  return getPremiumSource(selectUser(state), Date.now());
}

/** True from the subscription's expiry until the server reports its renewal or its end. */
export function selectIsRenewalUnknown(state) {
  const { subscriptionExpiresAt } = selectUser(state);
  return subscriptionExpiresAt !== null && selectPremiumSource(state) !== 'subscription';
}

/**
 * Verifies the user's unfinished purchases and, while he has no subscription on record, those that
 * the store still lists as active, which is how a renewal appears. Failures wait for the next call.
 */
export async function verifyOutstandingPurchases({ account, billing }) {
  const purchases = await billing.listPurchases().catch(() => []);
  const isSubscribed = selectPremiumSource(account.store.getState()) === 'subscription';
  const outstandingPurchases = purchases
    .filter(({ userId }) => userId === null || userId === account.userId)
    .filter(({ isFinished }) => !isFinished || !isSubscribed);
  await Promise.allSettled(
    outstandingPurchases.map((purchase) => verifyPurchase({ account, billing }, purchase)),
  );
}
