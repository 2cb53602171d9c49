import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@daystone/domain/dates';
import { createMember } from './support/clients.js';
import {
  buildChange,
  buildDeletion,
  buildHabitData,
  buildMutation,
  createHabit,
  getUtcToday,
  listRecordData,
} from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const today = getUtcToday();

async function applyChanges(member, changes) {
  return (await member.sync([buildMutation(changes)])).results[0];
}

async function createHabits(member, habitCount, overrides) {
  const habits = Array.from({ length: habitCount }, () => buildHabitData(overrides));
  await applyChanges(
    member,
    habits.map((habit) => buildChange('habit', habit)),
  );
  return habits;
}

test('a user cannot set the XP of a habit', async () => {
  const member = await createMember(app);

  await createHabit(member, { xp: 500 });

  assert.equal(listRecordData(await member.sync(), 'habit')[0].xp, 10);
});

test('a habit without a schedule history starts on the date of its mutation', async () => {
  const member = await createMember(app);

  await createHabit(member, { days: [1] });

  assert.deepEqual(listRecordData(await member.sync(), 'habit')[0].scheduleHistory, [
    { startDate: today, days: [1] },
  ]);
});

test('a habit without days is rejected', async () => {
  const result = await applyChanges(await createMember(app), [
    buildChange('habit', buildHabitData({ days: [] })),
  ]);

  assert.equal(result.code, 'INVALID_MUTATION');
});

test('a 21st active habit is rejected', async () => {
  const member = await createMember(app);
  await createHabits(member, 20);

  assert.equal(
    (await applyChanges(member, [buildChange('habit', buildHabitData())])).code,
    'HABIT_LIMIT',
  );
});

test('a habit can be renamed at the limit', async () => {
  const member = await createMember(app);
  const [habit] = await createHabits(member, 20);

  assert.equal(
    (await applyChanges(member, [buildChange('habit', { ...habit, name: 'Write' })])).status,
    'applied',
  );
});

test('a 21st check on one date is rejected', async () => {
  const member = await createMember(app);
  const habits = await createHabits(member, 21, { archived: true });

  const { results } = await member.sync(
    habits.map(({ id }) =>
      buildMutation([buildChange('habitCheck', { habitId: id, date: today })]),
    ),
  );

  assert.deepEqual(
    results.slice(19).map(({ code }) => code),
    [undefined, 'CHECK_LIMIT'],
  );
});

test('a backdated check three days before Chapter 1 is rejected', async () => {
  const member = await createMember(app);
  const date = addDays(today, -3);
  const change = buildChange('habitCheck', { habitId: await createHabit(member), date });

  const { results } = await member.sync([
    buildMutation([change], { updatedAt: `${date}T12:00:00Z` }),
  ]);

  assert.equal(results[0].code, 'CHECK_BEFORE_FIRST_CHAPTER');
});

test('a habit with a check cannot be deleted', async () => {
  const member = await createMember(app);
  const habitId = await createHabit(member);
  await member.put(`/habits/${habitId}/checks/${today}`);

  assert.equal(
    (await applyChanges(member, [buildDeletion('habit', { id: habitId })])).code,
    'HABIT_HAS_CHECKS',
  );
});

test('checks around New Year score in their ISO week and calendar quarter', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2027-01-05T12:00:00Z') });
  const member = await createMember(app, { chapterDay: 10 });
  const habitId = await createHabit(member);
  const mutations = ['2026-12-31', '2027-01-03', '2027-01-04'].map((date) =>
    buildMutation([buildChange('habitCheck', { habitId, date })], {
      updatedAt: `${date}T23:00:00-05:00`,
      timeZone: 'America/New_York',
    }),
  );

  await member.sync(mutations);

  const scores = await app
    .db('leaderboardScores')
    .where({ userId: member.user.id })
    .select('period', 'periodStart', 'xp')
    .orderBy('periodStart');
  assert.deepEqual(scores, [
    { period: 'quarter', periodStart: '2026-10-01', xp: 10 },
    { period: 'week', periodStart: '2026-12-28', xp: 20 },
    { period: 'quarter', periodStart: '2027-01-01', xp: 20 },
    { period: 'week', periodStart: '2027-01-04', xp: 10 },
  ]);
});
