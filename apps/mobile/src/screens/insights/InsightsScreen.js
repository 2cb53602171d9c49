import { RECENT_WEEK_COUNT } from '@daystone/domain/insightRanges';
import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { ChapterComparisonCard } from '../../components/insights/ChapterComparisonCard';
import { CompletionTrendCard } from '../../components/insights/CompletionTrendCard';
import { FocusAreaEffortCard, RoleEffortCard } from '../../components/insights/EffortCards';
import { InsightsLock } from '../../components/insights/InsightsLock';
import { InsightTotals } from '../../components/insights/InsightTotals';
import { JournalConsistencyCard } from '../../components/insights/JournalConsistencyCard';
import { WeekdayPatternCard } from '../../components/insights/WeekdayPatternCard';
import { XpGrowthCard } from '../../components/insights/XpGrowthCard';
import { useAccountState } from '../../hooks/useAccount';
import { useInsights } from '../../hooks/useInsights';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { radii } from '../../styles/layout';

const RANGE_OPTIONS = [
  { value: 'weeks', label: `${RECENT_WEEK_COUNT} weeks` },
  { value: 'chapter', label: 'Chapter' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
];

function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={72} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton height={340} radius={radii.hero} />
    </SkeletonGroup>
  );
}

function InsightCards({ rangeName }) {
  const insights = useInsights(rangeName);
  const { unit } = insights;
  return (
    <>
      <InsightTotals totals={insights.totals} range={insights.range} />
      <CompletionTrendCard trend={insights.completionTrend} unit={unit} />
      <WeekdayPatternCard pattern={insights.weekdayPattern} />
      <XpGrowthCard growth={insights.xpGrowth} unit={unit} />
      <RoleEffortCard effort={insights.roleEffort} />
      <FocusAreaEffortCard effort={insights.focusAreaEffort} />
      <JournalConsistencyCard consistency={insights.journalConsistency} unit={unit} />
      <ChapterComparisonCard />
    </>
  );
}

export function InsightsScreen() {
  const isPremium = useIsPremium();
  const isHistoryLoaded = useAccountState(selectIsHistoryLoaded);
  const [rangeName, setRangeName] = useState('weeks');
  if (!isPremium) return <InsightsLock />;

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Insights" />
          <SegmentedControl options={RANGE_OPTIONS} value={rangeName} onChange={setRangeName} />
        </>
      }
    >
      {isHistoryLoaded ? <InsightCards rangeName={rangeName} /> : <InsightsSkeleton />}
    </Screen>
  );
}
