import { formatNumber } from '../../utils/formatNumbers';

const SUFFIXES_BY_LAST_DIGIT = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatRank(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (SUFFIXES_BY_LAST_DIGIT[rank % 10] ?? 'th');
  return `${formatNumber(rank)}${suffix}`;
}

export function formatEntryLabel({ rank, displayName, xp }) {
  return `${formatRank(rank)}, ${displayName}, ${formatNumber(xp)} XP`;
}

/** Returns the user's distance to the next rank, or why he has no rank. */
export function formatRankStatus({ currentUserEntry, xpBehind, isHidden, isSuspended }) {
  if (isSuspended) return 'Not ranked while suspended';
  if (isHidden) return 'You’re hidden from the rankings';
  if (!currentUserEntry) return 'Tick a habit to take your place';
  if (currentUserEntry.rank === 1) return 'You’re in the lead';

  const precedingRank = formatRank(currentUserEntry.rank - 1);
  if (xpBehind === 0) return `Same XP as ${precedingRank}`;
  return `${formatNumber(xpBehind)} XP behind ${precedingRank}`;
}
