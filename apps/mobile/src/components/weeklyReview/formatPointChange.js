import { formatCount } from '../../utils/formatNumbers';

export function formatPointChange(pointChange, comparedPeriod) {
  if (pointChange === 0) return `Level with ${comparedPeriod}`;
  const direction = pointChange > 0 ? 'up' : 'down';
  return `${formatCount(Math.abs(pointChange), 'point')} ${direction} on ${comparedPeriod}`;
}
