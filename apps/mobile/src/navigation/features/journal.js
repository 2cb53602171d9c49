import { JournalReminderScheduler } from '../../components/journal/JournalReminderScheduler';
import { PromptDownloader } from '../../components/journal/PromptDownloader';
import { ChapterStoryScreen } from '../../screens/journal/ChapterStoryScreen';
import { JournalEditorScreen } from '../../screens/journal/JournalEditorScreen';
import { JournalScreen } from '../../screens/journal/JournalScreen';
import { JournalSearchScreen } from '../../screens/journal/JournalSearchScreen';

export const journalFeature = {
  tab: { name: 'Journal', icon: 'book', component: JournalScreen },
  screens: [
    { name: 'JournalEditor', component: JournalEditorScreen },
    { name: 'JournalSearch', component: JournalSearchScreen },
    { name: 'ChapterStory', component: ChapterStoryScreen },
  ],
  rootComponents: [PromptDownloader, JournalReminderScheduler],
};
