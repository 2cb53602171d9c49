import { summarizeRange } from './completion.js';
import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from './dates.js';

const TREND_WEEK_COUNT = 6;

export function listRoleHabits(habits, roleId) {
  return habits.filter((habit) => habit.roleId === roleId);
}

/**
 * Returns `{ role, habits }` and the summarizeRange totals for each of `roles`, in their order.
 * Pass archived habits too: their past days still count toward a role.
 */
export function summarizeRoles({ roles, habits, checksByHabit, startDate, endDate, today }) {
  return roles.map((role) => {
    const roleHabits = listRoleHabits(habits, role.id);
    const totals = summarizeRange({ habits: roleHabits, checksByHabit, startDate, endDate, today });
    return { role, habits: roleHabits, ...totals };
  });
}

/** Returns `startDate` and the summarizeRange totals of each recent ISO week, oldest first. */
export function summarizeRecentWeeks({ habits, checksByHabit, today }) {
  return Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const ageInWeeks = TREND_WEEK_COUNT - 1 - index;
    const startDate = addDays(getWeekStart(today), -ageInWeeks * DAYS_PER_WEEK);
    const endDate = getWeekEnd(startDate);
    return { startDate, ...summarizeRange({ habits, checksByHabit, startDate, endDate, today }) };
  });
}
