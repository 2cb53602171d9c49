import { getInsightRange } from '@daystone/domain/insightRanges';
import { calculateInsights } from '@daystone/domain/insights';
import { useShallow } from 'zustand/react/shallow';
import { selectIdentity } from '../store/identity';
import {
  selectChapters,
  selectChecksByHabit,
  selectHabits,
  selectRecords,
  selectXpTotal,
} from '../store/selectors';
import { useAccountState } from './useAccount';
import { useToday } from './useToday';

function selectInsightRecords(state) {
  return {
    chapters: selectChapters(state),
    habits: selectHabits(state),
    checksByHabit: selectChecksByHabit(state),
    roles: selectIdentity(state).roles,
    entries: selectRecords(state, 'journalEntry'),
    sessions: selectRecords(state, 'deepWorkSession'),
    xpTotal: selectXpTotal(state),
  };
}

/** Returns `range` and the result of calculateInsights. It needs the history to be loaded. */
export function useInsights(rangeName) {
  const today = useToday();
  const records = useAccountState(useShallow(selectInsightRecords));
  const range = getInsightRange(rangeName, { ...records, today });
  return { range, ...calculateInsights(records, range) };
}
