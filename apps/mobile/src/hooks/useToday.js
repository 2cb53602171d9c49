import { createContext, useContext } from 'react';

export const TodayContext = createContext(null);

/** Returns the phone's local date and re-renders when it changes. */
export function useToday() {
  return useContext(TodayContext);
}
