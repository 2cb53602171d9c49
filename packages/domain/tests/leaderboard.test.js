import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPeriodRange } from '../src/leaderboard.js';

const CASES = [
  { period: 'week', date: '2027-01-03', startDate: '2026-12-28', endDate: '2027-01-03' },
  { period: 'quarter', date: '2027-01-01', startDate: '2027-01-01', endDate: '2027-03-31' },
  { period: 'quarter', date: '2027-08-15', startDate: '2027-07-01', endDate: '2027-09-30' },
  { period: 'quarter', date: '2027-12-31', startDate: '2027-10-01', endDate: '2027-12-31' },
];

for (const { period, date, startDate, endDate } of CASES) {
  test(`the ${period} of ${date} runs from ${startDate} to ${endDate}`, () => {
    assert.deepEqual(getPeriodRange(period, date), { startDate, endDate });
  });
}
