import { useNavigation } from '@react-navigation/native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { updateItem } from '../../store/identity';
import { selectActiveHabits } from '../../store/selectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { formatSchedule, getHabitIcon } from '../habits/habitDisplay';
import { ChoiceRow } from './ChoiceRow';
import { openPatternHabitEditor } from './openPatternHabitEditor';

/** Chooses or creates the habit that practises the building `pattern`. */
export function PatternHabitPicker({ pattern }) {
  const navigation = useNavigation();
  const account = useAccount();
  const habits = useAccountState(selectActiveHabits);

  function toggleLink(habitId) {
    const fields = { habitId: habitId === pattern.habitId ? null : habitId };
    updateItem(account, { section: 'building', itemId: pattern.id, fields });
  }

  return (
    <>
      <SectionHeader title="The habit that builds it" />
      <ListCard>
        <ListRow
          icon="add"
          title="Make it a new habit"
          onPress={() => openPatternHabitEditor(navigation, pattern)}
        />
        {habits.map((habit) => (
          <ChoiceRow
            key={habit.id}
            icon={getHabitIcon(habit)}
            title={habit.name}
            subtitle={formatSchedule(habit.days)}
            isChecked={habit.id === pattern.habitId}
            onPress={() => toggleLink(habit.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
