import { calculateLevel, XP_PER_LEVEL } from '@daystone/domain/xp';
import { useTheme } from '../../styles/theme';
import { formatNumber } from '../../utils/formatNumbers';
import { InsightCard, InsufficientDataCard } from './InsightCard';
import { PeriodChart } from './PeriodChart';
import { LinePlot } from './Plots';

export function XpGrowthCard({ growth, unit }) {
  const { colors } = useTheme();
  if (!growth) return <InsufficientDataCard name="xpGrowth" />;

  const startLevel = calculateLevel(growth.startXp);
  const endLevel = calculateLevel(growth.endXp);
  const outcome =
    endLevel > startLevel
      ? `took you from level ${startLevel} to level ${endLevel}`
      : `is taking you toward level ${endLevel + 1}`;

  return (
    <InsightCard
      name="xpGrowth"
      reading={`Averaging ${formatNumber(growth.weeklyXp)} XP a week ${outcome}.`}
    >
      <PeriodChart
        title="Total XP"
        Plot={LinePlot}
        points={growth.points}
        unit={unit}
        minValue={(startLevel - 1) * XP_PER_LEVEL}
        maxValue={endLevel * XP_PER_LEVEL}
        formatValue={formatNumber}
        color={colors.accentStrong}
      />
    </InsightCard>
  );
}
