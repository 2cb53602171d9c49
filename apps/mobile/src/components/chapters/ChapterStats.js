import { useAccountState } from '../../hooks/useAccount';
import { useChapterSummary } from '../../hooks/useChapterSummary';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { formatDuration, formatNumber, formatPercent, selectNoun } from '../../utils/formatNumbers';
import { StatRow } from '../common/StatRow';

const LOADING_VALUE = '…';
const MAX_EXACT_MINUTES = 600;

/** Drops the minutes of a long total, which would not fit in a third of the row. */
function formatDeepWork(minutes) {
  return formatDuration(minutes > MAX_EXACT_MINUTES ? minutes - (minutes % 60) : minutes);
}

/** The figures of `chapter`. `habitMetric` selects the first: 'completionRate' or 'xp'. */
export function ChapterStats({ chapter, habitMetric = 'completionRate', isOnHero = false }) {
  const { completionRate, xp, entryCount, deepWorkMinutes } = useChapterSummary(chapter);
  const isHistoryLoaded = useAccountState(selectIsHistoryLoaded);

  const stats = [
    habitMetric === 'xp'
      ? { value: formatNumber(xp), label: 'XP earned' }
      : { value: formatPercent(completionRate), label: 'habits kept' },
    {
      value: isHistoryLoaded ? formatNumber(entryCount) : LOADING_VALUE,
      label: selectNoun(entryCount, 'entry', 'entries'),
    },
    {
      value: isHistoryLoaded ? formatDeepWork(deepWorkMinutes) : LOADING_VALUE,
      label: 'deep work',
    },
  ];
  return <StatRow stats={stats} isOnHero={isOnHero} />;
}
