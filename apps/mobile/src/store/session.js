import { createStore } from 'zustand';
import { deleteAccount } from '../api/me';
import { revokeSession } from '../api/session';
import { SYNC_STATE_KEY } from '../sync/syncPass';
import { openAccount } from './account';
import { selectIsAppLockEnabled } from './appLock';
import { loadCredentials, removeCredentials, saveCredentials } from './credentials';
import { updateOnboardingDraft } from './onboarding';

async function clearAccountData({ photoPicker, sharing }, { userStorage }) {
  // The cursor goes first, so that an interrupted clearing leads to a full download.
  await userStorage.clear({ firstKey: SYNC_STATE_KEY });
  await Promise.all([photoPicker.clearPhotos(), sharing.clearFiles()]);
}

/**
 * - `account`: null while signed out
 * - `isLocked`: the app lock covers the account
 * - `isExpired`: the server ended the last session
 * - `deletion`: the server's response if the last session ended by deleting its account, or null
 */
export function createSessionStore(services) {
  return createStore((set, get) => {
    function openSessionAccount({ userId, token }) {
      return openAccount(services, { userId, token, onUnauthorized: () => expireSession(token) });
    }

    async function endSession(account, { isExpired = false, deletion = null } = {}) {
      // An expired account stays writable, so that an open editor can save as it unmounts.
      if (isExpired) account.stopSync();
      else account.close();
      set({ account: null, isLocked: false, isExpired, deletion });
      await Promise.all([
        removeCredentials(services),
        services.notifications.cancelAll(),
        services.imageCache.clear(),
      ]);
    }

    /** Keeps the user's records and outbox on the phone until he signs in again. */
    async function expireSession(token) {
      const { account } = get();
      if (account?.token === token) await endSession(account, { isExpired: true });
    }

    return {
      account: null,
      isLocked: false,
      isExpired: false,
      deletion: null,

      setIsLocked: (isLocked) => set({ isLocked }),

      async restoreSession() {
        if (get().account) return;
        const credentials = await loadCredentials(services);
        if (!credentials) return;
        const account = await openSessionAccount(credentials);
        set({ account, isLocked: selectIsAppLockEnabled(account.store.getState()) });
      },

      /** Takes the response of a sign-in route. `givenName` prefills a new user's onboarding. */
      async signIn({ token, user }, { givenName } = {}) {
        const credentials = { userId: user.id, token };
        await saveCredentials(services, credentials);
        const account = await openSessionAccount(credentials);
        if (givenName && user.displayName === null) {
          await updateOnboardingDraft(account, { displayName: givenName });
        }
        // A failure is recorded in `syncError`, which InitialSyncScreen shows with a retry.
        await Promise.allSettled([account.synchronize()]);
        set({ account, isExpired: false, deletion: null });
      },

      /** Clears `account` from the phone, pending mutations included, even if its session expired. */
      async signOut(account) {
        // Without a connection, the discarded token is left to expire.
        Promise.allSettled([revokeSession(account.api)]);
        await Promise.all([endSession(account), clearAccountData(services, account)]);
      },

      /** Deletes the account on the server and then on the phone. A failed request changes nothing. */
      async deleteAccount({ shouldDeletePosts }) {
        const { account } = get();
        const deletion = await deleteAccount(account.api, { shouldDeletePosts });
        await Promise.all([endSession(account, { deletion }), clearAccountData(services, account)]);
      },
    };
  });
}
