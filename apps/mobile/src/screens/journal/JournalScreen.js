import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { EntryList } from '../../components/journal/EntryList';
import { JournalCalendar } from '../../components/journal/JournalCalendar';
import { JournalHeader } from '../../components/journal/JournalHeader';
import { TodayPromptCard } from '../../components/journal/TodayPromptCard';
import { UnresolvedTexts } from '../../components/journal/UnresolvedTexts';
import { useAccountState } from '../../hooks/useAccount';
import { useFocusedAccountState } from '../../hooks/useFocusedAccountState';
import { selectEntries } from '../../store/journal';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { radii } from '../../styles/layout';

export function JournalScreen() {
  const entries = useFocusedAccountState(selectEntries);

  if (!useAccountState(selectIsHistoryLoaded)) {
    return (
      <Screen>
        <TabHeader title="Journal" subtitle="Opening your entries" />
        <SkeletonGroup>
          <Skeleton height={330} radius={radii.card} />
          <Skeleton height={160} radius={radii.card} />
        </SkeletonGroup>
      </Screen>
    );
  }

  const header = (
    <>
      <JournalHeader entries={entries} />
      <OfflineBanner />
      <UnresolvedTexts />
      <JournalCalendar />
      <TodayPromptCard />
    </>
  );
  return (
    <Screen isScrollable={false}>
      <EntryList entries={entries} header={header} />
    </Screen>
  );
}
