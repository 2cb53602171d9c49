import { CurrentChapterCard } from '../../components/chapters/CurrentChapterCard';
import { FreeYearCard } from '../../components/chapters/FreeYearCard';
import { PastChapterCard } from '../../components/chapters/PastChapterCard';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenList } from '../../components/common/ScreenList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useAccountState } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useToday } from '../../hooks/useToday';
import { selectActiveChapter, selectChapters } from '../../store/selectors';

function renderChapter({ item }) {
  return <PastChapterCard chapter={item} />;
}

export function ChaptersScreen({ navigation }) {
  const chapter = useAccountState(selectActiveChapter);
  const pastChapters = useAccountState(selectChapters)
    .filter(({ status }) => status === 'closed')
    .reverse();
  const hasStarted = chapter.startDate <= useToday();

  const listHeader = (
    <>
      <CurrentChapterCard chapter={chapter} />
      <FreeYearCard />
      <SectionHeader title="Your story so far" />
      {hasStarted && (
        <ListCard>
          <ListRow
            icon="book-outline"
            title={`Read Chapter ${chapter.number} so far`}
            subtitle="Still being written"
            onPress={() => navigation.navigate('ChapterStory', { chapterId: chapter.id })}
          />
        </ListCard>
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Chapters" />}>
      <ScreenList
        data={pastChapters}
        keyExtractor={({ id }) => id}
        renderItem={renderChapter}
        ListHeaderComponent={listHeader}
        onRefresh={useSyncRefresh()}
      />
    </Screen>
  );
}
