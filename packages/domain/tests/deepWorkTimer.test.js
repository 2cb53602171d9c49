import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildTimer,
  convertTimerToSession,
  getElapsedMs,
  getReachTime,
  hasReachedLimit,
  pauseTimer,
  resumeTimer,
} from '../src/deepWorkTimer.js';

function getTime(timeOfDay, date = '2027-03-10') {
  return Date.parse(`${date}T${timeOfDay}Z`);
}

function startTimerAt(timeOfDay) {
  const fields = { id: 'session-1', focusAreaId: 'area-1', targetMinutes: 50, date: '2027-03-10' };
  return buildTimer(fields, getTime(timeOfDay));
}

const RUNNING_TIMER = startTimerAt('09:00');
const PAUSED_TIMER = pauseTimer(RUNNING_TIMER, getTime('09:10'));
const RESUMED_TIMER = resumeTimer(PAUSED_TIMER, getTime('09:40'));

test('discards a session of 59 seconds', () => {
  assert.equal(convertTimerToSession(RUNNING_TIMER, getTime('09:00:59.999')), null);
});

test('keeps a session of 60 seconds', () => {
  assert.equal(convertTimerToSession(RUNNING_TIMER, getTime('09:01')).minutes, 1);
});

test('applies the one-minute limit to unpaused time', () => {
  const timer = pauseTimer(RUNNING_TIMER, getTime('09:00:30'));

  assert.equal(convertTimerToSession(timer, getTime('10:00')), null);
});

test('ends the session of a paused timer where the pause began', () => {
  assert.equal(
    convertTimerToSession(PAUSED_TIMER, getTime('09:40')).endedAt,
    '2027-03-10T09:10:00.000Z',
  );
});

test('records a pause and excludes it from the minutes', () => {
  const { pausedSeconds, minutes } = convertTimerToSession(RESUMED_TIMER, getTime('09:55'));

  assert.deepEqual({ pausedSeconds, minutes }, { pausedSeconds: 1800, minutes: 25 });
});

test('loses no minute when a pause is rounded to seconds', () => {
  const timer = resumeTimer(PAUSED_TIMER, getTime('09:10:00.600'));

  assert.equal(convertTimerToSession(timer, getTime('09:25:00.600')).minutes, 25);
});

test('caps an overnight session at four hours, on its start date', () => {
  const session = convertTimerToSession(startTimerAt('22:00'), getTime('08:00', '2027-03-11'));

  assert.deepEqual(session, {
    id: 'session-1',
    focusAreaId: 'area-1',
    date: '2027-03-10',
    startedAt: '2027-03-10T22:00:00.000Z',
    endedAt: '2027-03-11T02:00:00.000Z',
    pausedSeconds: 0,
    minutes: 240,
  });
});

test('applies the four-hour limit to unpaused time', () => {
  const results = ['13:29:59', '13:30'].map((time) =>
    hasReachedLimit(RESUMED_TIMER, getTime(time)),
  );

  assert.deepEqual(results, [false, true]);
});

test('delays the target by the paused time', () => {
  assert.equal(getReachTime(RESUMED_TIMER, 50), getTime('10:20'));
});

test('ignores a second pause', () => {
  assert.equal(pauseTimer(PAUSED_TIMER, getTime('09:20')), PAUSED_TIMER);
});

test('ignores a second resume', () => {
  assert.equal(resumeTimer(RESUMED_TIMER, getTime('09:50')), RESUMED_TIMER);
});

test('has no negative elapsed time when the clock is set back', () => {
  assert.equal(getElapsedMs(RUNNING_TIMER, getTime('08:00')), 0);
});
