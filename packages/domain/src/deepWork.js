// A session is `{ id, focusAreaId, date, startedAt, endedAt, pausedSeconds, minutes }`. Its instants
// are ISO strings, and `date` is the local date on which it started.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const MIN_SESSION_MINUTES = 1;
export const MAX_SESSION_MINUTES = 240;
export const PRESET_MINUTES = [25, 50, 90];

/** Returns the session's unpaused time in minutes, rounded down. */
export function calculateSessionMinutes({ startedAt, endedAt, pausedSeconds }) {
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt) - pausedSeconds * SECOND_MS;
  return Math.floor(durationMs / MINUTE_MS);
}

/** Returns 'SESSION_TOO_SHORT', 'SESSION_TOO_LONG' or null. */
export function validateSessionMinutes(minutes) {
  if (minutes < MIN_SESSION_MINUTES) return 'SESSION_TOO_SHORT';
  if (minutes > MAX_SESSION_MINUTES) return 'SESSION_TOO_LONG';
  return null;
}

/** Returns the time fields of a session that has `durationMs` of unpaused time from `startTime`. */
export function buildSessionTimes({ startTime, durationMs, pausedSeconds }) {
  const times = {
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(startTime + durationMs + pausedSeconds * SECOND_MS).toISOString(),
    pausedSeconds,
  };
  return { ...times, minutes: calculateSessionMinutes(times) };
}
