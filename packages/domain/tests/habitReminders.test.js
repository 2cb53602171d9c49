import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planHabitReminders } from '../src/habitReminders.js';
import { EVERY_DAY } from '../src/schedule.js';

const MONDAY = '2027-03-08';

function buildHabit({ days = [1, 3], ...overrides } = {}) {
  const scheduleHistory = [{ startDate: '2027-03-01', days }];
  return {
    id: 'train',
    reminderTime: '18:00',
    paused: false,
    archived: false,
    scheduleHistory,
    ...overrides,
  };
}

function listReminders(habits, { checksByHabit = {}, timeOfDay = '12:00' } = {}) {
  const reminders = planHabitReminders({ habits, checksByHabit, today: MONDAY, timeOfDay });
  return reminders.map(({ habit, date }) => `${date} ${habit.id}`);
}

test('plans only scheduled dates', () => {
  const reminders = listReminders([buildHabit()]);

  assert.deepEqual(reminders.slice(0, 3), [
    '2027-03-08 train',
    '2027-03-10 train',
    '2027-03-15 train',
  ]);
});

test('skips a date that has a check', () => {
  const checksByHabit = { train: new Map([[MONDAY, 10]]) };

  assert.equal(listReminders([buildHabit()], { checksByHabit })[0], '2027-03-10 train');
});

test('skips today from the minute of the reminder', () => {
  assert.equal(listReminders([buildHabit()], { timeOfDay: '18:00' })[0], '2027-03-10 train');
});

test('plans nothing for a paused habit', () => {
  assert.deepEqual(listReminders([buildHabit({ paused: true })]), []);
});

test('plans nothing for an archived habit', () => {
  assert.deepEqual(listReminders([buildHabit({ archived: true })]), []);
});

test('plans nothing without a reminder time', () => {
  assert.deepEqual(listReminders([buildHabit({ reminderTime: null })]), []);
});

test('keeps the earliest 50 reminders', () => {
  const habits = [
    buildHabit({ id: 'evening', days: EVERY_DAY, reminderTime: '21:00' }),
    buildHabit({ id: 'morning', days: EVERY_DAY, reminderTime: '07:00' }),
  ];

  const reminders = listReminders(habits);

  assert.deepEqual(reminders.slice(48), ['2027-04-01 evening', '2027-04-02 morning']);
});
