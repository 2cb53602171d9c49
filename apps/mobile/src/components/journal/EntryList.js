import { findChapterForDate } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useToday } from '../../hooks/useToday';
import { selectChapters } from '../../store/selectors';
import { ScreenList } from '../common/ScreenList';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { EntryCard } from './EntryCard';

/** `laterDate` is the date above this row; a heading marks the step into an earlier chapter. */
function EntryRow({ entry, laterDate }) {
  const navigation = useNavigation();
  const chapter = findChapterForDate(useAccountState(selectChapters), entry.date);
  const hasHeading = Boolean(chapter.closedDate) && laterDate > chapter.closedDate;

  return (
    <Column gap="md">
      {hasHeading && (
        <SectionHeader title={`Chapter ${chapter.number}`}>
          <TextButton
            isCompact
            label="Read as a story"
            accessibilityLabel={`Read Chapter ${chapter.number} as a story`}
            onPress={() => navigation.navigate('ChapterStory', { chapterId: chapter.id })}
          />
        </SectionHeader>
      )}
      <EntryCard entry={entry} />
    </Column>
  );
}

function NoEntries() {
  return (
    <Text variant="small" color="textMuted" align="center">
      A few lines are enough. Only you can read them.
    </Text>
  );
}

export function EntryList({ entries, header }) {
  const today = useToday();
  return (
    <ScreenList
      data={entries}
      keyExtractor={({ date }) => date}
      renderItem={({ item, index }) => (
        <EntryRow entry={item} laterDate={entries[index - 1]?.date ?? today} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={NoEntries}
      onRefresh={useSyncRefresh()}
    />
  );
}
