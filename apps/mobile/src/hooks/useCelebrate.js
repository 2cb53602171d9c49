import { createContext, useContext } from 'react';

export const CelebrationContext = createContext(null);

/** Returns `celebrate({ icon, title, message })`, which shows a banner that blocks no touch. */
export function useCelebrate() {
  return useContext(CelebrationContext);
}
