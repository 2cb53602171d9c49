import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenList } from '../../components/common/ScreenList';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { Column } from '../../components/common/Stack';
import { buildStoryHtml } from '../../components/story/buildStoryHtml';
import { StoryClosing } from '../../components/story/StoryClosing';
import { StoryCover } from '../../components/story/StoryCover';
import { NoStoryDays, StoryDay } from '../../components/story/StoryDay';
import { StoryIdentity } from '../../components/story/StoryIdentity';
import { StoryOrnament } from '../../components/story/StoryOrnament';
import { STORY_PAGE } from '../../components/story/storyStyleSheet';
import { useAccountState } from '../../hooks/useAccount';
import { useChapterStory } from '../../hooks/useChapterStory';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { selectChapters, selectIsHistoryLoaded } from '../../store/selectors';
import { radii } from '../../styles/layout';

const EXPORT_ERROR_MESSAGE = 'Couldn’t make the PDF. Check your phone’s free space and try again.';

export function ChapterStoryScreen({ route }) {
  const { sharing, snackbar } = useServices();
  const chapter = useAccountState(selectChapters).find(({ id }) => id === route.params.chapterId);
  const story = useChapterStory(chapter);

  const { submit: exportPdf, isSubmitting: isExporting } = useSubmit(() =>
    sharing
      .sharePdf({
        fileName: `Daystone-Chapter-${chapter.number}.pdf`,
        html: buildStoryHtml(story),
        page: STORY_PAGE,
      })
      .catch(() => snackbar.show({ text: EXPORT_ERROR_MESSAGE })),
  );

  if (!useAccountState(selectIsHistoryLoaded)) {
    return (
      <Screen header={<ScreenHeader title={story.title} />}>
        <SkeletonGroup>
          <Skeleton height={360} radius={radii.hero} />
          <Skeleton height={200} radius={radii.card} />
        </SkeletonGroup>
      </Screen>
    );
  }

  const shareButton = (
    <IconButton
      label="Share as PDF"
      icon="share-outline"
      color="accentText"
      isDisabled={isExporting}
      onPress={exportPdf}
    />
  );
  const opening = (
    <>
      <StoryCover story={story} chapter={chapter} />
      <StoryIdentity {...story.identity} />
      <StoryOrnament />
    </>
  );
  const ending = (
    <Column gap="md">
      <StoryOrnament />
      <StoryClosing closing={story.closing} />
      <Button
        label="Export as PDF"
        icon="print-outline"
        isLoading={isExporting}
        onPress={exportPdf}
      />
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title={story.title} action={shareButton} />} isScrollable={false}>
      <ScreenList
        data={story.days}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <StoryDay day={item} />}
        ItemSeparatorComponent={StoryOrnament}
        ListHeaderComponent={opening}
        ListEmptyComponent={NoStoryDays}
        ListFooterComponent={ending}
      />
    </Screen>
  );
}
