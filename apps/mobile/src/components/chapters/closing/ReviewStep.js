import { rankHabitsByCompletion } from '@daystone/domain/chapterClosing';
import { getChapterDayNumber, getChapterRange } from '@daystone/domain/chapters';
import { StyleSheet } from 'react-native';
import { useHabitHistory } from '../../../hooks/useHabitHistory';
import { spacing } from '../../../styles/layout';
import { formatDateRange } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ProgressBar } from '../../common/ProgressBar';
import { SectionHeader } from '../../common/SectionHeader';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ChapterGrid } from '../ChapterGrid';
import { ChapterStats } from '../ChapterStats';
import { ClosingStep } from './ClosingStep';

function HabitResult({ habit, keptCount, dueCount, completionRate }) {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="smallMedium" style={styles.habitName}>
          {habit.name}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {keptCount} of {dueCount}
        </Text>
      </Row>
      <ProgressBar label={habit.name} fraction={completionRate} />
    </Column>
  );
}

export function ReviewStep({ chapter, onContinue }) {
  const history = useHabitHistory();
  const range = getChapterRange(chapter, history.today);
  const results = rankHabitsByCompletion({ ...history, ...range });

  return (
    <ClosingStep
      chapter={chapter}
      stepNumber={1}
      overline={formatDateRange(range.startDate, range.endDate)}
      title={`Look back on ${formatCount(getChapterDayNumber(chapter, range.endDate), 'day')}`}
      footer={<Button label="Reflect on it" onPress={onContinue} />}
    >
      <Card variant="hero">
        <ChapterGrid chapter={chapter} />
        <ChapterStats chapter={chapter} isOnHero />
      </Card>
      {results.length > 0 && (
        <>
          <SectionHeader title="What you kept" />
          <Card style={styles.results}>
            {results.map((result) => (
              <HabitResult key={result.habit.id} {...result} />
            ))}
          </Card>
        </>
      )}
    </ClosingStep>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.base },
  habitName: { flex: 1 },
});
