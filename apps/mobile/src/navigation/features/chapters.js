import { ChapterDaysScreen } from '../../screens/chapters/ChapterDaysScreen';
import { ChaptersScreen } from '../../screens/chapters/ChaptersScreen';
import { CloseChapterScreen } from '../../screens/chapters/CloseChapterScreen';
import { IntentionEditorScreen } from '../../screens/chapters/IntentionEditorScreen';

export const chaptersFeature = {
  screens: [
    { name: 'Chapters', component: ChaptersScreen },
    { name: 'ChapterDays', component: ChapterDaysScreen },
    { name: 'IntentionEditor', component: IntentionEditorScreen, isModal: true },
    // Not a modal: iOS would present the screens that it opens as sheets.
    { name: 'CloseChapter', component: CloseChapterScreen },
  ],
};
