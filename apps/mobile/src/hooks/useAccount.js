import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountContext = createContext(null);

/** Returns the signed-in user's account; see openAccount. */
export function useAccount() {
  return useContext(AccountContext);
}

/** `selector` must return a primitive or an object that is stable between calls. */
export function useAccountState(selector) {
  return useStore(useAccount().store, selector);
}
