import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { createHabit } from '../../store/habits';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { formatSchedule, getHabitIcon } from './habitDisplay';
import { STARTER_HABITS } from './starterHabits';

const SUGGESTED_HABITS = STARTER_HABITS.slice(0, 3);

export function HabitsEmptyState({ hasArchivedHabits, onCreate }) {
  const account = useAccount();
  const today = useToday();

  return (
    <>
      <EmptyState
        title={hasArchivedHabits ? 'Start a new habit' : 'Add your first habit'}
        message="Start with one you could keep on your worst day."
      />
      <ListCard>
        {SUGGESTED_HABITS.map((habit) => (
          <ListRow
            key={habit.name}
            icon={getHabitIcon(habit)}
            title={habit.name}
            subtitle={formatSchedule(habit.days)}
            label={`Add ${habit.name}, ${formatSchedule(habit.days)}`}
            trailing={<Icon name="add-circle-outline" color="accentText" size={26} />}
            onPress={() => createHabit(account, habit, today)}
          />
        ))}
      </ListCard>
      <Button label="Create my own" onPress={onCreate} />
    </>
  );
}
