import { SUBSCRIPTION_PRODUCT_IDS } from '@daystone/domain/subscriptions';

const MICROS_PER_UNIT = 1_000_000;

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_OK = 0;
const RESPONSE_USER_CANCELED = 1;
const STATE_PURCHASED = 1;

/** The base plan is the offer without an id. Its last pricing phase is the recurring price. */
function parseProduct({ productId, offers }) {
  const basePlan = offers.find(({ offerId }) => !offerId);
  if (!basePlan) return null;
  const { formattedPrice, priceAmountMicros, priceCurrencyCode } = basePlan.pricingPhases.at(-1);
  return {
    productId,
    offerToken: basePlan.offerToken,
    displayPrice: formattedPrice,
    price: priceAmountMicros / MICROS_PER_UNIT,
    currencyCode: priceCurrencyCode,
  };
}

function parsePaidPurchases(nativePurchases) {
  return nativePurchases
    .filter(({ purchaseState }) => purchaseState === STATE_PURCHASED)
    .map(({ purchaseToken, obfuscatedAccountId, isAcknowledged }) => ({
      receipt: purchaseToken,
      userId: obfuscatedAccountId || null,
      isFinished: isAcknowledged,
    }));
}

function buildPurchaseResult(nativePurchases) {
  const [purchase] = parsePaidPurchases(nativePurchases);
  return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
}

export function createGooglePlayBilling(playBilling) {
  async function queryProducts(productIds) {
    return (await playBilling.queryProducts(productIds)).map(parseProduct).filter(Boolean);
  }

  async function listPurchases() {
    return parsePaidPurchases(await playBilling.queryPurchases());
  }

  return {
    store: 'googlePlay',
    listPurchases,
    restore: listPurchases,
    getProducts: () => queryProducts(SUBSCRIPTION_PRODUCT_IDS),
    addPurchaseListener: (listener) => playBilling.addListener('onPurchasesChanged', listener),

    // The server acknowledges the purchase when it verifies it.
    finishPurchase: async () => {},

    async purchase(productId, userId) {
      // Google Play would sell the second product to the owner of the first, and bill for both.
      const ownedPurchases = await playBilling.queryPurchases();
      if (ownedPurchases.length > 0) return buildPurchaseResult(ownedPurchases);

      const [product] = await queryProducts([productId]);
      if (!product) throw new Error(`Google Play has no base plan for productId ${productId}`);

      const { responseCode, purchases } = await playBilling.launchBillingFlow(
        productId,
        product.offerToken,
        userId,
      );
      if (responseCode === RESPONSE_OK) return buildPurchaseResult(purchases);
      if (responseCode === RESPONSE_USER_CANCELED) return { status: 'cancelled' };
      throw new Error(`Google Play billing flow ended with responseCode ${responseCode}`);
    },
  };
}
