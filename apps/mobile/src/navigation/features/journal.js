import { JournalReminderScheduler } from '../../components/journal/JournalReminderScheduler';
import { PromptDownloader } from '../../components/journal/PromptDownloader';

export const journalFeature = {
  screens: [],
  rootComponents: [PromptDownloader, JournalReminderScheduler],
};
