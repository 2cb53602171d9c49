import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRecoverableDate, groupHabitsByDay } from '../src/habitGroups.js';

const WEDNESDAY = '2027-03-10';

function buildHabit(days, paused = false) {
  return { paused, scheduleHistory: [{ startDate: '2027-03-01', days }] };
}

test('separates scheduled, unscheduled and paused habits', () => {
  const [scheduled, unscheduled, paused] = [buildHabit([3]), buildHabit([1]), buildHabit([], true)];

  const groups = groupHabitsByDay([paused, unscheduled, scheduled], WEDNESDAY);

  assert.deepEqual(groups, {
    scheduledHabits: [scheduled],
    unscheduledHabits: [unscheduled],
    pausedHabits: [paused],
  });
});

test('finds the latest missed date in the check window', () => {
  const history = { habit: buildHabit([1, 2]), checkedDates: new Set(), today: WEDNESDAY };

  assert.equal(findRecoverableDate(history), '2027-03-09');
});

test('ignores a missed date before the check window', () => {
  const history = { habit: buildHabit([0]), checkedDates: new Set(), today: WEDNESDAY };

  assert.equal(findRecoverableDate(history), undefined);
});
