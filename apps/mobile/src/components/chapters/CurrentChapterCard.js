import { CHAPTER_LENGTH_DAYS, getChapterProgress } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/layout';
import { formatDateRange } from '../../utils/formatDates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ChapterDayRow } from './ChapterDayRow';
import { ChapterGrid } from './ChapterGrid';
import { ChapterStats } from './ChapterStats';

const MAX_HEADING_LENGTH = 80;

function UpcomingChapter({ chapter }) {
  return (
    <>
      <ChapterGrid chapter={chapter} />
      <Text variant="small" color="onHeroMuted">
        It runs from {formatDateRange(chapter.startDate, chapter.endDate)}. Today still belongs to
        Chapter {chapter.number - 1}, and your streaks carry on.
      </Text>
    </>
  );
}

function StartedChapter({ chapter, isComplete }) {
  const navigation = useNavigation();
  return (
    <>
      <Touchable
        label={`Chapter ${chapter.number} day by day`}
        onPress={() => navigation.navigate('ChapterDays', { chapterId: chapter.id })}
        style={styles.grid}
      >
        <ChapterGrid chapter={chapter} />
        <Row justify="space-between" isWrapping>
          <Text variant="caption" color="onHeroMuted">
            {formatDateRange(chapter.startDate, chapter.endDate)}
          </Text>
          <Row gap="xs">
            <Text variant="captionStrong" color="accent">
              Day by day
            </Text>
            <Icon name="chevron-forward" color="accent" size={13} />
          </Row>
        </Row>
      </Touchable>
      <ChapterStats chapter={chapter} isOnHero />
      {isComplete && (
        <Text variant="small" color="onHeroMuted" align="center">
          You’ve lived all {CHAPTER_LENGTH_DAYS} days. It stays open until you’re ready to close it.
        </Text>
      )}
      <Button
        label={isComplete ? 'Close chapter' : 'Close chapter early'}
        variant={isComplete ? 'primary' : 'onHero'}
        isCompact={!isComplete}
        onPress={() => navigation.navigate('CloseChapter')}
      />
    </>
  );
}

export function CurrentChapterCard({ chapter }) {
  const navigation = useNavigation();
  const today = useToday();
  const { phase } = getChapterProgress(chapter, today);

  return (
    <Card variant="hero">
      <ChapterDayRow chapter={chapter} />
      <Row gap="xs" align="flex-start">
        <Text
          role="heading"
          variant={chapter.intention.length > MAX_HEADING_LENGTH ? 'prose' : 'heading'}
          color="onHero"
          style={styles.intention}
        >
          {chapter.intention}
        </Text>
        <IconButton
          label="Edit intention"
          icon="create-outline"
          color="onHeroMuted"
          onPress={() => navigation.navigate('IntentionEditor')}
          style={styles.editButton}
        />
      </Row>
      {phase === 'upcoming' ? (
        <UpcomingChapter chapter={chapter} />
      ) : (
        <StartedChapter chapter={chapter} isComplete={phase === 'complete'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  intention: { flex: 1 },
  editButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  grid: { gap: spacing.sm },
});
