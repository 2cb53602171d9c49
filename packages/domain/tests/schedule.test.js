import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDateInTimeZone } from '../src/dates.js';
import {
  buildScheduleHistory,
  isScheduledOn,
  isWithinCheckWindow,
  listCheckWindowDates,
} from '../src/schedule.js';

const FIRST_PERIOD = { startDate: '2027-03-01', days: [1, 3, 5] };
const HABIT = { days: [1, 3, 5], scheduleHistory: [FIRST_PERIOD] };

test('the check window after midnight in Berlin spans the daylight saving change', () => {
  const today = getDateInTimeZone('2027-03-28T22:30:00Z', 'Europe/Berlin');

  assert.deepEqual(listCheckWindowDates(today), ['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('tomorrow is outside the check window', () => {
  assert.equal(isWithinCheckWindow('2027-03-11', '2027-03-10'), false);
});

test('a habit is not scheduled before it was created', () => {
  assert.equal(isScheduledOn(HABIT, '2027-02-26'), false);
});

test('changing the days appends a period', () => {
  const history = buildScheduleHistory({ ...HABIT, days: [2] }, '2027-03-15');

  assert.deepEqual(history, [FIRST_PERIOD, { startDate: '2027-03-15', days: [2] }]);
});

test('the same days in another order append nothing', () => {
  assert.deepEqual(buildScheduleHistory({ ...HABIT, days: [5, 1, 3] }, '2027-03-15'), [
    FIRST_PERIOD,
  ]);
});

test('archiving appends a period without days', () => {
  const history = buildScheduleHistory({ ...HABIT, archived: true }, '2027-03-15');

  assert.deepEqual(history, [FIRST_PERIOD, { startDate: '2027-03-15', days: [] }]);
});

test('resuming on the day of a pause restores the history', () => {
  const scheduleHistory = buildScheduleHistory({ ...HABIT, paused: true }, '2027-03-15');

  assert.deepEqual(buildScheduleHistory({ ...HABIT, scheduleHistory }, '2027-03-15'), [
    FIRST_PERIOD,
  ]);
});
