import { getLocalDate } from '@daystone/domain/dates';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { createApiClient } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import { loadConfirmedRecords } from '../sync/confirmedRecords';
import { loadLocalValues } from '../sync/localValues';
import { loadOutbox } from '../sync/outbox';
import { getRejectionMessage } from '../sync/rejectionMessages';
import { createReplica } from '../sync/replica';
import { runSyncPass, SYNC_STATE_KEY } from '../sync/syncPass';
import { createSyncScheduler } from '../sync/syncScheduler';
import { createUserStorage, StorageError } from '../sync/userStorage';

async function createAccountStore(userStorage) {
  const syncState = await userStorage.readValue(SYNC_STATE_KEY);
  return createStore(() => ({
    records: {},
    checksByHabit: {},
    localValues: {},
    isHistoryLoaded: false,
    pendingCount: 0,
    syncError: null,
    syncState: syncState ?? { cursor: 0, deviceId: randomUUID(), isInitialSyncComplete: false },
  }));
}

/** Loads one user's data from the phone. It sends no request until sync is started or requested. */
export async function openAccount(services, { userId, token, onUnauthorized }) {
  const { snackbar } = services;
  const api = createApiClient(services, { token, onUnauthorized });
  const userStorage = createUserStorage(services.storage, userId);
  const [storedKeys, store] = await Promise.all([
    userStorage.listKeys(),
    createAccountStore(userStorage),
  ]);
  const [confirmedRecords, outbox, localValues] = await Promise.all([
    loadConfirmedRecords(userStorage, { storedKeys, today: getLocalDate(Date.now()) }),
    loadOutbox(userStorage, storedKeys),
    loadLocalValues(userStorage, { storedKeys, store }),
  ]);
  const replica = createReplica({ store, confirmedRecords, outbox });

  const onRejection = (code) => snackbar.show({ text: getRejectionMessage(code) });
  const scheduler = createSyncScheduler(() =>
    runSyncPass({ api, store, userStorage, outbox, replica, localValues, onRejection }),
  );

  async function reportWriteFailure(write) {
    try {
      await write;
      return true;
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      if (!userStorage.isClosed()) snackbar.show({ text: getErrorMessage(error) });
      return false;
    }
  }

  return {
    userId,
    token,
    api,
    store,
    userStorage,

    /**
     * Applies `changes` (`{ type, data, deleted? }`) as one mutation. Resolves to whether it was
     * stored; on failure it is rolled back and the user is told.
     */
    async commitMutation(changes, options) {
      const isStored = await reportWriteFailure(replica.commitMutation(changes, options));
      // A sent autosave cannot be replaced, so after a failure it waits for the scheduled retry.
      const shouldAwaitRetry = options?.isAutosave && store.getState().syncError !== null;
      if (!shouldAwaitRetry) scheduler.requestSync();
      return isStored;
    },

    /** Resolves to whether `value` was stored; on failure the user is told. Null removes it. */
    setLocalValue: (name, value) => reportWriteFailure(localValues.setValue(name, value)),

    /** Sends all pending mutations and pulls all new records. Rejects when either fails. */
    synchronize: scheduler.synchronize,
    requestSync: scheduler.requestSync,
    startSync: scheduler.start,
    stopSync: scheduler.stop,
    loadHistory: replica.loadHistory,

    close() {
      scheduler.stop();
      userStorage.close();
    },
  };
}
