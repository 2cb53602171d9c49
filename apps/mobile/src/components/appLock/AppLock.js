import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useUnlock } from '../../hooks/useUnlock';
import { selectIsAppLockEnabled } from '../../store/appLock';
import { ColorSchemeContext } from '../../styles/theme';
import { BrandScreen } from '../auth/BrandScreen';
import { Button } from '../common/Button';
import { WindowCover } from './WindowCover';

function LockScreen() {
  const unlock = useUnlock();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <WindowCover>
        <BrandScreen title="Locked" message="Your story is for your eyes only.">
          <Button label="Unlock" icon="lock-open-outline" onPress={unlock} />
        </BrandScreen>
      </WindowCover>
    </ColorSchemeContext>
  );
}

/** While enabled, hides the app in the app switcher and locks it when it goes to the background. */
export function AppLock() {
  const { screenPrivacy } = useServices();
  const isEnabled = useAccountState(selectIsAppLockEnabled);
  const isLocked = useSession((session) => session.isLocked);
  const setIsLocked = useSession((session) => session.setIsLocked);

  useEffect(() => {
    if (!isEnabled) return undefined;
    screenPrivacy.enable();
    return () => void screenPrivacy.disable();
  }, [isEnabled, screenPrivacy]);

  useAppStateChange((appState) => {
    if (!isEnabled || appState !== 'background') return;
    Keyboard.dismiss();
    setIsLocked(true);
  });

  return isLocked ? <LockScreen /> : null;
}
