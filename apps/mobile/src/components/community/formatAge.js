import { DAY_MS, DAYS_PER_WEEK, getLocalDate } from '@daystone/domain/dates';
import { formatRelativeDate } from '../../utils/formatDates';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns 'Just now', '5m', '2h', '3d', or the date after a week. `now` is epoch milliseconds. */
export function formatAge(createdAt, now) {
  const ageMs = now - Date.parse(createdAt);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  if (ageMs < DAYS_PER_WEEK * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  return formatRelativeDate(getLocalDate(createdAt), getLocalDate(now));
}
