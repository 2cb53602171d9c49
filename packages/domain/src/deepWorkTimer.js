// A timer is a session in progress. It holds only timestamps (epoch milliseconds), so its elapsed
// time does not depend on the app running.

import {
  buildSessionTimes,
  MAX_SESSION_MINUTES,
  MIN_SESSION_MINUTES,
  MINUTE_MS,
  SECOND_MS,
} from './deepWork.js';

const MAX_ELAPSED_MS = MAX_SESSION_MINUTES * MINUTE_MS;

/** `id` and `date` become those of the session. */
export function buildTimer({ id, focusAreaId, targetMinutes, date }, now) {
  return { id, focusAreaId, targetMinutes, date, startTime: now, pauseTime: null, pausedMs: 0 };
}

export function isTimerPaused(timer) {
  return timer.pauseTime !== null;
}

export function pauseTimer(timer, now) {
  return isTimerPaused(timer) ? timer : { ...timer, pauseTime: now };
}

export function resumeTimer(timer, now) {
  if (!isTimerPaused(timer)) return timer;
  const pausedMs = timer.pausedMs + Math.max(now - timer.pauseTime, 0);
  return { ...timer, pauseTime: null, pausedMs };
}

/** Returns the unpaused time, from 0 (if the clock was set back) to MAX_SESSION_MINUTES. */
export function getElapsedMs(timer, now) {
  const elapsedMs = (timer.pauseTime ?? now) - timer.startTime - timer.pausedMs;
  return Math.min(Math.max(elapsedMs, 0), MAX_ELAPSED_MS);
}

export function hasReachedLimit(timer, now) {
  return getElapsedMs(timer, now) === MAX_ELAPSED_MS;
}

/** Returns the time at which a running timer has counted `minutes`. */
export function getReachTime(timer, minutes) {
  return timer.startTime + timer.pausedMs + minutes * MINUTE_MS;
}

/**
 * Returns the session that results from stopping at `now`, or null when it is too short to keep. A
 * paused timer's session ends where the pause began.
 */
export function convertTimerToSession(timer, now) {
  const { id, focusAreaId, date, startTime, pausedMs } = timer;
  const times = buildSessionTimes({
    startTime,
    durationMs: getElapsedMs(timer, now),
    pausedSeconds: Math.round(pausedMs / SECOND_MS),
  });
  return times.minutes < MIN_SESSION_MINUTES ? null : { id, focusAreaId, date, ...times };
}
