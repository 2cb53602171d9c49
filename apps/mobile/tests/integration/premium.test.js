import { act, screen, userEvent } from '@testing-library/react-native';
import { respondWithError } from '../support/httpAdapter';
import {
  buildChapterRecord,
  buildPremiumUserRecord,
  buildUserRecord,
  USER_ID,
} from '../support/records';
import {
  advanceTime,
  changeAppState,
  getCurrentRoute,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createTestBilling } from '../support/services';

const PURCHASE = { receipt: 'receipt-1', userId: USER_ID, isFinished: false };
const SUBSCRIPTION = {
  store: 'googlePlay',
  productId: 'daystone.premium.monthly',
  expiresAt: '2027-04-10T09:00:00.000Z',
  isAutoRenewing: true,
};
const SUBSCRIBER = buildUserRecord({ subscriptionExpiresAt: SUBSCRIPTION.expiresAt });
const CONFIRMATION_TITLE = 'It’s all yours';

/** Opens Upgrade against an API whose sync grants premium once a receipt has been verified. */
async function renderUpgrade({ billing: overrides, routes, ...options } = {}) {
  const records = [];
  const verifyReceipt = jest.fn(() => records.push(SUBSCRIBER));
  const billing = createTestBilling({
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    ...overrides,
  });
  const services = await renderApp({
    screen: 'Upgrade',
    services: { billing },
    routes: {
      'POST /subscription/verify': verifyReceipt,
      'GET /subscription': () => ({ subscription: SUBSCRIPTION }),
      'POST /sync': () => ({ cursor: 2, hasMore: false, results: [], records }),
      ...routes,
    },
    ...options,
  });
  await advanceTime(10);
  return { ...services, verifyReceipt };
}

describe('the offer', () => {
  test("shows the store's prices with the yearly plan selected", async () => {
    await renderUpgrade();

    expect(screen.getByRole('radio', { name: 'Yearly, £59.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, £7.99 a month' })).not.toBeChecked();
  });

  test('states the renewal terms of the selected plan', async () => {
    await renderUpgrade();

    await userEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

    expect(screen.getByText(/You pay £7.99 now and every month/)).toBeOnTheScreen();
  });

  test('counts only full chapters toward the free year', async () => {
    const records = [
      buildChapterRecord({ number: 1, startDate: '2026-11-01', closedDate: '2027-01-29' }),
      buildChapterRecord({ number: 2, startDate: '2027-01-30', closedDate: '2027-02-28' }),
      buildChapterRecord({ number: 3 }),
    ];

    await renderUpgrade({ records });

    expect(screen.getByText('Or earn a year free: 1 of 4 chapters done.')).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('links to %s', async (name) => {
    await renderUpgrade();

    await userEvent.press(screen.getByRole('link', { name }));

    expect(getCurrentRoute().name).toBe(name);
  });

  test('offers Retry when the store returns no products', async () => {
    await renderUpgrade({ billing: { getProducts: async () => [] } });

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('cannot be bought offline', async () => {
    await renderUpgrade({ isOnline: false });

    expect(screen.getByText('Offline. Connect to subscribe or restore.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });
});

describe('buying', () => {
  test('buys the selected product for the signed-in user', async () => {
    const { billing } = await renderUpgrade();

    await userEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe');
    await screen.findByText(CONFIRMATION_TITLE);

    expect(billing.purchase).toHaveBeenCalledWith('daystone.premium.monthly', USER_ID);
  });

  test('finishes a purchase once the server has verified its receipt', async () => {
    const { billing, verifyReceipt } = await renderUpgrade();

    await pressButton('Subscribe');
    await screen.findByText(CONFIRMATION_TITLE);

    expect(verifyReceipt).toHaveBeenCalledWith({
      body: { store: 'appStore', receipt: 'receipt-1' },
    });
    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  test('shows no message after a cancelled purchase', async () => {
    await renderUpgrade({ billing: { purchase: async () => ({ status: 'cancelled' }) } });

    await pressButton('Subscribe');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('explains a pending purchase', async () => {
    await renderUpgrade({ billing: { purchase: async () => ({ status: 'pending' }) } });

    await pressButton('Subscribe');

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test('shows an error after a failed payment', async () => {
    await renderUpgrade({
      billing: { purchase: jest.fn().mockRejectedValue(new Error('Declined')) },
    });

    await pressButton('Subscribe');

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  test('leaves a paid purchase unfinished when verification is unavailable', async () => {
    const { billing } = await renderUpgrade({
      routes: { 'POST /subscription/verify': respondWithError(503, 'STORE_UNAVAILABLE') },
    });

    await pressButton('Subscribe');

    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  const billing = { restore: async () => [PURCHASE] };

  test('opens premium', async () => {
    await renderUpgrade({ billing });

    await pressButton('Restore');

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderUpgrade();

    await pressButton('Restore');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  test('says when the subscription belongs to another account', async () => {
    const routes = { 'POST /subscription/verify': respondWithError(409, 'SUBSCRIPTION_NOT_OWNED') };
    await renderUpgrade({ billing, routes });

    await pressButton('Restore');

    expect(await screen.findByText(/belongs to another Daystone account/)).toBeOnTheScreen();
  });
});

describe('an outstanding purchase', () => {
  test('is verified at launch', async () => {
    await renderUpgrade({ billing: { listPurchases: async () => [PURCHASE] } });

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  test('is verified when the app enters the foreground', async () => {
    const { billing } = await renderUpgrade();
    billing.listPurchases.mockResolvedValue([PURCHASE]);

    await changeAppState('active');

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  test('is verified when the store reports it', async () => {
    const { billing } = await renderUpgrade();
    billing.listPurchases.mockResolvedValue([PURCHASE]);

    await act(billing.addPurchaseListener.mock.lastCall[0]);

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  test('is finished when the server reports that it has ended', async () => {
    const { billing } = await renderUpgrade({
      billing: { listPurchases: async () => [PURCHASE] },
      routes: { 'POST /subscription/verify': respondWithError(409, 'SUBSCRIPTION_INACTIVE') },
    });

    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  test('is left alone when it was bought for another account', async () => {
    const listPurchases = async () => [{ ...PURCHASE, userId: 'user-2' }];

    const { verifyReceipt } = await renderUpgrade({ billing: { listPurchases } });

    expect(verifyReceipt).not.toHaveBeenCalled();
  });
});

test('picks up a renewal that the server learns of just after launch', async () => {
  const records = [];
  await renderUpgrade({
    records: [buildUserRecord({ subscriptionExpiresAt: '2027-03-10T08:00:00.000Z' })],
    routes: { 'POST /sync': () => ({ cursor: 2, hasMore: false, results: [], records }) },
  });
  records.push(SUBSCRIBER);

  await advanceTime(5000);

  expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});

describe('the membership card', () => {
  test.each([
    [true, 'Renews on 10 Apr 2027'],
    [false, 'Ends on 10 Apr 2027'],
  ])('with isAutoRenewing %s reads “%s”', async (isAutoRenewing, expectedText) => {
    const subscription = { ...SUBSCRIPTION, isAutoRenewing };

    await renderUpgrade({
      records: [SUBSCRIBER],
      routes: { 'GET /subscription': () => ({ subscription }) },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the store that bills the subscription', async () => {
    const { links } = await renderUpgrade({ records: [SUBSCRIBER] });

    await pressButton('Manage in Google Play');

    expect(links.openExternalUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });

  test('shows the end of the free year', async () => {
    await renderUpgrade({ records: [buildPremiumUserRecord()] });

    expect(screen.getByText('Yours until 1 Jan 2028')).toBeOnTheScreen();
  });
});
