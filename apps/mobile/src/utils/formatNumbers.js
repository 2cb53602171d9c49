const numberFormat = new Intl.NumberFormat();
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Formats a rate from 0 to 1. A null rate, where nothing was due, becomes a dash. */
export function formatPercent(rate) {
  return rate === null ? '–' : percentFormat.format(rate);
}

export function selectNoun(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${selectNoun(count, singular, plural)}`;
}

/** Returns '25m', '2h' or '2h 05m'. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  if (minutes === 0) return `${formatNumber(hours)}h`;
  return `${formatNumber(hours)}h ${String(minutes).padStart(2, '0')}m`;
}
