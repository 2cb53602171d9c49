import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const PreferencesContext = createContext(null);

export function usePreferences(selector) {
  return useStore(useContext(PreferencesContext), selector);
}
