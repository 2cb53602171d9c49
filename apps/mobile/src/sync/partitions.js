// The records of one type are held as `{ [partitionName]: records }`, where a record is
// `{ type, updatedAt, deleted, data }`. An edit costs the size of a partition, not of the history.

import { groupBy, union } from 'es-toolkit';
import { RECORD_TYPES } from './recordTypes';

/** Returns `partitions` with `records` applied in order. Unchanged partitions keep their identity. */
export function applyRecords(partitions, type, records) {
  const { getKey, getPartition, hasNaturalKey } = RECORD_TYPES[type];
  const latestByKey = new Map(records.map((record) => [getKey(record.data), record]));
  const keptRecords = [...latestByKey.values()].filter(({ deleted }) => hasNaturalKey || !deleted);
  const addedByPartition = groupBy(keptRecords, ({ data }) => getPartition(data));

  // A UUID does not tell which partition holds the record's previous version.
  const searchedNames = hasNaturalKey ? [] : Object.keys(partitions);
  const nextPartitions = { ...partitions };
  for (const name of union(Object.keys(addedByPartition), searchedNames)) {
    const stored = partitions[name] ?? [];
    const remaining = stored.filter(({ data }) => !latestByKey.has(getKey(data)));
    const added = addedByPartition[name] ?? [];
    if (added.length > 0 || remaining.length < stored.length) {
      nextPartitions[name] = [...remaining, ...added];
    }
  }
  return nextPartitions;
}

/** Returns the record or tombstone whose key fields equal those of `keyData`. */
export function findRecord(partitions, type, keyData) {
  const { getKey, getPartition, hasNaturalKey } = RECORD_TYPES[type];
  const key = getKey(keyData);
  const names = hasNaturalKey ? [getPartition(keyData)] : Object.keys(partitions);
  for (const name of names) {
    const record = partitions[name]?.find(({ data }) => getKey(data) === key);
    if (record) return record;
  }
  return undefined;
}
