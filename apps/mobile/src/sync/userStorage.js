export class StorageError extends Error {
  code = 'STORAGE_FAILED';
}

/** Wraps AsyncStorage with JSON values and a key prefix, so users of one phone share nothing. */
export function createUserStorage(storage, userId) {
  const prefix = `user/${userId}/`;
  let isClosed = false;

  /** A late write from a closed account could bring back data that sign-out has cleared. */
  async function runWrite(operation) {
    if (isClosed) throw new StorageError(`Storage of user ${userId} is closed`);
    try {
      await operation();
    } catch (cause) {
      throw new StorageError(`Storage write failed for user ${userId}`, { cause });
    }
  }

  async function listPrefixedKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    async listKeys() {
      return (await listPrefixedKeys()).map((key) => key.slice(prefix.length));
    },

    /** Resolves to null when `key` is missing. */
    readValue: async (key) => JSON.parse(await storage.getItem(prefix + key)),

    /**
     * Resolves to the `[key, value]` pairs of the `keys` that have a value. iOS deletes the file of a
     * large value before it updates its key list, so a crash can leave a listed key without one.
     */
    async readEntries(keys) {
      if (keys.length === 0) return [];
      const entries = await storage.multiGet(keys.map((key) => prefix + key));
      return entries
        .filter(([, json]) => json !== null)
        .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
    },

    /** Not atomic across keys on iOS. */
    async writeEntries(entries) {
      if (entries.length === 0) return;
      const pairs = entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]);
      await runWrite(() => storage.multiSet(pairs));
    },

    removeKey: (key) => runWrite(() => storage.multiRemove([prefix + key])),

    isClosed: () => isClosed,

    close() {
      isClosed = true;
    },

    async clear({ firstKey }) {
      await storage.removeItem(prefix + firstKey);
      const keys = await listPrefixedKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
