import { SECOND_MS } from '@daystone/domain/deepWork';
import { getElapsedMs } from '@daystone/domain/deepWorkTimer';
import { useSyncExternalStore } from 'react';

// Polling once a second would drift against the timer and skip a digit now and then.
const POLL_INTERVAL_MS = 200;

function subscribeToClock(listener) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Re-renders the caller each time `timer` counts a second, so call it in a leaf component. */
export function useElapsedSeconds(timer) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getElapsedMs(timer, Date.now()) / SECOND_MS),
  );
}
