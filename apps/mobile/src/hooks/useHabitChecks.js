import { getHabitChecks } from '@daystone/domain/completion';
import { calculateStreak } from '@daystone/domain/streaks';
import { useAccountState } from './useAccount';
import { useToday } from './useToday';

/** Returns one habit's Map from date to `xpAwarded`. Checks of other habits cause no re-render. */
export function useHabitChecks(habitId) {
  return useAccountState((state) => getHabitChecks(state.checksByHabit, habitId));
}

export function useStreak(habit) {
  const checkedDates = useHabitChecks(habit.id);
  const today = useToday();
  return calculateStreak({ habit, checkedDates, today });
}
