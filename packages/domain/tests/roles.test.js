import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { summarizeRecentWeeks, summarizeRoles } from '../src/roles.js';
import { EVERY_DAY } from '../src/schedule.js';

const scheduleHistory = [{ startDate: '2027-03-06', days: EVERY_DAY }];
const HISTORY = {
  habits: [
    { id: 'read', roleId: 'father', scheduleHistory },
    { id: 'train', roleId: null, scheduleHistory },
  ],
  checksByHabit: {
    read: new Map([['2027-03-07', 10]]),
    train: new Map([
      ['2027-03-08', 10],
      ['2027-03-09', 10],
    ]),
  },
  today: '2027-03-10',
};

describe('summarizeRoles', () => {
  const range = { startDate: '2027-03-01', endDate: '2027-03-10' };

  test('totals only the habits of the role', () => {
    const [summary] = summarizeRoles({ roles: [{ id: 'father' }], ...HISTORY, ...range });

    assert.deepEqual([summary.checkCount, summary.completionRate], [1, 0.25]);
  });

  test('gives a role without habits no rate', () => {
    const [summary] = summarizeRoles({ roles: [{ id: 'friend' }], ...HISTORY, ...range });

    assert.equal(summary.completionRate, null);
  });
});

test('summarizeRecentWeeks returns six ISO weeks that end with the current one', () => {
  const weeks = summarizeRecentWeeks(HISTORY);

  assert.deepEqual(
    weeks.map(({ startDate, completionRate }) => [startDate, completionRate]),
    [
      ['2027-02-01', null],
      ['2027-02-08', null],
      ['2027-02-15', null],
      ['2027-02-22', null],
      ['2027-03-01', 0.25],
      ['2027-03-08', 0.5],
    ],
  );
});
