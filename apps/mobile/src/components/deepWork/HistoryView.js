import { useAccountState } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSessionDays } from '../../store/deepWorkSessions';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenList } from '../common/ScreenList';
import { SkeletonList } from '../common/Skeleton';
import { PeriodCard } from './PeriodCard';
import { SessionDay } from './SessionDay';

export function HistoryView({ header, onOpenTimer }) {
  const days = useAccountState(selectSessionDays);
  const isHistoryLoaded = useAccountState(selectIsHistoryLoaded);
  const refresh = useSyncRefresh();

  if (!isHistoryLoaded) {
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );
  }
  if (days.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="bar-chart-outline"
          title="Your hours will add up here"
          message="Time one focused session and see where your effort goes."
          action={{ label: 'Start a session', onPress: onOpenTimer }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <SessionDay {...item} />}
        ListHeaderComponent={PeriodCard}
        onRefresh={refresh}
      />
    </Screen>
  );
}
