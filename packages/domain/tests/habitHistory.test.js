import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  classifyWeekdayPattern,
  countHistoryPages,
  getHistoryPageRange,
  summarizeHabitWeekdays,
} from '../src/habitHistory.js';
import { buildDailyHabits } from './support/dailyHabits.js';

const TODAY = '2027-03-10';

function buildHistory(checkRange, startDate) {
  const { habits, checksByHabit } = buildDailyHabits({ read: checkRange }, startDate);
  return { habit: habits[0], checkedDates: checksByHabit.read, today: TODAY };
}

/** `keptCounts` start on Monday. */
function classifyCounts(keptCounts, dueCount = 12) {
  return classifyWeekdayPattern(
    keptCounts.map((keptCount, index) => ({
      weekday: index + 1,
      keptCount,
      dueCount,
      completionRate: keptCount / dueCount,
    })),
  );
}

test('the first history page ends with the current week', () => {
  assert.deepEqual(getHistoryPageRange(TODAY, 0), {
    startDate: '2026-11-30',
    endDate: '2027-03-14',
  });
});

test('the second history page ends the day before the first starts', () => {
  assert.equal(getHistoryPageRange(TODAY, 1).endDate, '2026-11-29');
});

test('a habit created on the first date of a page needs no earlier page', () => {
  assert.equal(countHistoryPages(buildHistory(['2026-11-30', TODAY], '2026-11-30')), 1);
});

test('a check dated before the creation extends the history', () => {
  assert.equal(countHistoryPages(buildHistory(['2026-11-29', TODAY], '2026-11-30')), 2);
});

test('weekday rates ignore an open today and dates before the creation', () => {
  const summaries = summarizeHabitWeekdays(buildHistory(['2027-03-01', '2027-03-06']));

  assert.deepEqual(
    summaries.map(({ completionRate }) => completionRate),
    [0.5, 0.5, 1, 1, 1, 1, 0],
  );
});

test('two weeks are too few for a weekday pattern', () => {
  assert.deepEqual(classifyCounts([2, 0, 2], 2), { kind: 'insufficient' });
});

test('a pattern without a miss is perfect', () => {
  assert.deepEqual(classifyCounts([12, 12, 12]), { kind: 'perfect' });
});

test('a weekly habit has no weekday to compare with', () => {
  assert.equal(classifyCounts([9]).kind, 'single');
});

test('a weekday well below the others is weak', () => {
  assert.deepEqual(classifyCounts([11, 12, 11, 11, 7]), { kind: 'weak', weekdays: [5] });
});

test('two tied weekdays are both weak', () => {
  assert.deepEqual(classifyCounts([6, 12, 11, 11, 6]), { kind: 'weak', weekdays: [1, 5] });
});

test('one further miss does not make a weekday weak', () => {
  assert.deepEqual(classifyCounts([12, 12, 11]), { kind: 'even' });
});

test('a habit that was never kept has no weak weekday', () => {
  assert.deepEqual(classifyCounts([0, 0]), { kind: 'even' });
});
