import { useLayoutEffect, useState } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { HistoryView } from '../../components/deepWork/HistoryView';
import { TimerView } from '../../components/deepWork/TimerView';
import { useAccount } from '../../hooks/useAccount';
import { createStarterAreasIfNone } from '../../store/focusAreas';

const VIEWS = [
  { value: 'timer', label: 'Timer' },
  { value: 'history', label: 'History' },
];

const ACTIONS_BY_VIEW = {
  timer: { label: 'Focus areas', icon: 'options-outline', screen: 'FocusAreas' },
  history: { label: 'Add a session', icon: 'add', screen: 'SessionEditor' },
};

export function DeepWorkScreen({ navigation }) {
  const account = useAccount();
  const [view, setView] = useState('timer');

  // A layout effect, so that the first frame already has the starter areas.
  useLayoutEffect(() => void createStarterAreasIfNone(account), [account]);

  const { label, icon, screen } = ACTIONS_BY_VIEW[view];
  const action = (
    <IconButton
      label={label}
      icon={icon}
      color="accentText"
      onPress={() => navigation.navigate(screen)}
    />
  );
  const header = (
    <>
      <ScreenHeader title="Deep Work" action={action} />
      <SegmentedControl options={VIEWS} value={view} onChange={setView} />
    </>
  );

  if (view === 'timer') return <TimerView header={header} />;
  return <HistoryView header={header} onOpenTimer={() => setView('timer')} />;
}
