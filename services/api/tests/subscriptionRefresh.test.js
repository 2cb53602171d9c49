import assert from 'node:assert/strict';
import { test } from 'node:test';
import { retry } from 'es-toolkit';
import { findUser } from '../src/db/users.js';
import { refreshSubscriptionsIfDue } from '../src/services/subscriptions.js';
import { startAppStore } from './support/appStoreServer.js';
import { createMember } from './support/clients.js';
import { fetchUser, verifyPurchase } from './support/subscriptions.js';
import { createTestApp } from './support/testApp.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const appStore = await startAppStore();
const app = await createTestApp({ integrations: { appStore: appStore.client } });

async function createSubscriber(t, expiresAt = '2027-04-10T09:00:00Z') {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-10T09:00:00Z') });
  const member = await createMember(app);
  const transaction = { expiresDate: Date.parse(expiresAt) };
  const subscription = appStore.addSubscription(member.user.id, { transaction });
  await verifyPurchase(member, subscription);
  subscription.requestCount = 0;
  return { member, subscription };
}

/** Runs the refresh that follows a request, and waits for it. */
async function runRefresh(member) {
  await refreshSubscriptionsIfDue(app, await findUser(app.db, { id: member.user.id }));
}

function respondWithOutage(reply) {
  return reply.status(503).send('Service Unavailable');
}

test('a request more than 24 hours after the last check picks up a refund', async (t) => {
  const { member, subscription } = await createSubscriber(t);
  subscription.status = 5;
  t.mock.timers.tick(25 * HOUR_MS);

  await member.sync();

  await retry(async () => assert.equal((await fetchUser(member)).plan, 'free'), {
    retries: 200,
    delay: 25,
  });
});

test('picks up a renewal as soon as the expiry has passed', async (t) => {
  const { member, subscription } = await createSubscriber(t, '2027-03-10T10:00:00Z');
  subscription.transaction.expiresDate = Date.parse('2027-04-10T10:00:00Z');
  t.mock.timers.tick(HOUR_MS);

  await runRefresh(member);

  assert.equal((await fetchUser(member)).subscriptionExpiresAt, '2027-04-10T10:00:00.000Z');
});

test('picks up a grace period', async (t) => {
  const { member, subscription } = await createSubscriber(t, '2027-03-10T10:00:00Z');
  subscription.status = 4;
  subscription.renewal.gracePeriodExpiresDate = Date.parse('2027-03-26T10:00:00Z');
  t.mock.timers.tick(2 * HOUR_MS);

  await runRefresh(member);

  assert.equal((await fetchUser(member)).subscriptionExpiresAt, '2027-03-26T10:00:00.000Z');
});

test('picks up an expiry', async (t) => {
  const { member, subscription } = await createSubscriber(t, '2027-03-10T10:00:00Z');
  subscription.status = 2;
  t.mock.timers.tick(2 * HOUR_MS);

  await runRefresh(member);

  assert.equal((await fetchUser(member)).subscriptionExpiresAt, null);
});

test('ends a subscription that the store no longer knows', async (t) => {
  const { member, subscription } = await createSubscriber(t);
  subscription.environment = null;
  t.mock.timers.tick(25 * HOUR_MS);

  await runRefresh(member);

  assert.equal((await fetchUser(member)).plan, 'free');
});

test('runs no query while no check is due', async (t) => {
  const { member } = await createSubscriber(t);
  t.mock.timers.tick(23 * HOUR_MS);
  const user = await findUser(app.db, { id: member.user.id });
  const onQuery = t.mock.fn();
  app.db.once('query', onQuery);

  await refreshSubscriptionsIfDue(app, user);

  assert.equal(onQuery.mock.callCount(), 0);
});

test('concurrent requests cause one store call', async (t) => {
  const { member, subscription } = await createSubscriber(t);
  t.mock.timers.tick(25 * HOUR_MS);

  await Promise.all(Array.from({ length: 10 }, () => runRefresh(member)));

  assert.equal(subscription.requestCount, 1);
});

test('answers the request while the store has not answered', async (t) => {
  const { member, subscription } = await createSubscriber(t);
  const storeReply = new Promise((resolve) => {
    subscription.intercept = (reply) => {
      resolve({ response: reply.raw });
      return reply;
    };
  });
  t.mock.timers.tick(25 * HOUR_MS);

  const { plan } = await fetchUser(member);

  const { response } = await storeReply;
  assert.deepEqual(
    { plan, isStoreCallOpen: !response.closed },
    { plan: 'premium', isStoreCallOpen: true },
  );
  response.destroy();
});

test('a store outage leaves the plan unchanged', async (t) => {
  const { member, subscription } = await createSubscriber(t);
  subscription.intercept = respondWithOutage;
  t.mock.timers.tick(25 * HOUR_MS);

  await runRefresh(member);

  assert.equal((await fetchUser(member)).plan, 'premium');
});

for (const [minuteCount, requestCount] of [
  [4, 1],
  [5, 2],
]) {
  test(`${minuteCount} minutes after an outage, the store has had ${requestCount} calls`, async (t) => {
    const { member, subscription } = await createSubscriber(t);
    subscription.intercept = respondWithOutage;
    t.mock.timers.tick(25 * HOUR_MS);
    await runRefresh(member);
    t.mock.timers.tick(minuteCount * MINUTE_MS);

    await runRefresh(member);

    assert.equal(subscription.requestCount, requestCount);
  });
}
