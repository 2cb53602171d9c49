import {
  classifyWeekdayPattern,
  summarizeHabitWeekdays,
  WEEKDAY_SAMPLE_WEEKS,
} from '@daystone/domain/habitHistory';
import { useHabitChecks } from '../../../hooks/useHabitChecks';
import { useToday } from '../../../hooks/useToday';
import { useTheme } from '../../../styles/theme';
import { formatWeekday } from '../../../utils/formatDates';
import { formatPercent, selectNoun } from '../../../utils/formatNumbers';
import { BarChart } from '../../common/BarChart';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const WEAK_SERIES_INDEX = 3;

function describePattern({ kind, weekdays, summary }) {
  if (kind === 'insufficient') return 'Give it three weeks and your pattern will show here.';
  if (kind === 'perfect') return 'You’ve kept this one every time it was due.';
  if (kind === 'even') return 'No single day is holding this one back.';
  if (kind === 'single') {
    return `On a ${formatWeekday(summary.weekday)} you’ve kept it ${summary.keptCount} out of ${summary.dueCount} times.`;
  }
  const names = weekdays.map((weekday) => formatWeekday(weekday)).join(' and ');
  return `${names} ${selectNoun(weekdays.length, 'is', 'are')} where this one slips.`;
}

export function WeekdayCard({ habit }) {
  const { colors } = useTheme();
  const summaries = summarizeHabitWeekdays({
    habit,
    checkedDates: useHabitChecks(habit.id),
    today: useToday(),
  });
  const pattern = classifyWeekdayPattern(summaries);
  const rateTexts = summaries
    .filter(({ dueCount }) => dueCount > 0)
    .map(
      ({ weekday, completionRate }) => `${formatWeekday(weekday)} ${formatPercent(completionRate)}`,
    );
  const bars = summaries.map(({ weekday, completionRate }) => ({
    label: formatWeekday(weekday, 'weekdayNarrow'),
    value: completionRate ?? 0,
    valueLabel: formatPercent(completionRate),
    color: pattern.weekdays?.includes(weekday)
      ? colors.chartSeries[WEAK_SERIES_INDEX]
      : colors.accent,
  }));

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="bodyStrong">
          By weekday
        </Text>
        <Text variant="caption" color="textMuted">
          Last {WEEKDAY_SAMPLE_WEEKS} weeks
        </Text>
      </Row>
      {rateTexts.length > 0 && <BarChart bars={bars} maxValue={1} summary={rateTexts.join(', ')} />}
      <Text variant="small" color="textMuted">
        {describePattern(pattern)}
      </Text>
    </Card>
  );
}
