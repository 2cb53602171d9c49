import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateFreeYearEnd, getPremiumSource, isPremium } from '../src/premium.js';

const NOW = '2027-03-10T12:00:00Z';
const PAST = '2027-03-01T00:00:00Z';
const FUTURE = '2027-04-01T00:00:00Z';

test('an active subscription makes a user premium', () => {
  assert.equal(
    getPremiumSource({ subscriptionExpiresAt: FUTURE, premiumUntil: null }, NOW),
    'subscription',
  );
});

test('the free year outlasts an expired subscription', () => {
  assert.equal(
    getPremiumSource({ subscriptionExpiresAt: PAST, premiumUntil: FUTURE }, NOW),
    'freeYear',
  );
});

test('premium ends at premiumUntil', () => {
  assert.equal(isPremium({ subscriptionExpiresAt: null, premiumUntil: NOW }, NOW), false);
});

test('the free year starts now when premiumUntil has passed', () => {
  assert.deepEqual(calculateFreeYearEnd(PAST, NOW), new Date('2028-03-09T12:00:00Z'));
});

test('the free year extends a future premiumUntil', () => {
  assert.deepEqual(calculateFreeYearEnd(FUTURE, NOW), new Date('2028-03-31T00:00:00Z'));
});
