import { useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

/** Returns the number of times that the app has come to the foreground since the caller mounted. */
export function useForegroundCount() {
  const [foregroundCount, setForegroundCount] = useState(0);

  useAppStateChange((appState) => {
    if (appState === 'active') setForegroundCount((count) => count + 1);
  });

  return foregroundCount;
}
