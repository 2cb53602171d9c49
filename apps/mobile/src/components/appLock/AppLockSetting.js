import { useState } from 'react';
import { Platform } from 'react-native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { selectIsAppLockEnabled, setAppLockEnabled } from '../../store/appLock';
import { FieldError } from '../common/FieldError';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../common/SwitchRow';

const DESCRIPTION =
  Platform.OS === 'android'
    ? 'Ask for your fingerprint, face or PIN. Also blocks screenshots.'
    : 'Ask for Face ID, Touch ID or your passcode.';

export function AppLockSetting() {
  const account = useAccount();
  const { biometrics } = useServices();
  const isEnabled = useAccountState(selectIsAppLockEnabled);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  // Passing the check once shows that the user will be able to unlock the app.
  const { submit: enableLock } = useSubmit(async () => {
    const isAvailable = await biometrics.isAvailable();
    setIsPasscodeMissing(!isAvailable);
    if (isAvailable && (await biometrics.authenticate('Turn on app lock'))) {
      await setAppLockEnabled(account, true);
    }
  });

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="finger-print-outline"
          title="App lock"
          subtitle={DESCRIPTION}
          value={isEnabled}
          onChange={isEnabled ? () => setAppLockEnabled(account, false) : enableLock}
        />
      </ListCard>
      <FieldError message={isPasscodeMissing && 'Set a passcode in your phone’s settings first.'} />
    </>
  );
}
