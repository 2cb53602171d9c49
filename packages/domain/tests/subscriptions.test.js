import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCheckDueAt, findCurrentSubscription } from '../src/subscriptions.js';

const NOW = new Date('2027-03-10T09:00:00Z');

function buildSubscription(expiresAt, status = 'active') {
  return { status, expiresAt: new Date(expiresAt) };
}

test('the current subscription is the active one that expires last', () => {
  const subscriptions = [buildSubscription('2027-04-01'), buildSubscription('2028-01-01')];

  assert.equal(findCurrentSubscription(subscriptions, NOW), subscriptions[1]);
});

test('a revoked subscription is not current before its expiry', () => {
  assert.equal(
    findCurrentSubscription([buildSubscription('2028-01-01', 'revoked')], NOW),
    undefined,
  );
});

test('an active subscription is not current from the instant of its expiry', () => {
  assert.equal(findCurrentSubscription([buildSubscription(NOW)], NOW), undefined);
});

test('the next check is due in 24 hours when the expiry is later', () => {
  const dueAt = calculateCheckDueAt([buildSubscription('2028-01-01')], NOW);

  assert.equal(dueAt.toISOString(), '2027-03-11T09:00:00.000Z');
});

test('the next check is due at an expiry within 24 hours', () => {
  const dueAt = calculateCheckDueAt([buildSubscription('2027-03-10T12:00:00Z')], NOW);

  assert.equal(dueAt.toISOString(), '2027-03-10T12:00:00.000Z');
});

test('an expired subscription is checked again in 24 hours', () => {
  const dueAt = calculateCheckDueAt([buildSubscription('2027-01-01', 'expired')], NOW);

  assert.equal(dueAt.toISOString(), '2027-03-11T09:00:00.000Z');
});
