// `checksByHabit` maps a habit id to a Map from date to `xpAwarded`. A habit without checks may
// have no entry.

import { getEarlierDate, listDates } from './dates.js';
import { getHabitDayStatus } from './streaks.js';

const NO_CHECKS = new Map();

export function getHabitChecks(checksByHabit, habitId) {
  return checksByHabit[habitId] ?? NO_CHECKS;
}

/** Returns `keptCount / dueCount`, or null when nothing was due. */
export function calculateCompletionRate({ keptCount, dueCount }) {
  return dueCount === 0 ? null : keptCount / dueCount;
}

function createTotals() {
  return { keptCount: 0, dueCount: 0, checkCount: 0, xp: 0 };
}

function addHabitDay(totals, habitDay) {
  const status = getHabitDayStatus(habitDay);
  if (status === 'kept') totals.keptCount += 1;
  if (status === 'kept' || status === 'missed') totals.dueCount += 1;
  if (status === 'kept' || status === 'extra') {
    totals.checkCount += 1;
    totals.xp += habitDay.checkedDates.get(habitDay.date);
  }
}

/**
 * Totals `habits` over `dates`. `dueCount` is kept plus missed days, so an unchecked `today` does
 * not lower `completionRate`. `checkCount` and `xp` include checks on unscheduled days.
 */
export function summarizeDates({ habits, checksByHabit, dates, today }) {
  const totals = createTotals();
  for (const habit of habits) {
    const checkedDates = getHabitChecks(checksByHabit, habit.id);
    for (const date of dates) addHabitDay(totals, { habit, checkedDates, date, today });
  }
  return { ...totals, completionRate: calculateCompletionRate(totals) };
}

/** Returns the counts of summarizeDates separately for each of `dates`, in the same order. */
export function listDailyTotals({ habits, checksByHabit, dates, today }) {
  const dailyTotals = dates.map(createTotals);
  for (const habit of habits) {
    const checkedDates = getHabitChecks(checksByHabit, habit.id);
    dates.forEach((date, index) => {
      addHabitDay(dailyTotals[index], { habit, checkedDates, date, today });
    });
  }
  return dailyTotals;
}

/** Returns the `checkCount` of summarizeDates without the cost of evaluating schedules. */
export function countChecks({ habits, checksByHabit, dates }) {
  let checkCount = 0;
  for (const habit of habits) {
    const checkedDates = getHabitChecks(checksByHabit, habit.id);
    checkCount += dates.filter((date) => checkedDates.has(date)).length;
  }
  return checkCount;
}

/** Applies summarizeDates to `startDate` through `endDate`, ignoring dates after `today`. */
export function summarizeRange({ habits, checksByHabit, startDate, endDate, today }) {
  const dates = listDates(startDate, getEarlierDate(endDate, today));
  return summarizeDates({ habits, checksByHabit, dates, today });
}

/** Lists `{ habit, status }` for each habit that is scheduled or checked on `date`. */
export function listHabitStatuses({ habits, checksByHabit, date, today }) {
  return habits
    .map((habit) => {
      const checkedDates = getHabitChecks(checksByHabit, habit.id);
      return { habit, status: getHabitDayStatus({ habit, checkedDates, date, today }) };
    })
    .filter(({ status }) => status !== 'unscheduled');
}

/** Returns the progress of one date. Unlike in summarizeDates, open habits count as due. */
export function summarizeDay({ habits, checksByHabit, date }) {
  const statuses = listHabitStatuses({ habits, checksByHabit, date, today: date });
  const keptCount = statuses.filter(({ status }) => status === 'kept').length;
  const dueCount = statuses.filter(({ status }) => status !== 'extra').length;
  return { keptCount, dueCount, completionRate: calculateCompletionRate({ keptCount, dueCount }) };
}
