import { MAX_SESSION_MINUTES } from '@daystone/domain/deepWork';
import { getReachTime, isTimerPaused } from '@daystone/domain/deepWorkTimer';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useForegroundCount } from '../../hooks/useForegroundCount';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { navigationRef } from '../../navigation/navigationRef';
import { reconcileTimer, selectTimer } from '../../store/deepWorkTimer';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { listTimerNotifications } from './timerNotifications';

const KEEP_AWAKE_TAG = 'deepWork';

// A timeout can fire a few milliseconds before the wall clock reaches its deadline.
const TIMEOUT_MARGIN_MS = 500;

function useKeepAwakeWhile(isRunning) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isRunning) return undefined;
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [isRunning, keepAwake]);
}

function useTimerNotifications(timer) {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission === null) return;
    notifications.replaceScheduled('deepWork', listTimerNotifications(timer, Date.now()));
  }, [timer, permission, notifications]);
}

function useTimerReconciliation(timer) {
  const account = useAccount();
  const { snackbar } = useServices();
  const isHistoryLoaded = useAccountState(selectIsHistoryLoaded);
  const isLocked = useSession((session) => session.isLocked);
  const foregroundCount = useForegroundCount();

  const runReconciliation = useEffectEvent(async () => {
    const session = await reconcileTimer(account);
    if (!session) return;
    const onPress = () => navigationRef.navigate('SessionEditor', { sessionId: session.id });
    snackbar.show({
      text: 'Your deep work timer stopped at four hours.',
      action: { label: 'Shorten', onPress },
    });
  });

  // Timeouts do not run in the background, so this also runs on each return to the foreground.
  useEffect(() => {
    // On iOS the snackbar, and the editor that it opens, would show above the app lock.
    if (!timer || !isHistoryLoaded || isLocked) return undefined;
    runReconciliation();
    if (isTimerPaused(timer)) return undefined;

    const remainingMs = getReachTime(timer, MAX_SESSION_MINUTES) - Date.now();
    if (remainingMs <= 0) return undefined;
    const timeout = setTimeout(() => runReconciliation(), remainingMs + TIMEOUT_MARGIN_MS);
    return () => clearTimeout(timeout);
  }, [timer, isHistoryLoaded, isLocked, foregroundCount]);
}

/** Applies the deep-work timer's side effects on whichever screen is open. */
export function TimerScheduler() {
  const timer = useAccountState(selectTimer);
  useKeepAwakeWhile(Boolean(timer) && !isTimerPaused(timer));
  useTimerNotifications(timer);
  useTimerReconciliation(timer);
  return null;
}
