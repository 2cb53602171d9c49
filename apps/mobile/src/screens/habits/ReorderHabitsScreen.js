import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SortableList } from '../../components/common/SortableList';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { formatSchedule, getHabitIcon } from '../../components/habits/habitDisplay';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { reorderHabits } from '../../store/habits';
import { selectActiveHabits } from '../../store/selectors';

function renderHabit(habit) {
  const subtitle = habit.paused ? 'Paused' : formatSchedule(habit.days);
  return <ListRow icon={getHabitIcon(habit)} title={habit.name} subtitle={subtitle} />;
}

export function ReorderHabitsScreen({ navigation }) {
  const account = useAccount();
  const habits = useAccountState(selectActiveHabits);
  const doneButton = <TextButton label="Done" onPress={navigation.goBack} />;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Reorder habits" action={doneButton} />}
    >
      <SortableList
        items={habits}
        getLabel={({ name }) => name}
        renderItem={renderHabit}
        onReorder={(orderedHabits) => reorderHabits(account, orderedHabits)}
        header={
          <Text variant="small" color="textMuted" align="center">
            Drag them into the order of your day.
          </Text>
        }
      />
    </Screen>
  );
}
