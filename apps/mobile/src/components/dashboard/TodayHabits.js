import { isScheduledOn } from '@daystone/domain/schedule';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectActiveHabits } from '../../store/selectors';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { TodayHabitRow } from './TodayHabitRow';

export function TodayHabits() {
  const today = useToday();
  const habits = useAccountState(selectActiveHabits).filter((habit) => isScheduledOn(habit, today));

  return (
    <>
      <SectionHeader title="Today’s habits" />
      <ListCard>
        {habits.map((habit) => (
          <TodayHabitRow key={habit.id} habit={habit} />
        ))}
      </ListCard>
    </>
  );
}
