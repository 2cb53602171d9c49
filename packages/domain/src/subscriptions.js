import { DAY_MS } from './dates.js';

export const STORES = ['appStore', 'googlePlay'];

/** The auto-renewing products, in display order. Both stores sell them under these ids. */
export const SUBSCRIPTION_PRODUCTS = [
  { productId: 'daystone.premium.yearly', period: 'year' },
  { productId: 'daystone.premium.monthly', period: 'month' },
];
export const SUBSCRIPTION_PRODUCT_IDS = SUBSCRIPTION_PRODUCTS.map(({ productId }) => productId);

const CHECK_INTERVAL_MS = DAY_MS;

/** Returns the subscription that entitles its owner for longest after `now`, or undefined. */
export function findCurrentSubscription(subscriptions, now) {
  return subscriptions
    .filter(({ status, expiresAt }) => status === 'active' && expiresAt > now)
    .sort((first, second) => second.expiresAt - first.expiresAt)[0];
}

/** Returns when to read the stores again: at the current expiry, or in 24 hours if that is sooner. */
export function calculateCheckDueAt(subscriptions, now) {
  const expiresAt = findCurrentSubscription(subscriptions, now)?.expiresAt ?? Infinity;
  return new Date(Math.min(expiresAt, now.getTime() + CHECK_INTERVAL_MS));
}
