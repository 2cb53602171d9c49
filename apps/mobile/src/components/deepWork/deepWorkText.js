import { formatDate, formatTime } from '../../utils/formatDates';
import { formatDuration } from '../../utils/formatNumbers';

function padDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns '65:00' before the target, and '+02:10' past it, when `remainingSeconds` is negative. */
export function formatCountdown(remainingSeconds) {
  const seconds = Math.abs(remainingSeconds);
  const sign = remainingSeconds > 0 ? '' : '+';
  return `${sign}${padDigits(Math.floor(seconds / 60))}:${padDigits(seconds % 60)}`;
}

export function formatSessionTimes({ startedAt, endedAt }) {
  return `${formatTime(startedAt)} to ${formatTime(endedAt)}`;
}

/** Returns the text alternative of a chart of `days`. */
export function describeDays(days) {
  const descriptions = days
    .filter(({ minutes }) => minutes > 0)
    .map(({ date, minutes }) => `${formatDate(date, 'medium')} ${formatDuration(minutes)}`);
  return `Deep work by day: ${descriptions.join(', ') || 'none'}`;
}
