import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectActiveChapter } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ChapterDayRow } from '../chapters/ChapterDayRow';
import { ChapterGrid } from '../chapters/ChapterGrid';
import { formatChapterDay } from '../chapters/formatChapterDay';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LevelProgress } from './LevelProgress';

export function ChapterHero() {
  const navigation = useNavigation();
  const chapter = useAccountState(selectActiveChapter);
  const dayText = formatChapterDay(chapter, useToday());

  return (
    <Card variant="hero">
      <Touchable
        label={`Chapter ${chapter.number}, ${dayText}: ${chapter.intention}`}
        onPress={() => navigation.navigate('Chapters')}
        style={styles.chapter}
      >
        <ChapterDayRow chapter={chapter} />
        <Text variant="heading" color="onHero" numberOfLines={3}>
          {chapter.intention}
        </Text>
        <ChapterGrid chapter={chapter} />
      </Touchable>
      <LevelProgress />
    </Card>
  );
}

const styles = StyleSheet.create({
  chapter: { gap: spacing.md },
});
