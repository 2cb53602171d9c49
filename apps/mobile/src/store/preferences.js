import { createStore } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

const STORAGE_KEY = 'preferences';

/** Settings of the phone rather than of a user. `appearance` is 'system', 'light' or 'dark'. */
export function createPreferencesStore({ storage, snackbar }) {
  return createStore((set) => ({
    appearance: 'system',

    async loadPreferences() {
      set({ ...JSON.parse(await storage.getItem(STORAGE_KEY)) });
    },

    async setAppearance(appearance) {
      set({ appearance });
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify({ appearance }));
      } catch {
        snackbar.show({ text: getErrorMessage({ code: 'STORAGE_FAILED' }) });
      }
    },
  }));
}
