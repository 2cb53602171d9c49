import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeJws, startAppStore } from './support/appStoreServer.js';
import { createMember } from './support/clients.js';
import { listRecordData } from './support/mutations.js';
import { fetchUser, verifyPurchase } from './support/subscriptions.js';
import { createTestApp } from './support/testApp.js';

const GRANTED = { code: null, plan: 'premium' };

const appStore = await startAppStore();
const app = await createTestApp({ integrations: { appStore: appStore.client } });

async function createBuyer(overrides) {
  const member = await createMember(app);
  return { member, subscription: appStore.addSubscription(member.user.id, overrides) };
}

function verifyReceipt(member, receipt, store = 'appStore') {
  return verifyPurchase(member, { verifyBody: { store, receipt } });
}

const GRANTING_CASES = {
  'an active subscription': {},
  'a sandbox purchase': { environment: 'sandbox' },
  'a sandbox purchase before the first release': { environment: 'sandbox', isAppUnreleased: true },
  'a purchase that names no account': { transaction: { appAccountToken: undefined } },
};

for (const [description, overrides] of Object.entries(GRANTING_CASES)) {
  test(`${description} grants premium`, async () => {
    const { member, subscription } = await createBuyer(overrides);

    assert.deepEqual(await verifyPurchase(member, subscription), GRANTED);
  });
}

const REFUSED_CASES = [
  ['an expired subscription', { status: 2 }, 'SUBSCRIPTION_INACTIVE'],
  ['a subscription in billing retry', { status: 3 }, 'SUBSCRIPTION_INACTIVE'],
  ['a refunded subscription', { status: 5 }, 'SUBSCRIPTION_INACTIVE'],
  [
    'an active status past its expiry',
    { transaction: { expiresDate: 1000 } },
    'SUBSCRIPTION_INACTIVE',
  ],
  ["another app's subscription", { transaction: { bundleId: 'com.example' } }, 'RECEIPT_INVALID'],
  ['an unknown product', { transaction: { productId: 'coins' } }, 'RECEIPT_INVALID'],
  [
    'a purchase during a store outage',
    { intercept: (reply) => reply.status(500).send({ errorCode: 5000001 }) },
    'STORE_UNAVAILABLE',
  ],
];

for (const [description, overrides, code] of REFUSED_CASES) {
  test(`${description} grants nothing`, async () => {
    const { member, subscription } = await createBuyer(overrides);

    assert.deepEqual(await verifyPurchase(member, subscription), { code, plan: 'free' });
  });
}

const FORGED_RECEIPTS = {
  'an unknown transaction id': encodeJws({ transactionId: '1', expiresDate: 4e12 }),
  'a path as its transaction id': encodeJws({ transactionId: '../history/1' }),
  'no JWS structure': 'premium please',
};

for (const [description, receipt] of Object.entries(FORGED_RECEIPTS)) {
  test(`a forged receipt with ${description} grants nothing`, async () => {
    const result = await verifyReceipt(await createMember(app), receipt);

    assert.deepEqual(result, { code: 'RECEIPT_INVALID', plan: 'free' });
  });
}

test('a grace period grants premium until the grace period ends', async () => {
  const { member, subscription } = await createBuyer({
    status: 4,
    transaction: { expiresDate: 1000 },
    renewal: { gracePeriodExpiresDate: Date.parse('2080-01-01T00:00:00Z') },
  });

  await verifyPurchase(member, subscription);

  assert.equal((await fetchUser(member)).subscriptionExpiresAt, '2080-01-01T00:00:00.000Z');
});

test('matches an account token in upper case', async () => {
  const member = await createMember(app);
  const subscription = appStore.addSubscription(member.user.id.toUpperCase());

  assert.deepEqual(await verifyPurchase(member, subscription), GRANTED);
});

test("another member's receipt grants nothing", async () => {
  const { subscription } = await createBuyer();

  const result = await verifyPurchase(await createMember(app), subscription);

  assert.deepEqual(result, { code: 'SUBSCRIPTION_NOT_OWNED', plan: 'free' });
});

test('of five members who verify one unbound receipt at once, one becomes its owner', async () => {
  const subscription = appStore.addSubscription(undefined);
  const members = await Promise.all(Array.from({ length: 5 }, () => createMember(app)));

  const results = await Promise.all(members.map((member) => verifyPurchase(member, subscription)));

  assert.equal(results.filter(({ plan }) => plan === 'premium').length, 1);
});

test('a new account can restore the subscription of a deleted one', async () => {
  const { member, subscription } = await createBuyer();
  await verifyPurchase(member, subscription);
  await app.db('users').where({ id: member.user.id }).delete();

  assert.deepEqual(await verifyPurchase(await createMember(app), subscription), GRANTED);
});

test('a subscription moves to the member that it was last bought for', async () => {
  const { member, subscription } = await createBuyer();
  await verifyPurchase(member, subscription);
  const nextMember = await createMember(app);
  subscription.transaction.appAccountToken = nextMember.user.id;

  assert.deepEqual(await verifyPurchase(nextMember, subscription), GRANTED);
  assert.equal((await fetchUser(member)).plan, 'free');
});

test('verifying a receipt twice stores one subscription', async () => {
  const { member, subscription } = await createBuyer();

  await verifyPurchase(member, subscription);
  await verifyPurchase(member, subscription);

  assert.equal((await member.get('/me/export')).body.subscriptions.length, 1);
});

test('the next sync brings the new plan to the phone', async () => {
  const { member, subscription } = await createBuyer();
  const { cursor } = await member.sync();
  await verifyPurchase(member, subscription);

  const [user] = listRecordData(await member.sync([], { cursor }), 'user');

  assert.equal(user.subscriptionExpiresAt, '2090-01-01T00:00:00.000Z');
});

test('describes a subscription that will not renew', async () => {
  const { member, subscription } = await createBuyer({ renewal: { autoRenewStatus: 0 } });
  await verifyPurchase(member, subscription);

  const { body } = await member.get('/subscription');

  assert.deepEqual(body.subscription, {
    store: 'appStore',
    productId: 'daystone.premium.yearly',
    expiresAt: '2090-01-01T00:00:00.000Z',
    isAutoRenewing: false,
  });
});

test('a store without settings is reported as not configured', async () => {
  const { code } = await verifyReceipt(await createMember(app), 'token', 'googlePlay');

  assert.equal(code, 'STORE_NOT_CONFIGURED');
});

test("refuses a member's 31st verification in ten minutes", async () => {
  const member = await createMember(app);
  await Promise.all(Array.from({ length: 30 }, () => verifyReceipt(member, 'guess')));

  assert.equal((await verifyReceipt(member, 'guess')).code, 'RATE_LIMITED');
});
