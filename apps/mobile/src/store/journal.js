import { isWrittenEntry } from '@daystone/domain/activity';
import { orderBy } from 'es-toolkit';
import { listPrompts } from '../api/prompts';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectRecord } from './selectors';

const PROMPTS_NAME = 'journalPrompts';
const NO_PROMPTS = {};

const listWeekEntries = memoizeByIdentity((records) =>
  orderBy(records.map(({ data }) => data).filter(isWrittenEntry), ['date'], ['desc']),
);

// A partition is named after its Monday, so an edit sorts one week instead of every entry.
const listEntries = memoizeByIdentity((partitions) =>
  Object.keys(partitions)
    .sort()
    .reverse()
    .flatMap((weekStart) => listWeekEntries(partitions[weekStart])),
);

/** Returns the written entries, newest first. */
export function selectEntries(state) {
  return listEntries(state.records.journalEntry);
}

/** Returns the entry of `date`, or undefined when there is none or it is blank. */
export function selectEntry(state, date) {
  const entry = selectRecord(state, 'journalEntry', { date })?.data;
  return entry && isWrittenEntry(entry) ? entry : undefined;
}

export function selectIsWritten(state, date) {
  return selectEntry(state, date) !== undefined;
}

/** Returns the prompt texts by `dayIndex`. It is empty until downloadPrompts has succeeded once. */
export function selectPrompts(state) {
  return state.localValues[PROMPTS_NAME] ?? NO_PROMPTS;
}

/** Stores the prompts as a local value, which unlike the query cache never expires. */
export async function downloadPrompts(account) {
  const { items } = await listPrompts(account.api);
  const prompts = Object.fromEntries(items.map(({ dayIndex, text }) => [dayIndex, text]));
  return account.setLocalValue(PROMPTS_NAME, prompts);
}
