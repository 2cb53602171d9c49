import { useAccountState } from '../../hooks/useAccount';
import { getFocusArea } from '../../store/focusAreas';
import { selectIdentity } from '../../store/identity';
import { selectFocusAreas } from '../../store/selectors';
import { useTheme } from '../../styles/theme';
import { formatCount, formatDuration } from '../../utils/formatNumbers';
import { InsightCard, InsufficientDataCard } from './InsightCard';
import { ShareChart } from './ShareChart';

/** `slices` are sorted largest first. Returns 'Father', or 'Father, Son and Friend' for a tie. */
function formatLeaders(slices) {
  const labels = slices.filter(({ share }) => share === slices[0].share).map(({ label }) => label);
  if (labels.length === 1) return labels[0];
  return `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
}

export function RoleEffortCard({ effort }) {
  const { chartSeries } = useTheme().colors;
  const { roles } = useAccountState(selectIdentity);
  if (!effort) return <InsufficientDataCard name="roleEffort" />;

  const slices = effort.map(({ role, checkCount, share }) => ({
    label: role.name,
    valueText: formatCount(checkCount, 'tick'),
    share,
    color: chartSeries[roles.indexOf(role) % chartSeries.length],
  }));
  return (
    <InsightCard
      name="roleEffort"
      reading={`You showed up most often as ${formatLeaders(slices)}.`}
    >
      <ShareChart slices={slices} />
    </InsightCard>
  );
}

export function FocusAreaEffortCard({ effort }) {
  const focusAreas = useAccountState(selectFocusAreas);
  if (!effort) return <InsufficientDataCard name="focusAreaEffort" />;

  const slices = effort.map(({ focusAreaId, minutes, share }) => {
    const { name, color } = getFocusArea(focusAreas, focusAreaId);
    return { label: name, valueText: formatDuration(minutes), share, color };
  });
  return (
    <InsightCard
      name="focusAreaEffort"
      reading={`You gave the most deep work to ${formatLeaders(slices)}.`}
    >
      <ShareChart slices={slices} />
    </InsightCard>
  );
}
