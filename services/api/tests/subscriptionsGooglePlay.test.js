import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { buildLineItem, startGooglePlay } from './support/googlePlayServer.js';
import { fetchUser, verifyPurchase } from './support/subscriptions.js';
import { createTestApp } from './support/testApp.js';

const GRANTED = { code: null, plan: 'premium' };
const INVALID = { code: 'RECEIPT_INVALID', plan: 'free' };
const NOT_OWNED = { code: 'SUBSCRIPTION_NOT_OWNED', plan: 'free' };

const googlePlay = await startGooglePlay();
const app = await createTestApp({ integrations: { googlePlay: googlePlay.client } });

async function createBuyer(overrides) {
  const member = await createMember(app);
  return { member, purchase: googlePlay.addPurchase(member.user.id, overrides) };
}

for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
  test(`state ${state} grants premium`, async () => {
    const { member, purchase } = await createBuyer({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    assert.deepEqual(await verifyPurchase(member, purchase), GRANTED);
  });
}

for (const state of ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED']) {
  test(`state ${state} grants nothing`, async () => {
    const { member, purchase } = await createBuyer({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    const result = await verifyPurchase(member, purchase);

    assert.deepEqual(result, { code: 'SUBSCRIPTION_INACTIVE', plan: 'free' });
  });
}

for (const receipt of ['unknown-token', '..', 'a/../../orders?b=c']) {
  test(`the forged token ${receipt} grants nothing`, async () => {
    const verifyBody = { store: 'googlePlay', receipt };

    assert.deepEqual(await verifyPurchase(await createMember(app), { verifyBody }), INVALID);
  });
}

test('an unknown product grants nothing', async () => {
  const { member, purchase } = await createBuyer({
    lineItems: [buildLineItem({ productId: 'coins' })],
  });

  assert.deepEqual(await verifyPurchase(member, purchase), INVALID);
});

test("another member's token grants nothing", async () => {
  const { purchase } = await createBuyer();

  assert.deepEqual(await verifyPurchase(await createMember(app), purchase), NOT_OWNED);
});

test('a resubscription in the Play Store belongs to the owner of the expired purchase', async () => {
  const owner = await createMember(app);
  const purchase = googlePlay.addPurchase(undefined, {
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: owner.user.id },
    },
  });

  assert.deepEqual(await verifyPurchase(await createMember(app), purchase), NOT_OWNED);
});

test('an account id that is not a UUID counts as none', async () => {
  const purchase = googlePlay.addPurchase('not-a-uuid');

  assert.deepEqual(await verifyPurchase(await createMember(app), purchase), GRANTED);
});

test('acknowledges a verified purchase', async () => {
  const { member, purchase } = await createBuyer();

  await verifyPurchase(member, purchase);

  assert.equal(purchase.resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('does not acknowledge a refused purchase', async () => {
  const { purchase } = await createBuyer();

  await verifyPurchase(await createMember(app), purchase);

  assert.equal(purchase.resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
});

test('grants premium when the acknowledgement fails', async () => {
  const { member, purchase } = await createBuyer();
  purchase.acknowledgeStatus = 503;

  assert.deepEqual(await verifyPurchase(member, purchase), GRANTED);
});

test('a change of plan retires the purchase that it replaces', async () => {
  const { member, purchase } = await createBuyer();
  await verifyPurchase(member, purchase);
  const replacement = googlePlay.addPurchase(member.user.id, {
    linkedPurchaseToken: purchase.token,
    lineItems: [buildLineItem({ expiryTime: '2080-01-01T00:00:00Z' })],
  });

  await verifyPurchase(member, replacement);

  assert.equal((await fetchUser(member)).subscriptionExpiresAt, '2080-01-01T00:00:00.000Z');
});

test('missing Play Console permissions count as an outage, not as a bad receipt', async () => {
  const { member, purchase } = await createBuyer();
  purchase.lookupStatus = 401;

  assert.deepEqual(await verifyPurchase(member, purchase), {
    code: 'STORE_UNAVAILABLE',
    plan: 'free',
  });
});

test('reuses one access token', async () => {
  const { member, purchase } = await createBuyer();

  await verifyPurchase(member, purchase);
  await verifyPurchase(member, purchase);

  assert.equal(googlePlay.countTokenRequests(), 1);
});
