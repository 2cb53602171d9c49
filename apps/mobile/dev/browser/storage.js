import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage on IndexedDB. Its own web build uses localStorage, which holds only 5 MB. */
export const storage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys(),
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),

  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
