import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCurrentUsage } from '../src/futureSelf.js';

const USAGE = { date: '2027-03-10', timeZone: 'Europe/London', messageCount: 50 };

test('starts at zero on the local date when nothing is stored', () => {
  const usage = getCurrentUsage(undefined, { now: '2027-03-10T20:00:00Z', timeZone: 'Asia/Tokyo' });

  assert.deepEqual(usage, { date: '2027-03-11', timeZone: 'Asia/Tokyo', messageCount: 0 });
});

test('keeps the count until local midnight', () => {
  const usage = getCurrentUsage(USAGE, { now: '2027-03-10T23:59:59Z', timeZone: 'Europe/London' });

  assert.equal(usage.messageCount, 50);
});

test('resets the count at local midnight', () => {
  const usage = getCurrentUsage(USAGE, { now: '2027-03-11T00:00:00Z', timeZone: 'Europe/London' });

  assert.equal(usage.messageCount, 0);
});

test('keeps the count after a change to a time zone where it is already tomorrow', () => {
  const usage = getCurrentUsage(USAGE, { now: '2027-03-10T20:00:00Z', timeZone: 'Asia/Tokyo' });

  assert.equal(usage.messageCount, 50);
});

test('keeps the count after a change to a time zone where it is still the same date', () => {
  const usage = getCurrentUsage(USAGE, {
    now: '2027-03-11T02:00:00Z',
    timeZone: 'America/New_York',
  });

  assert.equal(usage.messageCount, 50);
});
