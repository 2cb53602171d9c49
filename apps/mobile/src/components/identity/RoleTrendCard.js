import { summarizeRecentWeeks } from '@daystone/domain/roles';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { formatDate } from '../../utils/formatDates';
import { formatCount, formatNumber, formatPercent } from '../../utils/formatNumbers';
import { BarChart } from '../common/BarChart';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function RoleTrendCard({ habits }) {
  const { checksByHabit, today } = useHabitHistory();
  const weeks = summarizeRecentWeeks({ habits, checksByHabit, today });
  const [lastWeek, thisWeek] = weeks.slice(-2);
  const bars = weeks.map(({ startDate, completionRate }) => ({
    label: formatDate(startDate, 'short'),
    value: completionRate ?? 0,
    valueLabel: formatPercent(completionRate),
  }));
  const barTexts = bars.map(({ label, valueLabel }) => `${label} ${valueLabel}`);

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        Week by week
      </Text>
      <BarChart bars={bars} maxValue={1} summary={`Habits kept by week: ${barTexts.join(', ')}`} />
      <Text variant="small" color="textMuted">
        {formatCount(thisWeek.checkCount, 'tick')} so far this week, and{' '}
        {formatNumber(lastWeek.checkCount)} last week.
      </Text>
    </Card>
  );
}
