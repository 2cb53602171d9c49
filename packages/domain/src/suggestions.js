import { getChapterProgress } from './chapters.js';
import { listHabitStatuses } from './completion.js';
import { addDays } from './dates.js';

const SETUP_PERIOD_DAYS = 14;

/** Lists the unarchived habits that were scheduled but not checked on the day before `today`. */
export function listHabitsMissedYesterday({ habits, checksByHabit, today }) {
  return listHabitStatuses({ habits, checksByHabit, date: addDays(today, -1), today })
    .filter(({ habit, status }) => status === 'missed' && !habit.archived)
    .map(({ habit }) => habit);
}

/**
 * Returns the one suggestion for the Dashboard: 'closeChapter', 'checkYesterday', an entry of
 * `openSetupSteps`, or null. `dismissalDates` maps a suggestion to the date on which it was dismissed;
 * a setup step stays dismissed, and the others return on the next day.
 */
export function chooseSuggestion({
  chapter,
  hasMissedYesterday,
  openSetupSteps,
  dismissalDates,
  today,
}) {
  const { phase, dayNumber } = getChapterProgress(chapter, today);
  if (phase === 'complete' && dismissalDates.closeChapter !== today) return 'closeChapter';
  if (hasMissedYesterday && dismissalDates.checkYesterday !== today) return 'checkYesterday';
  if (chapter.number > 1 || dayNumber > SETUP_PERIOD_DAYS) return null;
  return openSetupSteps.find((step) => !dismissalDates[step]) ?? null;
}
