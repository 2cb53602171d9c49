import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccount } from './useAccount';

/**
 * Like useAccountState, but keeps its last value while another screen covers this one, so a long
 * list is not laid out again on each autosave. `selector` must be the same function on each render.
 */
export function useFocusedAccountState(selector) {
  const { store } = useAccount();
  const [value, setValue] = useState(() => selector(store.getState()));

  useFocusEffect(
    useCallback(() => {
      setValue(selector(store.getState()));
      return store.subscribe((state) => setValue(selector(state)));
    }, [store, selector]),
  );

  return value;
}
