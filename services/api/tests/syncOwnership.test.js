import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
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

async function createTwoMembers() {
  const owner = await createMember(app);
  const habitId = await createHabit(owner, { name: 'Private' });
  return { owner, habitId, otherMember: await createMember(app) };
}

test('naming the habit of another user does not return it', async () => {
  const { habitId, otherMember } = await createTwoMembers();

  const response = await otherMember.sync([buildMutation([buildChange('habit', { id: habitId })])]);

  assert.deepEqual(listRecordData(response, 'habit'), []);
});

test('writing the id of another user’s habit leaves that habit unchanged', async () => {
  const { owner, habitId, otherMember } = await createTwoMembers();

  await createHabit(otherMember, { id: habitId, name: 'Changed' });

  assert.equal(listRecordData(await owner.sync(), 'habit')[0].name, 'Private');
});

test('a user cannot delete the habit of another', async () => {
  const { owner, habitId, otherMember } = await createTwoMembers();

  await otherMember.sync([buildMutation([buildDeletion('habit', { id: habitId })])]);

  assert.equal(listRecordData(await owner.sync(), 'habit').length, 1);
});

test('a user cannot check the habit of another', async () => {
  const { habitId, otherMember } = await createTwoMembers();

  const { results } = await otherMember.sync([
    buildMutation([buildChange('habitCheck', { habitId, date: getUtcToday() })]),
  ]);

  assert.equal(results[0].code, 'HABIT_NOT_FOUND');
});

test('a habit cannot refer to the focus area of another user', async () => {
  const { owner, otherMember } = await createTwoMembers();
  const focusArea = { id: randomUUID(), name: 'Study', color: '#3E8E86' };
  await owner.sync([buildMutation([buildChange('focusArea', focusArea)])]);

  const { results } = await otherMember.sync([
    buildMutation([buildChange('habit', buildHabitData({ focusAreaId: focusArea.id }))]),
  ]);

  assert.equal(results[0].code, 'FOCUS_AREA_NOT_FOUND');
});

test('a record belongs to its sender, whatever userId it names', async () => {
  const { owner, otherMember } = await createTwoMembers();
  const focusArea = { id: randomUUID(), name: 'Study', color: '#3E8E86', archived: false };

  const response = await otherMember.sync([
    buildMutation([buildChange('focusArea', { ...focusArea, userId: owner.user.id })]),
  ]);

  assert.deepEqual(listRecordData(response, 'focusArea'), [focusArea]);
});
