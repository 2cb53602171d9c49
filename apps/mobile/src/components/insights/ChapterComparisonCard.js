import {
  calculateChapterAverages,
  listComparableChapters,
} from '@daystone/domain/chapterComparison';
import { classifyRateChange } from '@daystone/domain/insights';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useAccountState } from '../../hooks/useAccount';
import { useChapterSummary } from '../../hooks/useChapterSummary';
import { useToday } from '../../hooks/useToday';
import { selectChapters } from '../../store/selectors';
import { useTheme } from '../../styles/theme';
import { formatDuration, formatNumber, formatPercent } from '../../utils/formatNumbers';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ChapterSelector } from './ChapterSelector';
import { InsightCard, InsufficientDataCard } from './InsightCard';

const BAR_HEIGHT = 8;
const HALF_WIDTH_PERCENT = 49.3;

const METRICS = [
  { field: 'completionRate', label: 'Habits kept', format: formatPercent },
  { field: 'weeklyXp', label: 'XP a week', format: formatNumber },
  { field: 'weeklyDeepWorkMinutes', label: 'Deep work a week', format: formatDuration },
  { field: 'weeklyEntryCount', label: 'Entries a week', format: formatNumber },
];

function useComparisonSide(chapter) {
  const summary = useChapterSummary(chapter);
  const averages = calculateChapterAverages({ chapter, summary, today: useToday() });
  return { title: `Chapter ${chapter.number}`, ...averages };
}

function describeComparison(left, right) {
  const unratedSide = [left, right].find(({ completionRate }) => completionRate === null);
  if (unratedSide)
    return `No habits were due in ${unratedSide.title}, so there’s no rate to compare.`;

  const direction = classifyRateChange(left.completionRate, right.completionRate);
  if (direction === 'steady')
    return `You were about as consistent in ${right.title} as in ${left.title}.`;
  const [higher, lower] = direction === 'up' ? [right, left] : [left, right];
  return `You were more consistent in ${higher.title} than in ${lower.title}.`;
}

/** Two bars that grow outwards from the middle. */
function MetricRow({ metric: { field, label, format }, left, right }) {
  const { colors } = useTheme();
  const [leftText, rightText] = [format(left[field]), format(right[field])];
  const values = [left[field] ?? 0, right[field] ?? 0];
  const scaleMaximum = Math.max(...values, 1);
  const [leftWidth, rightWidth] = values.map(
    (value) => (value / scaleMaximum) * HALF_WIDTH_PERCENT,
  );
  const bars = [
    { x: 0, width: HALF_WIDTH_PERCENT, fill: colors.track },
    { x: 100 - HALF_WIDTH_PERCENT, width: HALF_WIDTH_PERCENT, fill: colors.track },
    { x: HALF_WIDTH_PERCENT - leftWidth, width: leftWidth, fill: colors.controlOutline },
    { x: 100 - HALF_WIDTH_PERCENT, width: rightWidth, fill: colors.accent },
  ];

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`${label}: ${leftText} in ${left.title}, ${rightText} in ${right.title}`}
    >
      <Row>
        <Text variant="bodyStrong" style={styles.value}>
          {leftText}
        </Text>
        <Text variant="caption" color="textMuted" align="center" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" align="right" style={styles.value}>
          {rightText}
        </Text>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT}>
        {bars.map(({ x, width, fill }, index) => (
          <Rect
            key={index}
            x={`${x}%`}
            width={`${width}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={fill}
          />
        ))}
      </Svg>
    </Column>
  );
}

function ChapterComparison({ chapters }) {
  const [leftId, setLeftId] = useState(null);
  const [rightId, setRightId] = useState(null);
  const omitChapter = (chapter) => chapters.filter(({ id }) => id !== chapter.id);
  const rightChapter = chapters.find(({ id }) => id === rightId) ?? chapters.at(-1);
  const leftOptions = omitChapter(rightChapter);
  const leftChapter = leftOptions.find(({ id }) => id === leftId) ?? leftOptions.at(-1);
  const left = useComparisonSide(leftChapter);
  const right = useComparisonSide(rightChapter);

  function selectRightChapter(id) {
    setLeftId(leftChapter.id);
    setRightId(id);
  }

  return (
    <InsightCard name="chapterComparison" reading={describeComparison(left, right)}>
      <Row gap="md" align="flex-start">
        <ChapterSelector
          chapter={leftChapter}
          chapters={leftOptions}
          dayCount={left.dayCount}
          onSelect={setLeftId}
        />
        <ChapterSelector
          chapter={rightChapter}
          chapters={omitChapter(leftChapter)}
          dayCount={right.dayCount}
          isTrailing
          onSelect={selectRightChapter}
        />
      </Row>
      {METRICS.map((metric) => (
        <MetricRow key={metric.field} metric={metric} left={left} right={right} />
      ))}
    </InsightCard>
  );
}

export function ChapterComparisonCard() {
  const chapters = listComparableChapters(useAccountState(selectChapters), useToday());
  if (chapters.length < 2) return <InsufficientDataCard name="chapterComparison" />;
  return <ChapterComparison chapters={chapters} />;
}

const styles = StyleSheet.create({
  value: { flex: 2 },
  label: { flex: 3 },
});
