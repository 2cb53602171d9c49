import { CHAPTER_LENGTH_DAYS, getChapterProgress } from '@daystone/domain/chapters';
import { formatCount } from '../../utils/formatNumbers';

/** Describes where `today` falls in the active `chapter`. */
export function formatChapterDay(chapter, today) {
  const { phase, dayNumber, daysOver } = getChapterProgress(chapter, today);
  if (phase === 'upcoming') return 'Starts tomorrow';
  const dayText = `Day ${dayNumber}/${CHAPTER_LENGTH_DAYS}`;
  return daysOver > 0 ? `${dayText} · ${formatCount(daysOver, 'day')} over` : dayText;
}
