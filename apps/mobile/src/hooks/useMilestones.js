import { listMilestones } from '@daystone/domain/milestones';
import { selectChapters, selectXpTotal } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useHabitHistory } from './useHabitHistory';

export function useMilestones() {
  const history = useHabitHistory();
  const chapters = useAccountState(selectChapters);
  const xpTotal = useAccountState(selectXpTotal);
  return listMilestones({ ...history, chapters, xpTotal });
}
