import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashScreen } from './components/app/CrashScreen';
import { LaunchGate } from './components/app/LaunchGate';
import { ThemeProvider } from './components/app/ThemeProvider';
import { TodayProvider } from './components/app/TodayProvider';
import { PreferencesContext } from './hooks/usePreferences';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import { createPreferencesStore } from './store/preferences';
import { createSessionStore } from './store/session';

/** The entry point supplies `services` and the safe-area insets. */
export function App({ services }) {
  const [preferencesStore] = useState(() => createPreferencesStore(services));
  const [sessionStore] = useState(() => createSessionStore(services));

  useEffect(() => onlineManager.setEventListener(services.connectivity.subscribe), [services]);

  return (
    <ServicesContext value={services}>
      <PreferencesContext value={preferencesStore}>
        <SessionContext value={sessionStore}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <LaunchGate>
                    <TodayProvider>
                      <RootNavigator />
                    </TodayProvider>
                  </LaunchGate>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </PreferencesContext>
    </ServicesContext>
  );
}
