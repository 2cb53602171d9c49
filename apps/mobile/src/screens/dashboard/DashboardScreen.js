import { ListCard } from '../../components/common/ListCard';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Row } from '../../components/common/Stack';
import { RankRow } from '../../components/community/RankRow';
import { ChapterHero } from '../../components/dashboard/ChapterHero';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { ExploreRow } from '../../components/dashboard/ExploreRow';
import { SuggestionCard } from '../../components/dashboard/SuggestionCard';
import { TodayHabits } from '../../components/dashboard/TodayHabits';
import { WeekRow } from '../../components/dashboard/WeekRow';
import { WhyCard } from '../../components/dashboard/WhyCard';
import { DeepWorkCard } from '../../components/deepWork/DeepWorkCard';
import { JournalCard } from '../../components/journal/JournalCard';
import { NextMeetupRow } from '../../components/meetups/NextMeetupRow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';

export function DashboardScreen() {
  return (
    <Screen onRefresh={useSyncRefresh()}>
      <DashboardHeader />
      <OfflineBanner />
      <ChapterHero />
      <TodayHabits />
      <SuggestionCard />
      <Row gap="md" align="stretch">
        <DeepWorkCard />
        <JournalCard />
      </Row>
      <WhyCard />
      <SectionHeader title="This week" />
      <ListCard>
        <WeekRow />
        <RankRow />
        <NextMeetupRow />
      </ListCard>
      <SectionHeader title="Explore" />
      <ExploreRow />
    </Screen>
  );
}
