import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@daystone/domain/dates';
import { deleteExpiredRows } from '../src/db/expiredRows.js';
import { createMember } from './support/clients.js';
import {
  buildChange,
  buildDeletion,
  buildMutation,
  createHabit,
  getUtcToday,
  listRecordData,
} from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const today = getUtcToday();

async function createMemberWithHabit(overrides) {
  const member = await createMember(app, overrides);
  return { member, habitId: await createHabit(member) };
}

function buildCheck(habitId, date, overrides) {
  return buildMutation([buildChange('habitCheck', { habitId, date })], overrides);
}

async function runCleanupAtAge({ id }, ageInDays) {
  const createdAt = new Date(Date.now() - ageInDays * DAY_MS);
  await app.db('mutationResults').where({ id }).update({ createdAt });
  await deleteExpiredRows(app.db);
}

function buildUncheck(habitId, date, overrides) {
  return buildMutation([buildDeletion('habitCheck', { habitId, date })], overrides);
}

async function getXpTotal(member) {
  return (await member.get('/me')).body.xpTotal;
}

test('a check awards the XP of its habit', async () => {
  const { member, habitId } = await createMemberWithHabit();

  await member.sync([buildCheck(habitId, today)]);

  assert.equal(await getXpTotal(member), 10);
});

test('ignores an xpAwarded sent by the client', async () => {
  const { member, habitId } = await createMemberWithHabit();
  const change = buildChange('habitCheck', { habitId, date: today, xpAwarded: 9000 });

  const response = await member.sync([buildMutation([change])]);

  assert.deepEqual(listRecordData(response, 'habitCheck'), [
    { habitId, date: today, xpAwarded: 10 },
  ]);
});

test('checking the same date twice awards XP once', async () => {
  const { member, habitId } = await createMemberWithHabit();

  await member.sync([buildCheck(habitId, today), buildCheck(habitId, today)]);

  assert.equal(await getXpTotal(member), 10);
});

test('50 check and uncheck cycles leave 0 XP', async () => {
  const { member, habitId } = await createMemberWithHabit();
  const cycles = Array.from({ length: 50 }, () => [
    buildCheck(habitId, today),
    buildUncheck(habitId, today),
  ]);

  await member.sync(cycles.flat());

  assert.equal(await getXpTotal(member), 0);
});

test('unchecking subtracts the awarded XP after habit.xp has changed', async () => {
  const { member, habitId } = await createMemberWithHabit();
  await member.sync([buildCheck(habitId, today)]);
  await app.db('habits').where({ id: habitId }).update({ xp: 20 });

  await member.sync([buildUncheck(habitId, today)]);

  assert.equal(await getXpTotal(member), 0);
});

test('rejects a check dated three days before the mutation', async () => {
  const { member, habitId } = await createMemberWithHabit({ chapterDay: 10 });

  const { results } = await member.sync([buildCheck(habitId, addDays(today, -3))]);

  assert.equal(results[0].code, 'CHECK_OUTSIDE_WINDOW');
});

test('accepts a check that was made in time and synced four days later', async () => {
  const { member, habitId } = await createMemberWithHabit({ chapterDay: 10 });
  const date = addDays(today, -4);

  const { results } = await member.sync([
    buildCheck(habitId, date, { updatedAt: `${date}T12:00:00Z` }),
  ]);

  assert.equal(results[0].status, 'applied');
});

test('xpTotal equals the sum of checks after 200 concurrent checks and unchecks', async () => {
  const { member, habitId } = await createMemberWithHabit();
  const requests = Array.from({ length: 200 }, (_, index) => {
    const url = `/habits/${habitId}/checks/${addDays(today, -(index % 3))}`;
    return [member.put, member.delete][index % 2](url);
  });

  await Promise.all(requests);

  const checks = listRecordData(await member.sync(), 'habitCheck');
  assert.equal(await getXpTotal(member), checks.length * 10);
});

for (const [ageInDays, expectedStatus] of [
  [179, 'applied'],
  [181, 'superseded'],
]) {
  test(`a removed check that is replayed after ${ageInDays} days reports ${expectedStatus} and no XP`, async () => {
    const { member, habitId } = await createMemberWithHabit();
    const check = buildCheck(habitId, today, { updatedAt: `${today}T00:00:00Z` });
    await member.sync([check, buildUncheck(habitId, today)]);
    await runCleanupAtAge(check, ageInDays);

    const { results } = await member.sync([check]);

    assert.deepEqual([results[0].status, await getXpTotal(member)], [expectedStatus, 0]);
  });
}
