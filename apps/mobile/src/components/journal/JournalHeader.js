import { countJournalEntries } from '@daystone/domain/activity';
import { getChapterRange } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalDay } from '../../hooks/useJournalDay';
import { useToday } from '../../hooks/useToday';
import { selectActiveChapter } from '../../store/selectors';
import { formatCount } from '../../utils/formatNumbers';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

export function JournalHeader({ entries }) {
  const navigation = useNavigation();
  const today = useToday();
  const activeChapter = useAccountState(selectActiveChapter);
  // On a closing day, today still belongs to the closed chapter.
  const chapter = useJournalDay(today)?.chapter ?? activeChapter;
  const entryCount = countJournalEntries(entries, getChapterRange(chapter, today));
  const subtitle =
    entryCount === 0
      ? 'The first page is yours'
      : `${formatCount(entryCount, 'entry', 'entries')} this chapter`;

  return (
    <TabHeader title="Journal" subtitle={subtitle}>
      <IconButton
        variant="surface"
        label="Read this chapter as a story"
        icon="reader-outline"
        onPress={() => navigation.navigate('ChapterStory', { chapterId: chapter.id })}
      />
      <IconButton
        variant="surface"
        label="Search your journal"
        icon="search-outline"
        onPress={() => navigation.navigate('JournalSearch')}
      />
    </TabHeader>
  );
}
