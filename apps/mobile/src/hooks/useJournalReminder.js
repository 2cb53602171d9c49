import { useLocalValue } from './useLocalValue';

const DEFAULT_REMINDER = { isEnabled: false, time: '21:00' };

export function useJournalReminder() {
  return useLocalValue('journalReminder', DEFAULT_REMINDER);
}
