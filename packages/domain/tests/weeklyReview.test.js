import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findHabitExtremes, listHabitWeeks, summarizeWeek } from '../src/weeklyReview.js';
import { buildDailyHabits } from './support/dailyHabits.js';

const FIRST_WEEK = { weekStart: '2027-03-01', today: '2027-03-10' };

test('a week in progress is compared with the same days of the week before', () => {
  const history = buildDailyHabits({ read: ['2027-03-02', '2027-03-10'] });

  const { pointChange } = summarizeWeek({
    ...history,
    weekStart: '2027-03-08',
    today: '2027-03-10',
  });

  assert.equal(pointChange, 33);
});

test('a past week is compared with the whole week before', () => {
  const history = buildDailyHabits({ read: ['2027-03-02', '2027-03-14'] });

  const { pointChange } = summarizeWeek({
    ...history,
    weekStart: '2027-03-08',
    today: '2027-03-15',
  });

  assert.equal(pointChange, 14);
});

test('the first week has no comparison', () => {
  const history = buildDailyHabits({ read: ['2027-03-01', '2027-03-07'] });

  assert.equal(summarizeWeek({ ...history, ...FIRST_WEEK }).pointChange, null);
});

test('a habit has one status for each day of the week', () => {
  const history = buildDailyHabits({ read: ['2027-03-09', '2027-03-09'] });

  const [{ statuses }] = listHabitWeeks({
    ...history,
    weekStart: '2027-03-08',
    today: '2027-03-10',
  });

  assert.deepEqual(statuses, ['missed', 'kept', 'open', 'open', 'open', 'open', 'open']);
});

test('a habit is left out of the weeks before it existed', () => {
  const history = buildDailyHabits({ read: ['2027-03-08', '2027-03-09'] }, '2027-03-08');

  assert.deepEqual(listHabitWeeks({ ...history, ...FIRST_WEEK }), []);
});

test('the strongest and weakest habits have the highest and lowest rates', () => {
  const history = buildDailyHabits({
    read: ['2027-03-01', '2027-03-02'],
    train: ['2027-03-01', '2027-03-07'],
    plan: ['2027-03-01', '2027-03-04'],
  });

  const { strongest, weakest } = findHabitExtremes(listHabitWeeks({ ...history, ...FIRST_WEEK }));

  assert.deepEqual([strongest.habit.id, weakest.habit.id], ['train', 'read']);
});

test('no habit is the weakest when all rates are equal', () => {
  const history = buildDailyHabits({
    read: ['2027-03-01', '2027-03-07'],
    train: ['2027-03-01', '2027-03-07'],
  });

  assert.equal(findHabitExtremes(listHabitWeeks({ ...history, ...FIRST_WEEK })).weakest, null);
});
