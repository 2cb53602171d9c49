import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession } from '../../hooks/useSession';
import { fontAssets } from '../../styles/typography';

preventAutoHideAsync();

/** Keeps the splash screen up until fonts and the phone's stored data are loaded. */
export function LaunchGate({ children }) {
  const [isReady, setIsReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  const loadPreferences = usePreferences((preferences) => preferences.loadPreferences);
  const restoreSession = useSession((session) => session.restoreSession);

  useEffect(() => {
    Promise.all([
      loadFonts({ ...fontAssets, ...Ionicons.font }),
      loadPreferences(),
      restoreSession(),
    ])
      .then(() => setIsReady(true), showBoundary)
      .finally(hideSplashScreen);
  }, [loadPreferences, restoreSession, showBoundary]);

  return isReady ? children : null;
}
