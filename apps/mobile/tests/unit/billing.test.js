import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { createBilling } from '../../src/services/billing';
import { createAppStoreBilling } from '../../src/services/billing/appStore';
import { createGooglePlayBilling } from '../../src/services/billing/googlePlay';

const PRODUCT_ID = 'daystone.premium.monthly';

test("uses the platform's own store", () => {
  expect(createBilling({}).store).toBe(Platform.select({ ios: 'appStore', android: 'googlePlay' }));
});

test('autolinking finds the native module', () => {
  const script = require.resolve('expo/bin/autolinking');
  const platform = Platform.select({ ios: 'apple', android: 'android' });

  const output = execFileSync(
    process.execPath,
    [script, 'resolve', '--platform', platform, '--json'],
    {
      cwd: join(__dirname, '../..'),
    },
  );

  const linkedModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'store-billing',
  );
  expect(JSON.stringify(linkedModule)).toContain('StoreBillingModule');
});

describe('App Store billing', () => {
  const TRANSACTION = { id: '9007199254740993', jws: 'jws-1', appAccountToken: 'ABC-DEF' };
  const PURCHASE = {
    transactionId: '9007199254740993',
    receipt: 'jws-1',
    userId: 'abc-def',
    isFinished: false,
  };

  function createStoreKit(overrides) {
    return {
      getUnfinishedTransactions: async () => [],
      getCurrentEntitlements: async () => [TRANSACTION],
      syncTransactions: jest.fn(),
      finishTransaction: jest.fn(),
      ...overrides,
    };
  }

  test('returns a new purchase as unfinished, with its user id in lower case', async () => {
    const purchase = async () => ({ status: 'purchased', transaction: TRANSACTION });

    const result = await createAppStoreBilling({ purchase }).purchase(PRODUCT_ID, 'abc-def');

    expect(result).toEqual({ status: 'purchased', purchase: PURCHASE });
  });

  test.each(['cancelled', 'pending'])('reports a %s purchase', async (status) => {
    const billing = createAppStoreBilling({ purchase: async () => ({ status }) });

    expect(await billing.purchase(PRODUCT_ID, 'abc-def')).toEqual({ status });
  });

  test('lists an unfinished entitlement once, as unfinished', async () => {
    const storeKit = createStoreKit({ getUnfinishedTransactions: async () => [TRANSACTION] });

    expect(await createAppStoreBilling(storeKit).listPurchases()).toEqual([PURCHASE]);
  });

  test.each([
    ['listPurchases', 0],
    ['restore', 1],
  ])('%s prompts for credentials %i times', async (methodName, promptCount) => {
    const storeKit = createStoreKit();

    await createAppStoreBilling(storeKit)[methodName]();

    expect(storeKit.syncTransactions).toHaveBeenCalledTimes(promptCount);
  });

  test('finishes a purchase by its transaction id', async () => {
    const storeKit = createStoreKit();

    await createAppStoreBilling(storeKit).finishPurchase(PURCHASE);

    expect(storeKit.finishTransaction).toHaveBeenCalledWith('9007199254740993');
  });
});

describe('Google Play billing', () => {
  const PAID = {
    purchaseToken: 'token-1',
    purchaseState: 1,
    isAcknowledged: false,
    obfuscatedAccountId: 'user-1',
  };
  const PENDING = { ...PAID, purchaseState: 2 };
  const PURCHASED = {
    status: 'purchased',
    purchase: { receipt: 'token-1', userId: 'user-1', isFinished: false },
  };
  const PRICE = { formattedPrice: '£7.99', priceAmountMicros: 7_990_000, priceCurrencyCode: 'GBP' };
  const OFFERS = [
    {
      offerId: 'trial',
      offerToken: 'trial-token',
      pricingPhases: [{ formattedPrice: 'Free' }, PRICE],
    },
    { offerId: null, offerToken: 'base-token', pricingPhases: [PRICE] },
  ];

  function createPlayBilling({ ownedPurchases = [], responseCode = 0, purchases = [PAID] } = {}) {
    return {
      queryProducts: async () => [{ productId: PRODUCT_ID, offers: OFFERS }],
      queryPurchases: async () => ownedPurchases,
      launchBillingFlow: jest.fn().mockResolvedValue({ responseCode, purchases }),
    };
  }

  function runPurchase(playBilling) {
    return createGooglePlayBilling(playBilling).purchase(PRODUCT_ID, 'user-1');
  }

  test("reads a product's price from its base plan", async () => {
    const [product] = await createGooglePlayBilling(createPlayBilling()).getProducts();

    expect(product).toMatchObject({ displayPrice: '£7.99', price: 7.99, currencyCode: 'GBP' });
  });

  test("launches the flow with the base plan's token and the user id", async () => {
    const playBilling = createPlayBilling();

    await runPurchase(playBilling);

    expect(playBilling.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'base-token', 'user-1');
  });

  test.each([
    ['paid', {}, PURCHASED],
    ['pending', { purchases: [PENDING] }, { status: 'pending' }],
    ['cancelled', { responseCode: 1, purchases: [] }, { status: 'cancelled' }],
  ])('reports a %s purchase', async (description, flowResult, expectedResult) => {
    expect(await runPurchase(createPlayBilling(flowResult))).toEqual(expectedResult);
  });

  test('rejects with any other response code', async () => {
    await expect(runPurchase(createPlayBilling({ responseCode: 3 }))).rejects.toThrow(
      'responseCode 3',
    );
  });

  test('returns an owned subscription instead of selling a second one', async () => {
    const playBilling = createPlayBilling({ ownedPurchases: [PAID] });

    expect(await runPurchase(playBilling)).toEqual(PURCHASED);
    expect(playBilling.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('does not list a pending purchase', async () => {
    const billing = createGooglePlayBilling(createPlayBilling({ ownedPurchases: [PENDING] }));

    expect(await billing.listPurchases()).toEqual([]);
  });
});
