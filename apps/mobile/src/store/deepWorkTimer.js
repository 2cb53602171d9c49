import { getLocalDate } from '@daystone/domain/dates';
import { MAX_SESSION_MINUTES } from '@daystone/domain/deepWork';
import { buildTimer, convertTimerToSession, hasReachedLimit } from '@daystone/domain/deepWorkTimer';
import { randomUUID } from 'expo-crypto';
import { saveSession, selectSession } from './deepWorkSessions';

const TIMER_KEY = 'deepWork/timer';
const CAPPED_SESSION_KEY = 'deepWork/cappedSessionId';

export function selectTimer(state) {
  return state.localValues[TIMER_KEY];
}

/** Returns the session that the time limit stopped, until the user keeps or shortens it. */
export function selectCappedSession(state) {
  const id = state.localValues[CAPPED_SESSION_KEY];
  const session = id && selectSession(state, id);
  return session?.minutes === MAX_SESSION_MINUTES ? session : undefined;
}

export function keepCappedSession(account) {
  return account.setLocalValue(CAPPED_SESSION_KEY, null);
}

export function saveTimer(account, timer) {
  return account.setLocalValue(TIMER_KEY, timer);
}

export function startTimer(account, { focusAreaId, targetMinutes }) {
  const now = Date.now();
  const fields = { id: randomUUID(), focusAreaId, targetMinutes, date: getLocalDate(now) };
  return saveTimer(account, buildTimer(fields, now));
}

/**
 * Resolves to `{ status, session }`, where `status` is 'saved', 'discarded' or 'failed'. The timer is
 * removed only after its session is stored, so neither a crash nor a failed write loses it.
 */
export async function stopTimer(account, timer) {
  const now = Date.now();
  const session = convertTimerToSession(timer, now);
  if (session && !(await saveSession(account, session))) return { status: 'failed', session };

  if (hasReachedLimit(timer, now)) await account.setLocalValue(CAPPED_SESSION_KEY, timer.id);
  await saveTimer(account, null);
  return { status: session ? 'saved' : 'discarded', session };
}

/**
 * Removes a timer whose session is already stored, which a crash during stopTimer leaves behind, and
 * stops one that has reached the time limit. Resolves to the session that it saved, if any.
 */
export async function reconcileTimer(account) {
  const state = account.store.getState();
  const timer = selectTimer(state);
  if (!timer) return null;

  if (selectSession(state, timer.id)) {
    await saveTimer(account, null);
    return null;
  }
  if (!hasReachedLimit(timer, Date.now())) return null;
  const { status, session } = await stopTimer(account, timer);
  return status === 'saved' ? session : null;
}
