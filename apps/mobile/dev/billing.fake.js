import { SUBSCRIPTION_PRODUCTS } from '@daystone/domain/subscriptions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const PURCHASE_KEY = 'dev/purchase';
const PRICES_BY_PERIOD = { year: 59.99, month: 7.99 };

const listeners = new Set();
let outcome = 'success';

/** Like a store account, the fake holds one subscription, which outlives a relaunch. */
async function loadPurchase() {
  return JSON.parse(await AsyncStorage.getItem(PURCHASE_KEY));
}

function savePurchase(purchase) {
  return AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
}

async function listPurchases() {
  const purchase = await loadPurchase();
  return purchase && !purchase.isPending ? [purchase] : [];
}

/** A Billing that charges nothing. Only the dev API accepts its receipts. */
export const billing = {
  store: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
  listPurchases,
  restore: listPurchases,
  finishPurchase: (purchase) => savePurchase({ ...purchase, isFinished: true }),

  async getProducts() {
    return SUBSCRIPTION_PRODUCTS.map(({ productId, period }) => {
      const price = PRICES_BY_PERIOD[period];
      return { productId, price, displayPrice: `£${price}`, currencyCode: 'GBP' };
    });
  },

  async purchase(productId, userId) {
    if (outcome === 'failure') throw new Error(`Fake purchase of ${productId} failed on demand`);
    if (outcome === 'cancel') return { status: 'cancelled' };

    const receipt = `dev:${productId}:${userId}:${Date.now()}`;
    const purchase = { receipt, userId, isFinished: false, isPending: outcome === 'pending' };
    await savePurchase(purchase);
    return purchase.isPending ? { status: 'pending' } : { status: 'purchased', purchase };
  },

  addPurchaseListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  /** The controls that the dev overlay and end-to-end tests use. */
  controls: {
    getOutcome: () => outcome,

    /** `nextOutcome` is 'success', 'cancel', 'pending' or 'failure'. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },

    /** Resolves to whether a purchase was pending. */
    async approvePendingPurchase() {
      const purchase = await loadPurchase();
      if (!purchase?.isPending) return false;
      await savePurchase({ ...purchase, isPending: false });
      listeners.forEach((listener) => listener());
      return true;
    },
  },
};
