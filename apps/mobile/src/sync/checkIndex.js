// `checksByHabit` maps a habit id to a Map from date to `xpAwarded`, as the domain package expects.

import { getHabitChecks } from '@daystone/domain/completion';

/** Applies check `records`. A habit whose checks are unchanged keeps the identity of its Map. */
export function updateCheckIndex(checksByHabit, records) {
  const changedChecks = {};
  for (const { deleted, data } of records) {
    const { habitId, date } = data;
    const checks = changedChecks[habitId] ?? getHabitChecks(checksByHabit, habitId);
    if (checks.get(date) === (deleted ? undefined : data.xpAwarded)) continue;

    changedChecks[habitId] ??= new Map(checks);
    if (deleted) changedChecks[habitId].delete(date);
    else changedChecks[habitId].set(date, data.xpAwarded);
  }
  const hasChanges = Object.keys(changedChecks).length > 0;
  return hasChanges ? { ...checksByHabit, ...changedChecks } : checksByHabit;
}
