import { getWeekStart } from '@daystone/domain/dates';
import { listHabitWeeks } from '@daystone/domain/weeklyReview';
import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { NextMilestone } from '../../components/milestones/NextMilestone';
import { HabitExtremes } from '../../components/weeklyReview/HabitExtremes';
import { HabitWeekGrid } from '../../components/weeklyReview/HabitWeekGrid';
import { RolesServed } from '../../components/weeklyReview/RolesServed';
import { WeekHeading } from '../../components/weeklyReview/WeekHeading';
import { WeekHero } from '../../components/weeklyReview/WeekHero';
import { useAccountState } from '../../hooks/useAccount';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { selectChapters } from '../../store/selectors';

export function WeeklyReviewScreen({ navigation }) {
  const history = useHabitHistory();
  const [firstChapter] = useAccountState(selectChapters);
  const currentWeekStart = getWeekStart(history.today);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const habitWeeks = listHabitWeeks({ ...history, weekStart });
  const weekHeading = (
    <WeekHeading
      weekStart={weekStart}
      firstWeekStart={getWeekStart(firstChapter.startDate)}
      lastWeekStart={currentWeekStart}
      onChange={setWeekStart}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Weekly review" />}>
      <WeekHero weekStart={weekStart} heading={weekHeading} />
      {habitWeeks.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title="No habits in this week"
          message="Each habit you keep appears here, day by day."
          action={{ label: 'Add a habit', onPress: () => navigation.navigate('HabitEditor') }}
        />
      ) : (
        <>
          <SectionHeader title="Habits by day" />
          <HabitWeekGrid habitWeeks={habitWeeks} />
          <HabitExtremes habitWeeks={habitWeeks} />
          <SectionHeader title="Roles served" />
          <RolesServed weekStart={weekStart} />
        </>
      )}
      <NextMilestone />
      <ListCard>
        <ListRow
          icon="analytics-outline"
          title="Insights"
          subtitle="Trends across weeks and chapters"
          onPress={() => navigation.navigate('Insights')}
        />
      </ListCard>
    </Screen>
  );
}
