import { summarizeDay } from '@daystone/domain/completion';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectActiveHabits, selectChecksByHabit, selectHabits } from '../../store/selectors';
import { formatDate } from '../../utils/formatDates';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';
import { HabitsMenu } from './HabitsMenu';

function formatProgress({ keptCount, dueCount }, today) {
  if (dueCount === 0) return formatDate(today, 'full');
  return keptCount === dueCount ? 'All done today' : `${keptCount} of ${dueCount} done today`;
}

export function HabitsHeader() {
  const navigation = useNavigation();
  const today = useToday();
  const habits = useAccountState(selectActiveHabits);
  const checksByHabit = useAccountState(selectChecksByHabit);
  const hasAnyHabit = useAccountState(selectHabits).length > 0;
  const subtitle = formatProgress(summarizeDay({ habits, checksByHabit, date: today }), today);

  return (
    <TabHeader title="Habits" subtitle={subtitle}>
      {hasAnyHabit && (
        <>
          <IconButton
            label="Insights"
            icon="stats-chart-outline"
            variant="surface"
            onPress={() => navigation.navigate('Insights')}
          />
          <HabitsMenu />
        </>
      )}
    </TabHeader>
  );
}
