import { syncRecords } from '../api/sync';
import { getRejectedDraftName, RECORD_TYPES } from './recordTypes';

export const SYNC_STATE_KEY = 'syncState';

function listRejections(mutations, results) {
  return results
    .filter(({ status }) => status === 'rejected')
    .map(({ id, code }) => ({ code, mutation: mutations.find((mutation) => mutation.id === id) }));
}

async function saveCursor({ store, userStorage }, { cursor, hasMore }) {
  const previousState = store.getState().syncState;
  const isInitialSyncComplete = previousState.isInitialSyncComplete || !hasMore;
  const syncState = { ...previousState, cursor, isInitialSyncComplete };
  await userStorage.writeEntries([[SYNC_STATE_KEY, syncState]]);
  store.setState({ syncState });
}

async function saveRejectedDrafts({ localValues }, rejections) {
  for (const change of rejections.flatMap(({ mutation }) => mutation.changes)) {
    if (RECORD_TYPES[change.type].keepsRejectedDraft) {
      await localValues.setValue(getRejectedDraftName(change), change.data);
    }
  }
}

/** Sends one batch and saves the response. Resolves to whether the server has more pages. */
async function exchangeBatch(context) {
  const { api, store, outbox, replica, onRejection } = context;
  const { cursor, deviceId } = store.getState().syncState;
  const mutations = outbox.takeBatch();
  const response = await syncRecords(api, { cursor, deviceId, mutations });
  const rejections = listRejections(mutations, response.results);

  // In this order, the request after a crash between any two writes repeats what is missing.
  await replica.saveRecords(response.records.filter(({ type }) => type in RECORD_TYPES));
  await saveCursor(context, response);
  await saveRejectedDrafts(context, rejections);
  await replica.removeMutations(mutations);

  if (rejections.length > 0) onRejection(rejections[0].code);
  return response.hasMore;
}

/** Exchanges batches until the outbox is empty and the server has no more pages. */
export async function runSyncPass(context) {
  const { store, outbox, replica } = context;
  try {
    await replica.loadHistory();
    await replica.waitForCommits();
    let hasMore = true;
    while (hasMore || outbox.hasSendableMutation()) hasMore = await exchangeBatch(context);
    store.setState({ syncError: null });
  } catch (error) {
    store.setState({ syncError: error });
    throw error;
  }
}
