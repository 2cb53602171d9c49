import { getChapterRange } from '@daystone/domain/chapters';
import { summarizeRoles } from '@daystone/domain/roles';
import { selectActiveChapter } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useHabitHistory } from './useHabitHistory';

/** Returns summarizeRoles for `roles` over the active chapter. */
export function useRoleSummaries(roles) {
  const history = useHabitHistory();
  const chapter = useAccountState(selectActiveChapter);
  return summarizeRoles({ roles, ...history, ...getChapterRange(chapter, history.today) });
}
