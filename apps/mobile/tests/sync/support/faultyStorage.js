import { createMemoryStorage } from '../../support/memoryStorage';

/** An AsyncStorage that can fail between any two keys, as a non-atomic write on iOS can. */
export function createFaultyStorage() {
  const storage = createMemoryStorage();
  let remainingWriteCount = Infinity;

  function countWrite() {
    if (remainingWriteCount === 0) throw new Error('Injected storage failure');
    remainingWriteCount -= 1;
  }

  return {
    ...storage,

    /** Lets `writeCount` more keys be written or removed, and fails every write after that. */
    failAfter(writeCount) {
      remainingWriteCount = writeCount;
    },

    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        countWrite();
        storage.values.set(key, value);
      }
    },

    async multiRemove(keys) {
      for (const key of keys) {
        countWrite();
        storage.values.delete(key);
      }
    },
  };
}
