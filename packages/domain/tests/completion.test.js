import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeDay, summarizeRange } from '../src/completion.js';
import { EVERY_DAY } from '../src/schedule.js';

const DAILY_HABIT = {
  id: 'daily',
  scheduleHistory: [{ startDate: '2027-03-08', days: EVERY_DAY }],
};
const MONDAY_HABIT = { id: 'monday', scheduleHistory: [{ startDate: '2027-03-08', days: [1] }] };
const RANGE = { startDate: '2027-03-01', endDate: '2027-03-31', today: '2027-03-10' };

function buildChecks(dates) {
  return new Map(dates.map((date) => [date, 10]));
}

test('only days from the habit’s creation to yesterday can lower the completion rate', () => {
  const checksByHabit = { daily: buildChecks(['2027-03-08']) };

  assert.equal(
    summarizeRange({ habits: [DAILY_HABIT], checksByHabit, ...RANGE }).completionRate,
    0.5,
  );
});

test('a check on an unscheduled day adds XP but no completion', () => {
  const checksByHabit = { monday: buildChecks(['2027-03-09']) };

  const summary = summarizeRange({ habits: [MONDAY_HABIT], checksByHabit, ...RANGE });

  assert.deepEqual(summary, {
    keptCount: 0,
    dueCount: 1,
    checkCount: 1,
    xp: 10,
    completionRate: 0,
  });
});

test('the completion rate is null when nothing was due', () => {
  assert.equal(summarizeRange({ habits: [], checksByHabit: {}, ...RANGE }).completionRate, null);
});

test('the progress of a day counts its unchecked habits as due', () => {
  const checksByHabit = { daily: buildChecks(['2027-03-08']) };

  const summary = summarizeDay({
    habits: [DAILY_HABIT, MONDAY_HABIT],
    checksByHabit,
    date: '2027-03-08',
  });

  assert.deepEqual(summary, { keptCount: 1, dueCount: 2, completionRate: 0.5 });
});
