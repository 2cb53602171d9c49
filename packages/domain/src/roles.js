import { summarizeRange } from './completion.js';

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
