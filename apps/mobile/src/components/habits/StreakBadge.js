import { formatNumber } from '../../utils/formatNumbers';
import { Badge } from '../common/Badge';

export function StreakBadge({ streak }) {
  const label = formatNumber(streak);
  return (
    <Badge
      icon="flame"
      label={label}
      accessibilityLabel={`${label}-day streak`}
      isMuted={streak === 0}
    />
  );
}
