import { addDays } from '@daystone/domain/dates';
import { chunk, groupBy, mapValues, partition } from 'es-toolkit';
import { applyRecords } from './partitions';
import { RECORD_TYPES } from './recordTypes';

const KEY_PREFIX = 'records/';
const RECENT_DAY_COUNT = 14;
const HISTORY_BATCH_SIZE = 50;

function parseKey(key) {
  const [type, name] = key.slice(KEY_PREFIX.length).split('/');
  return { type, name };
}

function isDeferred(key, today) {
  const { type, name } = parseKey(key);
  const { isHistoryDeferred, getPartition } = RECORD_TYPES[type];
  return isHistoryDeferred && name < getPartition({ date: addDays(today, -RECENT_DAY_COUNT) });
}

/** Loads the records that the server has confirmed, except deferred history. */
export async function loadConfirmedRecords(userStorage, { storedKeys, today }) {
  let partitionsByType = mapValues(RECORD_TYPES, () => ({}));

  async function loadPartitions(keys) {
    for (const [key, value] of await userStorage.readEntries(keys)) {
      const { type, name } = parseKey(key);
      partitionsByType[type][name] = RECORD_TYPES[type].decode(value);
    }
  }

  function listChangedEntries([type, partitions]) {
    return Object.entries(partitions)
      .filter(([name, records]) => records !== partitionsByType[type][name])
      .map(([name, records]) => [
        `${KEY_PREFIX}${type}/${name}`,
        RECORD_TYPES[type].encode(records),
      ]);
  }

  const recordKeys = storedKeys.filter((key) => key.startsWith(KEY_PREFIX));
  const [historyKeys, launchKeys] = partition(recordKeys, (key) => isDeferred(key, today));
  await loadPartitions(launchKeys);

  return {
    getPartitions: (type) => partitionsByType[type],

    /** Reads in batches, so that parsing never blocks the JavaScript thread for long. */
    async loadHistory() {
      for (const keys of chunk(historyKeys, HISTORY_BATCH_SIZE)) await loadPartitions(keys);
    },

    /** Overwrites without comparing timestamps. loadHistory must have completed. */
    async saveRecords(records) {
      const changedTypes = mapValues(
        groupBy(records, ({ type }) => type),
        (typeRecords, type) => applyRecords(partitionsByType[type], type, typeRecords),
      );
      await userStorage.writeEntries(Object.entries(changedTypes).flatMap(listChangedEntries));
      partitionsByType = { ...partitionsByType, ...changedTypes };
    },
  };
}
