// A selector returns the same object until the records that it reads change.

import { findActiveChapter } from '@daystone/domain/chapters';
import { sortBy, sum, sumBy } from 'es-toolkit';
import { findRecord } from '../sync/partitions';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

const listData = memoizeByIdentity((partitions) =>
  Object.values(partitions)
    .flat()
    .filter(({ deleted }) => !deleted)
    .map(({ data }) => data),
);
const sortChapters = memoizeByIdentity((chapters) => sortBy(chapters, ['number']));
const sortHabits = memoizeByIdentity((habits) => sortBy(habits, ['sortOrder', 'id']));
const sortByName = memoizeByIdentity((items) =>
  [...items].sort((first, second) => first.name.localeCompare(second.name)),
);
const omitArchived = memoizeByIdentity((items) => items.filter(({ archived }) => !archived));
const sumXp = memoizeByIdentity((checks) => sum([...checks.values()]));

/** Returns the `data` of each record of `type`, in no particular order. */
export function selectRecords(state, type) {
  return listData(state.records[type]);
}

/** Returns `{ updatedAt, deleted, data }` for the key fields in `keyData`, or undefined. */
export function selectRecord(state, type, keyData) {
  return findRecord(state.records[type], type, keyData);
}

export function selectUser(state) {
  return selectRecords(state, 'user')[0];
}

export function selectChapters(state) {
  return sortChapters(selectRecords(state, 'chapter'));
}

export function selectActiveChapter(state) {
  return findActiveChapter(selectChapters(state));
}

/** Includes archived habits, whose past days still count in every figure. */
export function selectHabits(state) {
  return sortHabits(selectRecords(state, 'habit'));
}

export function selectActiveHabits(state) {
  return omitArchived(selectHabits(state));
}

export function selectChecksByHabit(state) {
  return state.checksByHabit;
}

export function selectFocusAreas(state) {
  return sortByName(selectRecords(state, 'focusArea'));
}

export function selectActiveFocusAreas(state) {
  return omitArchived(selectFocusAreas(state));
}

/** Unlike `user.xpTotal`, this includes pending checks. */
export function selectXpTotal(state) {
  return sumBy(Object.values(state.checksByHabit), sumXp);
}

/** False until journal entries and deep-work sessions older than two weeks are in memory. */
export function selectIsHistoryLoaded(state) {
  return state.isHistoryLoaded;
}
