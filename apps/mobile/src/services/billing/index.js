import { Platform } from 'react-native';
import { createAppStoreBilling } from './appStore';
import { createGooglePlayBilling } from './googlePlay';

/**
 * @typedef {object} Purchase
 * @property {string} receipt Proof of payment for `/subscription/verify`.
 * @property {string | null} userId The user it was bought for; null when bought outside the app.
 * @property {boolean} isFinished False until delivery is confirmed to the store.
 *
 * @typedef {object} Billing
 * @property {'appStore' | 'googlePlay'} store
 * @property {() => Promise<{ productId, displayPrice, price, currencyCode }[]>} getProducts
 * @property {(productId, userId) => Promise<{ status: 'purchased' | 'cancelled' | 'pending',
 *   purchase?: Purchase }>} purchase Rejects when the payment fails.
 * @property {() => Promise<Purchase[]>} restore May ask the user to sign in to the store.
 * @property {() => Promise<Purchase[]>} listPurchases Never shows a prompt.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase
 * @property {(listener: () => void) => { remove: () => void }} addPurchaseListener Reports a
 *   purchase that completes outside `purchase`, such as a renewal or an approved pending payment.
 */

/** @returns {Billing} */
export function createBilling(nativeModule) {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(nativeModule)
    : createGooglePlayBilling(nativeModule);
}
