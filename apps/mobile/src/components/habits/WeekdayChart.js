import { useTheme } from '../../styles/theme';
import { formatWeekday } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { BarChart } from '../common/BarChart';

const WEAK_SERIES_INDEX = 3;

/** `summaries` are `{ weekday, completionRate }`. The bars of `weakWeekdays` are highlighted. */
export function WeekdayChart({ summaries, weakWeekdays = [] }) {
  const { colors } = useTheme();
  const bars = summaries.map(({ weekday, completionRate }) => ({
    label: formatWeekday(weekday, 'weekdayNarrow'),
    value: completionRate ?? 0,
    valueLabel: formatPercent(completionRate),
    color: weakWeekdays.includes(weekday) ? colors.chartSeries[WEAK_SERIES_INDEX] : colors.accent,
  }));
  const summary = summaries
    .filter(({ completionRate }) => completionRate !== null)
    .map(
      ({ weekday, completionRate }) => `${formatWeekday(weekday)} ${formatPercent(completionRate)}`,
    )
    .join(', ');

  return <BarChart bars={bars} maxValue={1} summary={summary} />;
}
