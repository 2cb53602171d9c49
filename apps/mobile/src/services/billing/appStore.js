import { SUBSCRIPTION_PRODUCT_IDS } from '@daystone/domain/subscriptions';
import { uniqBy } from 'es-toolkit';

function parseTransaction({ id, jws, appAccountToken }, { isFinished }) {
  // Swift prints a UUID in upper case.
  const userId = appAccountToken?.toLowerCase() ?? null;
  return { transactionId: id, receipt: jws, userId, isFinished };
}

export function createAppStoreBilling(storeKit) {
  async function listPurchases() {
    const [unfinished, entitlements] = await Promise.all([
      storeKit.getUnfinishedTransactions(),
      storeKit.getCurrentEntitlements(),
    ]);
    const purchases = [
      ...unfinished.map((transaction) => parseTransaction(transaction, { isFinished: false })),
      ...entitlements.map((transaction) => parseTransaction(transaction, { isFinished: true })),
    ];
    return uniqBy(purchases, ({ transactionId }) => transactionId);
  }

  return {
    store: 'appStore',
    listPurchases,
    getProducts: () => storeKit.getProducts(SUBSCRIPTION_PRODUCT_IDS),
    finishPurchase: ({ transactionId }) => storeKit.finishTransaction(transactionId),
    addPurchaseListener: (listener) => storeKit.addListener('onPurchasesChanged', listener),

    async purchase(productId, userId) {
      const { status, transaction } = await storeKit.purchase(productId, userId);
      if (status !== 'purchased') return { status };
      return { status, purchase: parseTransaction(transaction, { isFinished: false }) };
    },

    async restore() {
      await storeKit.syncTransactions();
      return listPurchases();
    },
  };
}
