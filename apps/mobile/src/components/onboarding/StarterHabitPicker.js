import { xorBy } from 'es-toolkit';
import { useServices } from '../../hooks/useServices';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { CheckMark } from '../habits/CheckMark';
import { formatSchedule, getHabitIcon } from '../habits/habitDisplay';
import { STARTER_HABITS } from '../habits/starterHabits';

export function StarterHabitPicker({ selectedHabits, isDisabled, onChange }) {
  const { haptics } = useServices();

  function toggleHabit(habit) {
    haptics.playSelection();
    onChange(xorBy(selectedHabits, [habit], ({ name }) => name));
  }

  return (
    <ListCard>
      {STARTER_HABITS.map((habit) => {
        const isSelected = selectedHabits.some(({ name }) => name === habit.name);
        return (
          <ListRow
            key={habit.name}
            role="checkbox"
            aria-checked={isSelected}
            icon={getHabitIcon(habit)}
            title={habit.name}
            subtitle={formatSchedule(habit.days)}
            trailing={<CheckMark isChecked={isSelected} />}
            isDisabled={isDisabled}
            onPress={() => toggleHabit(habit)}
          />
        );
      })}
    </ListCard>
  );
}
