import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNextMilestone, listMilestones } from '../src/milestones.js';
import { buildDailyHabits } from './support/dailyHabits.js';

const DEFAULTS = { habits: [], checksByHabit: {}, chapters: [], xpTotal: 0, today: '2027-03-20' };

function getMilestone(id, overrides) {
  return listMilestones({ ...DEFAULTS, ...overrides }).find((milestone) => milestone.id === id);
}

test('a streak milestone stays reached after the streak ends', () => {
  const history = buildDailyHabits({ read: ['2027-03-02', '2027-03-08'] });

  assert.equal(getMilestone('streak-7', history).isReached, true);
});

test('the distance to a streak milestone is measured from the current streak', () => {
  const history = buildDailyHabits({ read: ['2027-03-11', '2027-03-20'] });

  assert.equal(getMilestone('streak-30', history).remaining, 20);
});

test('a perfect week is reached with the last check on Sunday', () => {
  const history = buildDailyHabits({ read: ['2027-03-01', '2027-03-07'] });

  assert.equal(getMilestone('perfectWeek-7', { ...history, today: '2027-03-07' }).isReached, true);
});

test('a perfect week has one day remaining while Sunday is unchecked', () => {
  const history = buildDailyHabits({ read: ['2027-03-01', '2027-03-06'] });

  assert.equal(getMilestone('perfectWeek-7', { ...history, today: '2027-03-07' }).remaining, 1);
});

test('a first week that starts on Friday is not a perfect week', () => {
  const history = buildDailyHabits({ read: ['2027-03-05', '2027-03-07'] }, '2027-03-05');

  assert.equal(getMilestone('perfectWeek-7', history).isReached, false);
});

test('the distance to a level is in XP', () => {
  assert.equal(getMilestone('level-10', { xpTotal: 4370 }).remaining, 130);
});

test('a chapter closed early reaches no milestone', () => {
  const chapters = [{ startDate: '2027-01-01', closedDate: '2027-02-01' }];

  assert.equal(getMilestone('chapters-1', { chapters }).isReached, false);
});

test('the next milestone is the unreached one with the most progress', () => {
  const history = buildDailyHabits({ read: ['2027-03-18', '2027-03-20'] });

  assert.equal(
    findNextMilestone(listMilestones({ ...DEFAULTS, ...history, xpTotal: 1900 })).id,
    'level-5',
  );
});
