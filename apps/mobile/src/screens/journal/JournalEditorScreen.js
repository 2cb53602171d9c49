import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { EntryEditor } from '../../components/journal/EntryEditor';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalDay } from '../../hooks/useJournalDay';
import { useToday } from '../../hooks/useToday';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { sizes } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';

function formatTitle(date, today) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'full' : 'shortWithYear');
}

export function JournalEditorScreen({ navigation, route }) {
  const { date } = route.params;
  const today = useToday();
  const journalDay = useJournalDay(date);
  // Today's entry is in memory from launch. An older one must not open blank before it has loaded.
  const isLoaded = useAccountState(selectIsHistoryLoaded) || date === today;
  const [reloadCount, setReloadCount] = useState(0);

  const header = (
    <ScreenHeader
      title={formatTitle(date, today)}
      action={<TextButton label="Done" onPress={navigation.goBack} />}
    />
  );

  if (!journalDay) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="book-outline"
          title="Not open yet"
          message="Your journal begins on the first day of Chapter 1."
        />
      </Screen>
    );
  }
  if (!isLoaded) {
    return (
      <Screen header={header}>
        <SkeletonGroup>
          <Skeleton height={sizes.touchTarget} />
          <Skeleton width="40%" />
          <Skeleton height={56} />
          <Skeleton height={160} />
        </SkeletonGroup>
      </Screen>
    );
  }
  return (
    <EntryEditor
      key={`${date}/${reloadCount}`}
      date={date}
      journalDay={journalDay}
      header={header}
      onReload={() => setReloadCount(reloadCount + 1)}
    />
  );
}
