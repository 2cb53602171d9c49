import { isFreeYearChapter } from '@daystone/domain/chapterClosing';
import { isFullChapter } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAccountState } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { selectChapters, selectUser } from '../../../store/selectors';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ChapterStats } from '../ChapterStats';
import { formatChapterDay } from '../formatChapterDay';
import { FreeYearCard } from '../FreeYearCard';
import { RatingStars } from '../RatingStars';
import { CelebrationArtwork } from './CelebrationArtwork';
import { FreeYearAnnouncement } from './FreeYearAnnouncement';

function FreeYearOutcome({ chapter }) {
  const chapters = useAccountState(selectChapters);
  const { freeYearGranted } = useAccountState(selectUser);

  if (isFreeYearChapter(chapter, chapters)) return <FreeYearAnnouncement />;
  return isFullChapter(chapter) && !freeYearGranted && <FreeYearCard />;
}

export function ClosingCelebration({ chapter, nextChapter }) {
  const navigation = useNavigation();
  const today = useToday();
  const { haptics } = useServices();
  const title = `Chapter ${chapter.number} is written`;

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <Card variant="hero">
        <Column gap="sm" align="center">
          <CelebrationArtwork />
          <Text role="heading" variant="title" color="onHero" align="center">
            {title}
          </Text>
          <RatingStars rating={chapter.rating} />
        </Column>
        <ChapterStats chapter={chapter} isOnHero />
        <Button
          label="Read this chapter"
          icon="book-outline"
          variant="onHero"
          isCompact
          onPress={() => navigation.navigate('ChapterStory', { chapterId: chapter.id })}
        />
      </Card>
      <FreeYearOutcome chapter={chapter} />
      <Card>
        <Text variant="overline" color="accentText">
          Chapter {nextChapter.number} · {formatChapterDay(nextChapter, today)}
        </Text>
        <Text variant="heading">{nextChapter.intention}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
