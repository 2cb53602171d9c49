import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { ChapterHero } from '../../components/dashboard/ChapterHero';
import { TodayHabits } from '../../components/dashboard/TodayHabits';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/formatDates';

export function DashboardScreen() {
  return (
    <Screen onRefresh={useSyncRefresh()}>
      <TabHeader subtitle={formatDate(useToday(), 'full')} title="Dashboard" />
      <OfflineBanner />
      <ChapterHero />
      <TodayHabits />
    </Screen>
  );
}
