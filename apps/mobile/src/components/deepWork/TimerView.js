import { useAccountState } from '../../hooks/useAccount';
import { selectTimer } from '../../store/deepWorkTimer';
import { DarkTheme } from '../common/DarkTheme';
import { Screen } from '../common/Screen';
import { ReminderPermissionNotice } from '../habits/ReminderPermissionNotice';
import { ActiveTimer } from './ActiveTimer';
import { CappedSessionNotice } from './CappedSessionNotice';
import { DeepWorkTotals } from './DeepWorkTotals';
import { TimerSetup } from './TimerSetup';

export function TimerView({ header }) {
  const timer = useAccountState(selectTimer);

  if (timer) {
    return (
      <DarkTheme>
        <Screen header={header}>
          <ActiveTimer timer={timer} />
          <DeepWorkTotals />
          <ReminderPermissionNotice />
        </Screen>
      </DarkTheme>
    );
  }
  return (
    <Screen header={header}>
      <CappedSessionNotice />
      <TimerSetup />
      <DeepWorkTotals />
    </Screen>
  );
}
