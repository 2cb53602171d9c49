import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { selectFocusAreas } from '../../store/selectors';
import { useTheme } from '../../styles/theme';
import { formatCount, formatDuration } from '../../utils/formatNumbers';
import { InsightCard, InsufficientDataCard } from './InsightCard';
import { ShareChart } from './ShareChart';

/** `slices` are sorted largest first. Returns 'Father', or 'Father and Athlete' for a tie. */
function formatLeaders(slices) {
  const leaders = slices.filter(({ share }) => share === slices[0].share);
  return leaders.map(({ label }) => label).join(' and ');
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
  const { colors } = useTheme();
  const focusAreas = useAccountState(selectFocusAreas);
  if (!effort) return <InsufficientDataCard name="focusAreaEffort" />;

  const slices = effort.map(({ focusAreaId, minutes, share }) => {
    // A session can arrive on an earlier sync page than its focus area.
    const area = focusAreas.find(({ id }) => id === focusAreaId);
    return {
      label: area?.name ?? 'Another area',
      valueText: formatDuration(minutes),
      share,
      color: area?.color ?? colors.controlOutline,
    };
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
