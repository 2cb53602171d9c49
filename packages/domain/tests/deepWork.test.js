import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildSessionTimes,
  calculateSessionMinutes,
  validateSessionMinutes,
} from '../src/deepWork.js';
import {
  getChapterChartRange,
  getWeekChartRange,
  isPremiumPeriod,
  summarizeDeepWork,
} from '../src/deepWorkSummary.js';

const RANGE = { startDate: '2027-03-08', endDate: '2027-03-10' };
const SESSIONS = [
  { date: '2027-03-07', focusAreaId: 'study', minutes: 200 },
  { date: '2027-03-08', focusAreaId: 'study', minutes: 25 },
  { date: '2027-03-08', focusAreaId: 'business', minutes: 50 },
  { date: '2027-03-10', focusAreaId: 'business', minutes: 25 },
];
const CHAPTER = { startDate: '2027-01-01', endDate: '2027-03-31', closedDate: null };

test('rounds the unpaused time down to minutes', () => {
  const session = {
    startedAt: '2027-03-10T09:00:00Z',
    endedAt: '2027-03-10T09:30:00Z',
    pausedSeconds: 241,
  };

  assert.equal(calculateSessionMinutes(session), 25);
});

test('accepts sessions from 1 to 240 minutes', () => {
  assert.deepEqual([0, 1, 240, 241].map(validateSessionMinutes), [
    'SESSION_TOO_SHORT',
    null,
    null,
    'SESSION_TOO_LONG',
  ]);
});

test('ends a session after its duration and its pauses', () => {
  const startTime = Date.parse('2027-03-10T09:00:00Z');

  const { endedAt } = buildSessionTimes({ startTime, durationMs: 1_500_000, pausedSeconds: 300 });

  assert.equal(endedAt, '2027-03-10T09:30:00.000Z');
});

test('sums each date of the range by focus area', () => {
  assert.deepEqual(summarizeDeepWork(SESSIONS, RANGE).days, [
    { date: '2027-03-08', minutes: 75, minutesByArea: { study: 25, business: 50 } },
    { date: '2027-03-09', minutes: 0, minutesByArea: {} },
    { date: '2027-03-10', minutes: 25, minutesByArea: { business: 25 } },
  ]);
});

test('lists the share of each focus area, largest first', () => {
  assert.deepEqual(summarizeDeepWork(SESSIONS, RANGE).shares, [
    { focusAreaId: 'business', minutes: 75, share: 0.75 },
    { focusAreaId: 'study', minutes: 25, share: 0.25 },
  ]);
});

test('charts the previous ISO week across a year boundary', () => {
  assert.deepEqual(getWeekChartRange('2027-01-10', 1), {
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('charts all 90 days of a running chapter', () => {
  assert.equal(getChapterChartRange(CHAPTER, '2027-01-10').endDate, '2027-03-31');
});

test('charts an active chapter past day 90 up to today', () => {
  assert.equal(getChapterChartRange(CHAPTER, '2027-04-05').endDate, '2027-04-05');
});

test('charts a closed chapter up to its closing date', () => {
  assert.equal(
    getChapterChartRange({ ...CHAPTER, closedDate: '2027-02-01' }, '2027-04-05').endDate,
    '2027-02-01',
  );
});

test('requires premium for every period but the current week', () => {
  const periods = [
    { unit: 'week', age: 0 },
    { unit: 'week', age: 1 },
    { unit: 'chapter', age: 0 },
  ];

  assert.deepEqual(periods.map(isPremiumPeriod), [false, true, true]);
});
