import { createStore } from 'zustand';
import { revokeSession } from '../api/session';
import { SYNC_STATE_KEY } from '../sync/syncPass';
import { openAccount } from './account';
import { loadCredentials, removeCredentials, saveCredentials } from './credentials';

/** `account` is null while signed out. `isExpired` tells that the server ended the last session. */
export function createSessionStore(services) {
  return createStore((set, get) => {
    function openSessionAccount({ userId, token }) {
      return openAccount(services, { userId, token, onUnauthorized: () => expireSession(token) });
    }

    async function endSession({ isExpired }) {
      get().account.close();
      set({ account: null, isExpired });
      await Promise.all([
        removeCredentials(services),
        services.notifications.cancelAll(),
        services.imageCache.clear(),
      ]);
    }

    /** Keeps the user's records and outbox on the phone until he signs in again. */
    async function expireSession(token) {
      if (get().account?.token === token) await endSession({ isExpired: true });
    }

    return {
      account: null,
      isExpired: false,

      async restoreSession() {
        if (get().account) return;
        const credentials = await loadCredentials(services);
        if (credentials) set({ account: await openSessionAccount(credentials) });
      },

      /** Takes the response of a sign-in route. */
      async signIn({ token, user }) {
        const credentials = { userId: user.id, token };
        await saveCredentials(services, credentials);
        const account = await openSessionAccount(credentials);
        // A failure is recorded in `syncError`, which InitialSyncScreen shows with a retry.
        await Promise.allSettled([account.synchronize()]);
        set({ account, isExpired: false });
      },

      /** Clears the user's data from the phone, pending mutations included. */
      async signOut() {
        const { api, userStorage } = get().account;
        await endSession({ isExpired: false });
        // The cursor goes first, so that an interrupted clearing leads to a full download.
        await userStorage.clear({ firstKey: SYNC_STATE_KEY });
        // Without a connection, the discarded token is left to expire.
        Promise.allSettled([revokeSession(api)]);
      },
    };
  });
}
