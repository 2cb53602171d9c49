import { selectChecksByHabit, selectHabits } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useToday } from './useToday';

/** Returns the `{ habits, checksByHabit, today }` that the domain's summaries take. */
export function useHabitHistory() {
  return {
    habits: useAccountState(selectHabits),
    checksByHabit: useAccountState(selectChecksByHabit),
    today: useToday(),
  };
}
