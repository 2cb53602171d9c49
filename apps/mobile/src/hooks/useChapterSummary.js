import { countJournalEntries, sumDeepWorkMinutes } from '@daystone/domain/activity';
import { getChapterRange } from '@daystone/domain/chapters';
import { summarizeRange } from '@daystone/domain/completion';
import { selectRecords } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useHabitHistory } from './useHabitHistory';

/** `entryCount` and `deepWorkMinutes` are incomplete until selectIsHistoryLoaded is true. */
export function useChapterSummary(chapter) {
  const { habits, checksByHabit, today } = useHabitHistory();
  const entries = useAccountState((state) => selectRecords(state, 'journalEntry'));
  const sessions = useAccountState((state) => selectRecords(state, 'deepWorkSession'));

  const range = getChapterRange(chapter, today);
  const { completionRate, xp, checkCount } = summarizeRange({
    habits,
    checksByHabit,
    ...range,
    today,
  });
  return {
    completionRate,
    xp,
    checkCount,
    entryCount: countJournalEntries(entries, range),
    deepWorkMinutes: sumDeepWorkMinutes(sessions, range),
  };
}
