import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const getPermissionStore = memoizeByIdentity((notifications) =>
  createStore((set) => ({
    permission: null,

    async refreshPermission() {
      set({ permission: await notifications.getPermission() });
    },

    async requestPermission() {
      const permission = await notifications.requestPermission();
      set({ permission });
      return permission;
    },
  })),
);

/**
 * `permission` is 'granted', 'denied' or 'undetermined', and null until it is first read. All callers
 * share it, and it is read again on foreground. `requestPermission` resolves to the new value.
 */
export function useNotificationPermission() {
  const store = getPermissionStore(useServices().notifications);
  const permission = useStore(store, (state) => state.permission);
  const { refreshPermission, requestPermission } = store.getInitialState();

  useEffect(() => void refreshPermission(), [refreshPermission]);
  useAppStateChange((appState) => {
    if (appState === 'active') refreshPermission();
  });

  return { permission, requestPermission };
}
