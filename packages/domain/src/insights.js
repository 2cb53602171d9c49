// Each insight is null while there is too little data to support a reading.

import { filterByDateRange, isWrittenEntry } from './activity.js';
import { calculateCompletionRate, countChecks, listDailyTotals } from './completion.js';
import { DAYS_PER_WEEK, getWeekday, listDates } from './dates.js';
import { summarizeFocusAreas } from './deepWorkSummary.js';
import { classifyWeekdayPattern } from './habitHistory.js';
import { groupDaysByPeriod } from './insightRanges.js';
import { listRoleHabits } from './roles.js';
import { ISO_WEEKDAY_ORDER } from './schedule.js';

export const MIN_INSIGHT_DAYS = 7;

const MIN_TREND_PERIODS = 3;
const MIN_SIGNIFICANT_POINT_CHANGE = 3;

function sumField(items, field) {
  return items.reduce((total, item) => total + item[field], 0);
}

/** Every habit insight but the role effort sums these, so schedules are evaluated only once. */
function listDays({ habits, checksByHabit, dates, today }) {
  return listDailyTotals({ habits, checksByHabit, dates, today }).map(
    ({ keptCount, dueCount, xp }, index) => ({ date: dates[index], keptCount, dueCount, xp }),
  );
}

function sumCompletion(items) {
  const counts = { keptCount: sumField(items, 'keptCount'), dueCount: sumField(items, 'dueCount') };
  return { ...counts, completionRate: calculateCompletionRate(counts) };
}

function summarizePeriod(days) {
  return {
    ...sumCompletion(days),
    startDate: days[0].date,
    dayCount: days.length,
    xp: sumField(days, 'xp'),
  };
}

export function calculateWeeklyAverage(total, dayCount) {
  return (total * DAYS_PER_WEEK) / dayCount;
}

/** Returns 'up', 'down' or 'steady'. It compares whole percentages, as the screen shows them. */
export function classifyRateChange(earlierRate, laterRate) {
  const pointChange = Math.round(laterRate * 100) - Math.round(earlierRate * 100);
  if (Math.abs(pointChange) < MIN_SIGNIFICANT_POINT_CHANGE) return 'steady';
  return pointChange > 0 ? 'up' : 'down';
}

/** Compares the earlier half of the periods in which a habit was due with the later half. */
function calculateCompletionTrend(periods) {
  const ratedPeriods = periods.filter(({ dueCount }) => dueCount > 0);
  if (ratedPeriods.length < MIN_TREND_PERIODS) return null;
  if (sumField(ratedPeriods, 'dayCount') < MIN_INSIGHT_DAYS) return null;

  const middleIndex = Math.floor(ratedPeriods.length / 2);
  const earlierRate = sumCompletion(ratedPeriods.slice(0, middleIndex)).completionRate;
  const laterRate = sumCompletion(ratedPeriods.slice(middleIndex)).completionRate;
  // The current period is at 100% after its first check, so it cannot be the best one yet.
  const pastPeriods = ratedPeriods.filter((period) => period !== periods.at(-1));
  return {
    points: periods.map(({ startDate, completionRate }) => ({ startDate, value: completionRate })),
    direction: classifyRateChange(earlierRate, laterRate),
    earlierRate,
    laterRate,
    bestRate: Math.max(...pastPeriods.map(({ completionRate }) => completionRate)),
  };
}

function calculateWeekdayPattern(days) {
  const daysByWeekday = new Map(ISO_WEEKDAY_ORDER.map((weekday) => [weekday, []]));
  for (const day of days) daysByWeekday.get(getWeekday(day.date)).push(day);
  const summaries = ISO_WEEKDAY_ORDER.map((weekday) => ({
    weekday,
    ...sumCompletion(daysByWeekday.get(weekday)),
  }));
  const { kind, weekdays = [] } = classifyWeekdayPattern(summaries);
  if (kind === 'insufficient' || kind === 'single') return null;
  return { summaries, kind, weakWeekdays: weekdays };
}

