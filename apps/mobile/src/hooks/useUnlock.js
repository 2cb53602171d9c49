import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { setAppLockEnabled } from '../store/appLock';
import { useAccount } from './useAccount';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

/** Prompts for authentication once each time the app opens. Returns a function that prompts again. */
export function useUnlock() {
  const account = useAccount();
  const { biometrics, snackbar } = useServices();
  const setIsLocked = useSession((session) => session.setIsLocked);
  const isPromptDueRef = useRef(true);

  const { submit, isSubmitting } = useSubmit(async () => {
    if (await biometrics.isAvailable()) {
      if (await biometrics.authenticate('Unlock Daystone')) setIsLocked(false);
      return;
    }
    // Without a passcode no check can succeed, and removing the passcode required knowing it.
    setIsLocked(false);
    snackbar.show({ text: 'App lock is off, because this phone no longer has a passcode.' });
    await setAppLockEnabled(account, false);
  });

  // The prompt itself changes the app state, so those changes must not trigger another prompt.
  function handleAppState(appState) {
    if (appState === 'background' && !isSubmitting) isPromptDueRef.current = true;
    if (appState === 'active' && isPromptDueRef.current) {
      isPromptDueRef.current = false;
      submit();
    }
  }

  const handleInitialAppState = useEffectEvent(() => handleAppState(AppState.currentState));
  useEffect(() => handleInitialAppState(), []);
  useAppStateChange(handleAppState);

  return submit;
}
