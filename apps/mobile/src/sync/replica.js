import { isEqual, uniq } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getTimeZone } from '../utils/timeZone';
import { updateCheckIndex } from './checkIndex';
import { applyRecords, findRecord } from './partitions';
import { getRecordId, RECORD_TYPES } from './recordTypes';

const ALL_TYPES = Object.keys(RECORD_TYPES);
const DEFERRED_TYPES = ALL_TYPES.filter((type) => RECORD_TYPES[type].isHistoryDeferred);

function convertToRecords(mutations) {
  return mutations.flatMap(({ updatedAt, changes }) =>
    changes.map((change) => ({ ...change, updatedAt })),
  );
}

function filterByType(records, type) {
  return records.filter((record) => record.type === type);
}

/** Keeps the store's visible state equal to the confirmed records plus the pending mutations. */
export function createReplica({ store, confirmedRecords, outbox }) {
  let lastCommitEnd = Promise.resolve();
  let historyLoad = null;

  /** `checkRecords` are the confirmed states of the checks that may have changed. */
  function publishState(types, checkRecords = []) {
    const mutations = outbox.listMutations();
    const pendingRecords = convertToRecords(mutations);
    const { records, checksByHabit } = store.getState();
    const changedTypes = uniq(types).map((type) => [
      type,
      applyRecords(confirmedRecords.getPartitions(type), type, filterByType(pendingRecords, type)),
    ]);
    const pendingChecks = filterByType(pendingRecords, 'habitCheck');
    const overlaidChecks = new Map(pendingChecks.map((record) => [getRecordId(record), record]));
    const uncoveredChecks =
      overlaidChecks.size === 0
        ? checkRecords
        : checkRecords.filter((record) => !overlaidChecks.has(getRecordId(record)));

    store.setState({
      records: { ...records, ...Object.fromEntries(changedTypes) },
      checksByHabit: updateCheckIndex(checksByHabit, [
        ...uncoveredChecks,
        ...overlaidChecks.values(),
      ]),
      pendingCount: mutations.length,
    });
  }

  function findConfirmedCheck({ type, data }) {
    return (
      findRecord(confirmedRecords.getPartitions(type), type, data) ?? { type, deleted: true, data }
    );
  }

  /** Publishes the state after `mutations` entered or left the outbox. */
  function publishMutations(mutations) {
    const records = convertToRecords(mutations);
    const confirmedChecks = filterByType(records, 'habitCheck').map(findConfirmedCheck);
    publishState(
      records.map(({ type }) => type),
      confirmedChecks,
    );
  }

  /** An edit must beat the versions that it was made from, whatever the phone's clock says. */
  function calculateUpdatedAt(changes) {
    const { records } = store.getState();
    const minimumTimes = changes.map(({ type, data }) => {
      const record = findRecord(records[type], type, data);
      return record ? Date.parse(record.updatedAt) + 1 : 0;
    });
    return new Date(Math.max(Date.now(), ...minimumTimes)).toISOString();
  }

  /** Reuses the `data` object of an equal pending change, so its confirmation re-renders nothing. */
  function reusePendingData(records) {
    const pendingRecords = convertToRecords(outbox.listMutations());
    const pendingData = new Map(pendingRecords.map((record) => [getRecordId(record), record.data]));
    return records.map((record) => {
      const data = pendingData.get(getRecordId(record));
      return isEqual(data, record.data) ? { ...record, data } : record;
    });
  }

  async function readHistory() {
    try {
      await confirmedRecords.loadHistory();
    } catch (error) {
      historyLoad = null;
      throw error;
    }
    publishState(DEFERRED_TYPES);
    store.setState({ isHistoryLoaded: true });
  }

  publishState(ALL_TYPES, Object.values(confirmedRecords.getPartitions('habitCheck')).flat());

  return {
    /** Shows `changes` synchronously. Rejects and hides them again when they cannot be stored. */
    async commitMutation(
      changes,
      { isAutosave = false, updatedAt = calculateUpdatedAt(changes) } = {},
    ) {
      const mutation = {
        id: randomUUID(),
        updatedAt,
        timeZone: getTimeZone(),
        changes: changes.map(({ type, deleted = false, data }) => ({ type, deleted, data })),
      };
      const write = outbox.addMutation(mutation, { isAutosave });
      lastCommitEnd = Promise.allSettled([write]);
      publishMutations([mutation]);
      try {
        await write;
        store.setState({ pendingCount: outbox.listMutations().length });
      } catch (error) {
        publishMutations([mutation]);
        throw error;
      }
    },

    waitForCommits: () => lastCommitEnd,

    async saveRecords(serverRecords) {
      const records = reusePendingData(serverRecords);
      await confirmedRecords.saveRecords(records);
      publishState(
        records.map(({ type }) => type),
        filterByType(records, 'habitCheck'),
      );
    },

    async removeMutations(mutations) {
      try {
        await outbox.removeMutations(mutations);
      } finally {
        publishMutations(mutations);
      }
    },

    loadHistory() {
      historyLoad ??= readHistory();
      return historyLoad;
    },
  };
}
