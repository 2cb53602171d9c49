import { countFullChapters } from './chapters.js';
import { getHabitChecks, summarizeRange } from './completion.js';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from './dates.js';
import { getHabitStartDate } from './schedule.js';
import { calculateBestStreak, calculateStreak } from './streaks.js';
import { getWeekRange } from './weeklyReview.js';
import { XP_PER_LEVEL } from './xp.js';

const STREAK_TARGETS = [7, 30, 90];
const LEVEL_TARGETS = [2, 5, 10, 25, 50, 100];
const CHAPTER_TARGETS = [1, 2, 4, 8];

function buildMilestone({ kind, target, goal = target, progress, isReached = progress >= goal }) {
  const remaining = isReached ? 0 : goal - progress;
  return {
    id: `${kind}-${target}`,
    kind,
    target,
    isReached,
    remaining,
    fraction: (goal - remaining) / goal,
  };
}

function listStreakMilestones({ habits, checksByHabit, today }) {
  function findLongest(calculateLength, candidates) {
    const lengths = candidates.map((habit) =>
      calculateLength({ habit, checkedDates: getHabitChecks(checksByHabit, habit.id), today }),
    );
    return Math.max(0, ...lengths);
  }

  const progress = findLongest(
    calculateStreak,
    habits.filter(({ archived }) => !archived),
  );
  // Past runs are scanned only when they can change the outcome.
  const bestStreak =
    progress >= STREAK_TARGETS.at(-1) ? progress : findLongest(calculateBestStreak, habits);
  return STREAK_TARGETS.map((target) =>
    buildMilestone({ kind: 'streak', target, progress, isReached: bestStreak >= target }),
  );
}

/** A perfect week is a whole ISO week of tracking in which every scheduled habit was kept. */
function buildPerfectWeekMilestone({ habits, checksByHabit, today }) {
  const isTrackedFrom = (date) => habits.some((habit) => getHabitStartDate(habit) <= date);

  function isPerfectAsOf(weekStart, date) {
    const range = getWeekRange(weekStart);
    return summarizeRange({ habits, checksByHabit, ...range, today: date }).completionRate === 1;
  }

  function hasPerfectWeek() {
    const lastWeekStart = getWeekStart(addDays(today, 1 - DAYS_PER_WEEK));
    for (let start = lastWeekStart; isTrackedFrom(start); start = addDays(start, -DAYS_PER_WEEK)) {
      if (isPerfectAsOf(start, addDays(getWeekEnd(start), 1))) return true;
    }
    return false;
  }

  const weekStart = getWeekStart(today);
  const isStillPerfect = isTrackedFrom(weekStart) && isPerfectAsOf(weekStart, today);
  const progress = isStillPerfect ? countDaysBetween(weekStart, today) : 0;
  return buildMilestone({
    kind: 'perfectWeek',
    target: DAYS_PER_WEEK,
    progress,
    isReached: hasPerfectWeek(),
  });
}

/**
 * Derives every milestone as `{ id, kind, target, isReached, remaining, fraction }`. `remaining` is in
 * days for 'streak' and 'perfectWeek', XP for 'level' and chapters for 'chapters'.
 */
export function listMilestones({ habits, checksByHabit, chapters, xpTotal, today }) {
  const fullChapterCount = countFullChapters(chapters);
  return [
    ...listStreakMilestones({ habits, checksByHabit, today }),
    buildPerfectWeekMilestone({ habits, checksByHabit, today }),
    ...LEVEL_TARGETS.map((target) =>
      buildMilestone({
        kind: 'level',
        target,
        goal: (target - 1) * XP_PER_LEVEL,
        progress: xpTotal,
      }),
    ),
    ...CHAPTER_TARGETS.map((target) =>
      buildMilestone({ kind: 'chapters', target, progress: fullChapterCount }),
    ),
  ];
}

/** Returns the unreached milestone with the most progress, or undefined when all are reached. */
export function findNextMilestone(milestones) {
  return milestones
    .filter(({ isReached }) => !isReached)
    .sort((first, second) => second.fraction - first.fraction)[0];
}
