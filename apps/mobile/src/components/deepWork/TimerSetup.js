import { PRESET_MINUTES } from '@daystone/domain/deepWork';
import { useState } from 'react';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useDefaultFocusAreaId } from '../../hooks/useFocusArea';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { startTimer } from '../../store/deepWorkTimer';
import { selectActiveFocusAreas } from '../../store/selectors';
import { Button } from '../common/Button';
import { FocusAreaStrip } from './FocusAreaStrip';
import { NoFocusAreas } from './NoFocusAreas';
import { TargetPicker } from './TargetPicker';
import { IdleRing } from './TimerRing';

export function TimerSetup() {
  const account = useAccount();
  const { haptics } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const focusAreas = useAccountState(selectActiveFocusAreas);
  const defaultId = useDefaultFocusAreaId();
  const [selectedId, setSelectedId] = useState(null);
  const [targetMinutes, setTargetMinutes] = useLocalValue(
    'deepWork/targetMinutes',
    PRESET_MINUTES[0],
  );
  const focusAreaId = focusAreas.some(({ id }) => id === selectedId) ? selectedId : defaultId;

  function startSession() {
    haptics.playImpact();
    startTimer(account, { focusAreaId, targetMinutes });
    if (permission === 'undetermined') requestPermission();
  }

  if (!focusAreaId) return <NoFocusAreas />;
  return (
    <>
      <FocusAreaStrip selectedId={focusAreaId} onSelect={setSelectedId} />
      <IdleRing targetMinutes={targetMinutes} />
      <TargetPicker targetMinutes={targetMinutes} onChange={setTargetMinutes} />
      <Button label="Start" icon="play" onPress={startSession} />
    </>
  );
}
