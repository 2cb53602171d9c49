import { getChapterRange } from '@daystone/domain/chapters';
import { summarizeRoles } from '@daystone/domain/roles';
import { selectActiveChapter, selectChecksByHabit, selectHabits } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useToday } from './useToday';

/** Returns summarizeRoles for `roles` over the active chapter. */
export function useRoleSummaries(roles) {
  const today = useToday();
  const chapter = useAccountState(selectActiveChapter);
  const habits = useAccountState(selectHabits);
  const checksByHabit = useAccountState(selectChecksByHabit);
  return summarizeRoles({
    roles,
    habits,
    checksByHabit,
    ...getChapterRange(chapter, today),
    today,
  });
}
