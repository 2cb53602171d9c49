import { MAX_SYNC_BYTES, MAX_SYNC_MUTATIONS } from '@daystone/domain/limits';
import { takeWhile } from 'es-toolkit';
import { getRecordId } from './recordTypes';

const KEY_PREFIX = 'outbox/';
const REQUEST_OVERHEAD_BYTES = 1024;

function measureBytes(mutation) {
  return new TextEncoder().encode(JSON.stringify(mutation)).length;
}

/** Loads the queue of mutations that the server has not acknowledged, in insertion order. */
export async function loadOutbox(userStorage, storedKeys) {
  const outboxKeys = storedKeys.filter((key) => key.startsWith(KEY_PREFIX));
  let entries = (await userStorage.readEntries(outboxKeys))
    .map(([key, mutation]) => ({
      sequence: Number(key.slice(KEY_PREFIX.length)),
      mutation,
      isStored: true,
    }))
    .sort((first, second) => first.sequence - second.sequence);
  let lastSequence = entries.at(-1)?.sequence ?? 0;

  function forgetEntry(entry) {
    entries = entries.filter((other) => other !== entry);
  }

  async function removeEntry(entry) {
    await userStorage.removeKey(KEY_PREFIX + entry.sequence);
    forgetEntry(entry);
  }

  async function removeReplacedAutosave({ sequence }, recordId) {
    const replacedEntry = entries.find(
      (entry) => entry.sequence < sequence && entry.replaceableRecordId === recordId,
    );
    if (!replacedEntry) return;
    replacedEntry.replaceableRecordId = null;
    // If the removal fails, the entry stays queued and is sent before its replacement.
    await removeEntry(replacedEntry).catch(() => {});
  }

  return {
    listMutations: () => entries.map(({ mutation }) => mutation),

    /**
     * Queues `mutation` synchronously and resolves once it is stored. An autosave has one change,
     * and replaces an autosave of the same record that was queued since launch and never sent.
     */
    async addMutation(mutation, { isAutosave }) {
      const recordId = isAutosave ? getRecordId(mutation.changes[0]) : null;
      lastSequence += 1;
      const entry = {
        sequence: lastSequence,
        mutation,
        isStored: false,
        replaceableRecordId: recordId,
      };
      entries = [...entries, entry];
      try {
        await userStorage.writeEntries([[KEY_PREFIX + entry.sequence, mutation]]);
      } catch (error) {
        forgetEntry(entry);
        throw error;
      }
      entry.isStored = true;
      if (isAutosave) await removeReplacedAutosave(entry, recordId);
    },

    /** Returns the oldest stored mutations that fit in one request, and marks them as sent. */
    takeBatch() {
      let byteCount = REQUEST_OVERHEAD_BYTES;
      const batch = takeWhile(entries.slice(0, MAX_SYNC_MUTATIONS), ({ isStored, mutation }) => {
        byteCount += measureBytes(mutation);
        return isStored && byteCount <= MAX_SYNC_BYTES;
      });
      for (const entry of batch) entry.replaceableRecordId = null;
      return batch.map(({ mutation }) => mutation);
    },

    hasSendableMutation: () => entries[0]?.isStored === true,

    /** Removes oldest first, so a crash never leaves an edit queued without the edits after it. */
    async removeMutations(mutations) {
      for (const entry of entries.filter(({ mutation }) => mutations.includes(mutation))) {
        await removeEntry(entry);
      }
    },
  };
}
