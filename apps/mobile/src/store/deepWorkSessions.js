import { groupBy, maxBy, orderBy } from 'es-toolkit';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectRecord, selectRecords } from './selectors';

const findLatestSession = memoizeByIdentity((sessions) =>
  maxBy(sessions, ({ startedAt }) => Date.parse(startedAt)),
);

const groupSessionsByDate = memoizeByIdentity((sessions) => {
  const days = Object.entries(groupBy(sessions, ({ date }) => date));
  return orderBy(
    days.map(([date, daySessions]) => ({ date, sessions: daySessions })),
    ['date'],
    ['desc'],
  );
});

export function selectSessions(state) {
  return selectRecords(state, 'deepWorkSession');
}

export function selectSession(state, id) {
  return selectRecord(state, 'deepWorkSession', { id })?.data;
}

export function selectLatestSession(state) {
  return findLatestSession(selectSessions(state));
}

/** Returns `{ date, sessions }` for each date that has a session, latest first. */
export function selectSessionDays(state) {
  return groupSessionsByDate(selectSessions(state));
}

export function saveSession(account, session) {
  return account.commitMutation([{ type: 'deepWorkSession', data: session }]);
}

export function deleteSession(account, id) {
  return account.commitMutation([{ type: 'deepWorkSession', deleted: true, data: { id } }]);
}
