import { omit } from 'es-toolkit';

const KEY_PREFIX = 'local/';

/** Loads the user's values that stay on this phone, such as drafts, into `store.localValues`. */
export async function loadLocalValues(userStorage, { storedKeys, store }) {
  const entries = await userStorage.readEntries(
    storedKeys.filter((key) => key.startsWith(KEY_PREFIX)),
  );
  store.setState({
    localValues: Object.fromEntries(
      entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value]),
    ),
  });

  return {
    /** A null `value` removes it. The store keeps the new value even if the write rejects. */
    setValue(name, value) {
      const { localValues } = store.getState();
      if (value === null) {
        store.setState({ localValues: omit(localValues, [name]) });
        return userStorage.removeKey(KEY_PREFIX + name);
      }
      store.setState({ localValues: { ...localValues, [name]: value } });
      return userStorage.writeEntries([[KEY_PREFIX + name, value]]);
    },
  };
}
