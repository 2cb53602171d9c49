import {
  classifyWeekdayPattern,
  summarizeHabitWeekdays,
  WEEKDAY_SAMPLE_WEEKS,
} from '@daystone/domain/habitHistory';
import { useHabitChecks } from '../../../hooks/useHabitChecks';
import { useToday } from '../../../hooks/useToday';
import { formatWeekday } from '../../../utils/formatDates';
import { selectNoun } from '../../../utils/formatNumbers';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { WeekdayChart } from '../WeekdayChart';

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
  const summaries = summarizeHabitWeekdays({
    habit,
    checkedDates: useHabitChecks(habit.id),
    today: useToday(),
  });
  const pattern = classifyWeekdayPattern(summaries);
  const hasDueDates = summaries.some(({ dueCount }) => dueCount > 0);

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
      {hasDueDates && <WeekdayChart summaries={summaries} weakWeekdays={pattern.weekdays} />}
      <Text variant="small" color="textMuted">
        {describePattern(pattern)}
      </Text>
    </Card>
  );
}
