import { getJournalDay } from '@daystone/domain/journal';
import { selectPrompts } from '../store/journal';
import { selectChapters } from '../store/selectors';
import { useAccountState } from './useAccount';

/**
 * Returns `{ chapter, dayNumber, promptIndex, prompt }` for `date`, or null before Chapter 1.
 * `prompt` is undefined until the prompts have been downloaded.
 */
export function useJournalDay(date) {
  const prompts = useAccountState(selectPrompts);
  const journalDay = getJournalDay(useAccountState(selectChapters), date);
  return journalDay && { ...journalDay, prompt: prompts[journalDay.promptIndex] };
}
