import { useTheme } from '../../styles/theme';
import { formatPercent } from '../../utils/formatNumbers';
import { StatRow } from '../common/StatRow';
import { InsightCard, InsufficientDataCard } from './InsightCard';
import { PeriodChart } from './PeriodChart';
import { LinePlot } from './Plots';

const RAISED_AXIS_MINIMUM = 0.5;

function describeTrend({ direction, earlierRate, laterRate }) {
  const change = `from ${formatPercent(earlierRate)} to ${formatPercent(laterRate)}`;
  if (direction === 'up') return `You’re keeping more of your habits, up ${change}.`;
  if (direction === 'down') return `It’s been a harder stretch, down ${change}.`;
  return `You’re holding steady at around ${formatPercent(laterRate)}.`;
}

export function CompletionTrendCard({ trend, unit }) {
  const { colors } = useTheme();
  if (!trend) return <InsufficientDataCard name="completionTrend" />;

  const hasLowRate = trend.points.some(
    ({ value }) => value !== null && value < RAISED_AXIS_MINIMUM,
  );
  const stats = [
    { value: formatPercent(trend.earlierRate), label: 'first half' },
    { value: formatPercent(trend.laterRate), label: 'second half' },
    { value: formatPercent(trend.bestRate), label: `best ${unit}` },
  ];

  return (
    <InsightCard name="completionTrend" reading={describeTrend(trend)} isHero>
      <PeriodChart
        title="Habits kept"
        Plot={LinePlot}
        points={trend.points}
        unit={unit}
        minValue={hasLowRate ? 0 : RAISED_AXIS_MINIMUM}
        formatValue={formatPercent}
        color={colors.accent}
        isOnHero
      />
      <StatRow stats={stats} isOnHero />
    </InsightCard>
  );
}
