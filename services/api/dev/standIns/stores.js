import { DAY_MS } from '@daystone/domain/dates';
import { SUBSCRIPTION_PRODUCTS } from '@daystone/domain/subscriptions';

const PERIODS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };
const RECEIPT_PATTERN = /^dev:[\w.]{1,64}:[\w-]{36}:\d{13}$/;

/** Accepts the `dev:<productId>:<userId>:<purchase time>` receipts of the app's fake billing. */
const fakeStore = {
  parseReceipt: (receipt) => (RECEIPT_PATTERN.test(receipt) ? receipt : null),

  async fetchSubscription(receipt) {
    const [, productId, purchaserId, purchaseTime] = receipt.split(':');
    const product = SUBSCRIPTION_PRODUCTS.find((candidate) => candidate.productId === productId);
    if (!product) return null;
    return {
      originalTransactionId: receipt,
      productId,
      purchaserId,
      status: 'active',
      expiresAt: new Date(Number(purchaseTime) + PERIODS_MS[product.period]),
      isAutoRenewing: true,
    };
  },
};

export function createStandIns(environment) {
  return {
    ...(!environment.APP_STORE_PRIVATE_KEY && { appStore: fakeStore }),
    ...(!environment.GOOGLE_PLAY_PRIVATE_KEY && { googlePlay: fakeStore }),
  };
}
