import { getChapterDayNumber, isFullChapter } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { formatDateRange } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { ChapterStats } from './ChapterStats';
import { RatingStars } from './RatingStars';

export function PastChapterCard({ chapter }) {
  const navigation = useNavigation();
  const dayCount = getChapterDayNumber(chapter, chapter.closedDate);
  const params = { chapterId: chapter.id };

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Text variant="overline" color="accentText">
            Chapter {chapter.number} · {formatCount(dayCount, 'day')}
          </Text>
          <RatingStars rating={chapter.rating} />
        </Row>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {chapter.intention}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateRange(chapter.startDate, chapter.closedDate, 'shortWithYear')}
          {!isFullChapter(chapter) && ' · Closed early'}
        </Text>
      </Column>
      {Boolean(chapter.reflection) && (
        <Text variant="small" color="textMuted" numberOfLines={4}>
          {chapter.reflection}
        </Text>
      )}
      <ChapterStats chapter={chapter} />
      <Column gap="xs">
        <Divider />
        <Row justify="space-between" isWrapping>
          <TextButton
            label="Read this chapter"
            accessibilityLabel={`Read this chapter, Chapter ${chapter.number}`}
            icon="book-outline"
            isCompact
            onPress={() => navigation.navigate('ChapterStory', params)}
          />
          <TextButton
            label="Day by day"
            accessibilityLabel={`Chapter ${chapter.number} day by day`}
            icon="calendar-outline"
            isCompact
            onPress={() => navigation.navigate('ChapterDays', params)}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
});
