import { getHabitChecks, summarizeRange } from './completion.js';
import { addDays, DAYS_PER_WEEK, getWeekEnd, listDates } from './dates.js';
import { getHabitDayStatus } from './streaks.js';

export function getWeekRange(weekStart) {
  return { startDate: weekStart, endDate: getWeekEnd(weekStart) };
}

function calculatePointChange(rate, previousRate) {
  if (rate === null || previousRate === null) return null;
  return Math.round(rate * 100) - Math.round(previousRate * 100);
}

/**
 * Returns the summarizeRange totals of a week and `pointChange`, the percentage points gained on the
 * week before, or null. A week in progress is compared with the same days of the week before.
 */
export function summarizeWeek({ habits, checksByHabit, weekStart, today }) {
  const totals = summarizeRange({ habits, checksByHabit, ...getWeekRange(weekStart), today });
  const isInProgress = today <= getWeekEnd(weekStart);
  const previousTotals = summarizeRange({
    habits,
    checksByHabit,
    ...getWeekRange(addDays(weekStart, -DAYS_PER_WEEK)),
    today: isInProgress ? addDays(today, -DAYS_PER_WEEK) : today,
  });
  return {
    ...totals,
    pointChange: calculatePointChange(totals.completionRate, previousTotals.completionRate),
  };
}

/** Lists `{ habit, statuses }` and the week's totals for each habit scheduled or checked in it. */
export function listHabitWeeks({ habits, checksByHabit, weekStart, today }) {
  const range = getWeekRange(weekStart);
  const dates = listDates(range.startDate, range.endDate);
  return habits
    .map((habit) => {
      const checkedDates = getHabitChecks(checksByHabit, habit.id);
      const statuses = dates.map((date) => getHabitDayStatus({ habit, checkedDates, date, today }));
      return {
        habit,
        statuses,
        ...summarizeRange({ habits: [habit], checksByHabit, ...range, today }),
      };
    })
    .filter(({ statuses }) => statuses.some((status) => status !== 'unscheduled'));
}

/**
 * Picks from the result of listHabitWeeks. `strongest` is null when nothing was kept, and `weakest`
 * when no habit did worse than the strongest.
 */
export function findHabitExtremes(habitWeeks) {
  const ranked = habitWeeks
    .filter(({ dueCount }) => dueCount > 0)
    .sort(
      (first, second) =>
        second.completionRate - first.completionRate || second.keptCount - first.keptCount,
    );
  const [strongest] = ranked;
  if (!strongest?.keptCount) return { strongest: null, weakest: null };

  const weakest = ranked.at(-1);
  return { strongest, weakest: weakest.completionRate < strongest.completionRate ? weakest : null };
}
