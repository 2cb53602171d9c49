import { useTheme } from '../../styles/theme';
import { formatNumber, formatPercent } from '../../utils/formatNumbers';
import { InsightCard, InsufficientDataCard } from './InsightCard';
import { PeriodChart } from './PeriodChart';
import { BarPlot } from './Plots';

function describeConsistency({ writtenDayCount, dayCount, longestRun }) {
  if (writtenDayCount === dayCount) return `You wrote on all ${formatNumber(dayCount)} days.`;
  const runText = longestRun > 1 ? `, with a best run of ${formatNumber(longestRun)}` : '';
  return `You wrote on ${formatNumber(writtenDayCount)} of ${formatNumber(dayCount)} days${runText}.`;
}

export function JournalConsistencyCard({ consistency, unit }) {
  const { colors } = useTheme();
  if (!consistency) return <InsufficientDataCard name="journalConsistency" />;

  return (
    <InsightCard name="journalConsistency" reading={describeConsistency(consistency)}>
      <PeriodChart
        title="Days written"
        Plot={BarPlot}
        points={consistency.points}
        unit={unit}
        formatValue={formatPercent}
        color={colors.chartSeries[1]}
      />
    </InsightCard>
  );
}