/** Each point is the user's total XP at the end of a period. */
function calculateXpGrowth(periods, xpTotal) {
  const earnedXp = sumField(periods, 'xp');
  const dayCount = sumField(periods, 'dayCount');
  if (earnedXp === 0 || dayCount < MIN_INSIGHT_DAYS) return null;

  return {
    points: periods.map(({ startDate }, index) => ({
      startDate,
      value: xpTotal - sumField(periods.slice(index + 1), 'xp'),
    })),
    startXp: xpTotal - earnedXp,
    endXp: xpTotal,
    weeklyXp: Math.round(calculateWeeklyAverage(earnedXp, dayCount)),
  };
}

/** Lists each role's share of the checks that count toward a role, largest first. */
function calculateRoleEffort({ roles, habits, checksByHabit, dates }) {
  const roleCounts = roles.map((role) => ({
    role,
    checkCount: countChecks({ habits: listRoleHabits(habits, role.id), checksByHabit, dates }),
  }));
  const totalCount = sumField(roleCounts, 'checkCount');
  if (totalCount === 0) return null;
  return roleCounts
    .map(({ role, checkCount }) => ({ role, checkCount, share: checkCount / totalCount }))
    .sort((first, second) => second.checkCount - first.checkCount);
}

function calculateLongestRun(dates, writtenDates) {
  let runLength = 0;
  let longestRun = 0;
  for (const date of dates) {
    runLength = writtenDates.has(date) ? runLength + 1 : 0;
    longestRun = Math.max(longestRun, runLength);
  }
  return longestRun;
}

/** As with habits, `today` counts only once it is written. */
function calculateJournalConsistency({ dates, dayGroups, writtenDates, today }) {
  if (writtenDates.size === 0 || dates.length < MIN_INSIGHT_DAYS) return null;

  const periods = dayGroups.map((days) => ({
    startDate: days[0].date,
    keptCount: days.filter(({ date }) => writtenDates.has(date)).length,
    dueCount: days.filter(({ date }) => date < today || writtenDates.has(date)).length,
  }));
  return {
    points: periods.map((period) => ({
      startDate: period.startDate,
      value: calculateCompletionRate(period),
    })),
    writtenDayCount: writtenDates.size,
    dayCount: sumField(periods, 'dueCount'),
    longestRun: calculateLongestRun(dates, writtenDates),
  };
}

/** Calculates every insight for `range`, which ends today. `xpTotal` is the user's current XP. */
export function calculateInsights(records, range) {
  const { habits, checksByHabit, roles, entries, sessions, xpTotal } = records;
  const today = range.endDate;
  const dates = listDates(range.startDate, today);
  const days = listDays({ habits, checksByHabit, dates, today });
  const { unit, dayGroups } = groupDaysByPeriod(days);
  const periods = dayGroups.map(summarizePeriod);
  const writtenEntries = filterByDateRange(entries, range).filter(isWrittenEntry);
  const writtenDates = new Set(writtenEntries.map(({ date }) => date));
  const deepWork = summarizeFocusAreas(filterByDateRange(sessions, range));

  return {
    unit,
    totals: {
      completionRate: sumCompletion(periods).completionRate,
      xp: sumField(periods, 'xp'),
      entryCount: writtenDates.size,
      deepWorkMinutes: deepWork.totalMinutes,
    },
    completionTrend: calculateCompletionTrend(periods),
    weekdayPattern: calculateWeekdayPattern(days),
    xpGrowth: calculateXpGrowth(periods, xpTotal),
    roleEffort: calculateRoleEffort({ roles, habits, checksByHabit, dates }),
    focusAreaEffort: deepWork.totalMinutes > 0 ? deepWork.shares : null,
    journalConsistency: calculateJournalConsistency({ dates, dayGroups, writtenDates, today }),
  };
}
