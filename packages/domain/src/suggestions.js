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

function isInSetupPeriod(chapter, today) {
  return chapter.number === 1 && getChapterProgress(chapter, today).dayNumber <= SETUP_PERIOD_DAYS;
}

/**
 * Returns the one suggestion for the Dashboard: 'closeChapter', 'checkYesterday', an entry of
 * `listOpenSetupSteps()`, or null. `dismissalDates` maps a suggestion to the date on which it was dismissed;
 * a setup step stays dismissed, and the others return on the next day.
 */
export function chooseSuggestion({
  chapter,
  hasMissedYesterday,
  listOpenSetupSteps,
  dismissalDates,
  today,
}) {
  const { phase } = getChapterProgress(chapter, today);
  if (phase === 'complete' && dismissalDates.closeChapter !== today) return 'closeChapter';
  if (hasMissedYesterday && dismissalDates.checkYesterday !== today) return 'checkYesterday';
  if (!isInSetupPeriod(chapter, today)) return null;
  return listOpenSetupSteps().find((step) => !dismissalDates[step]) ?? null;
}
