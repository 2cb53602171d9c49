import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { HabitLimitNote } from '../../components/habits/HabitLimitNote';
import { SuspendedHabitRow } from '../../components/habits/SuspendedHabitRow';
import { useAccountState } from '../../hooks/useAccount';
import { selectHabits } from '../../store/selectors';

export function ArchivedHabitsScreen({ navigation }) {
  const habits = useAccountState(selectHabits).filter(({ archived }) => archived);

  return (
    <Screen header={<ScreenHeader title="Archived habits" />}>
      {habits.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title="Nothing archived"
          message="When a habit has done its job, archive it. It rests here with its ticks and XP."
          action={{ label: 'Back to my habits', onPress: navigation.goBack }}
        />
      ) : (
        <>
          <Text variant="small" color="textMuted" align="center">
            Their ticks and XP still count.
          </Text>
          <ListCard>
            {habits.map((habit) => (
              <SuspendedHabitRow key={habit.id} habit={habit} />
            ))}
          </ListCard>
          <HabitLimitNote />
        </>
      )}
    </Screen>
  );
}
