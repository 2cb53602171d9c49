import assert from 'node:assert/strict';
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

const HOUR_MS = 3_600_000;

const app = await createTestApp();

function buildTimestamp(offsetHours) {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}

function buildHabitMutation(habitOverrides, mutationOverrides) {
  return buildMutation([buildChange('habit', buildHabitData(habitOverrides))], mutationOverrides);
}

async function listHabitNames(member) {
  return listRecordData(await member.sync(), 'habit').map(({ name }) => name);
}

test('a known mutation id applies nothing', async () => {
  const member = await createMember(app);
  const mutation = buildHabitMutation({ name: 'Read' });
  await member.sync([mutation]);

  await member.sync([buildHabitMutation({ name: 'Other' }, { id: mutation.id })]);

  assert.deepEqual(await listHabitNames(member), ['Read']);
});

test('a known mutation id gets its stored result', async () => {
  const member = await createMember(app);
  await member.sync([buildHabitMutation({ name: '' }, { id: 'first' })]);

  const { results } = await member.sync([buildHabitMutation({}, { id: 'first' })]);

  assert.deepEqual(results, [{ id: 'first', status: 'rejected', code: 'INVALID_MUTATION' }]);
});

test('a malformed mutation is rejected alone', async () => {
  const member = await createMember(app);

  const { results } = await member.sync([
    { id: 'malformed', changes: [null, 5] },
    buildHabitMutation(),
  ]);

  assert.deepEqual(
    results.map(({ status }) => status),
    ['rejected', 'applied'],
  );
});

test('a rejected change undoes the earlier changes of its mutation', async () => {
  const member = await createMember(app);
  const habitId = await createHabit(member);
  const changes = [getUtcToday(), '2020-01-01'].map((date) =>
    buildChange('habitCheck', { habitId, date }),
  );

  const response = await member.sync([buildMutation(changes)]);

  assert.deepEqual(listRecordData(response, 'habitCheck'), []);
  assert.equal(listRecordData(response, 'user')[0].xpTotal, 0);
});

test('an older edit is superseded', async () => {
  const member = await createMember(app);
  const id = await createHabit(member);

  const { results } = await member.sync([
    buildHabitMutation({ id }, { updatedAt: buildTimestamp(-1) }),
  ]);

  assert.equal(results[0].status, 'superseded');
});

test('a superseded edit gets the current record even when the cursor is past it', async () => {
  const member = await createMember(app);
  const id = await createHabit(member, { name: 'Newer' });
  const { cursor } = await member.sync();

  const response = await member.sync(
    [buildHabitMutation({ id }, { updatedAt: buildTimestamp(-1) })],
    { cursor },
  );

  assert.equal(listRecordData(response, 'habit')[0].name, 'Newer');
});

test('an older deletion removes a UUID-keyed record', async () => {
  const member = await createMember(app);
  const id = await createHabit(member);

  await member.sync([
    buildMutation([buildDeletion('habit', { id })], { updatedAt: buildTimestamp(-1) }),
  ]);

  assert.deepEqual(await listHabitNames(member), []);
});

test('a newer edit does not restore a deleted UUID-keyed record', async () => {
  const member = await createMember(app);
  const id = await createHabit(member);
  await member.sync([buildMutation([buildDeletion('habit', { id })])]);

  await member.sync([buildHabitMutation({ id }, { updatedAt: buildTimestamp(1) })]);

  assert.deepEqual(await listHabitNames(member), []);
});

test('a deletion reaches another phone as a tombstone that holds only the key', async () => {
  const member = await createMember(app);
  const id = await createHabit(member);
  const { cursor } = await member.sync();
  const deletion = buildMutation([buildDeletion('habit', { id })]);
  await member.sync([deletion]);

  const { records } = await member.sync([], { cursor });

  assert.deepEqual(records, [
    { type: 'habit', updatedAt: deletion.updatedAt, deleted: true, data: { id } },
  ]);
});

test('a mutation stamped 25 hours ahead is rejected', async () => {
  const member = await createMember(app);

  const { results } = await member.sync([
    buildHabitMutation({}, { updatedAt: buildTimestamp(25) }),
  ]);

  assert.equal(results[0].code, 'CLOCK_AHEAD');
});

for (const type of ['user', 'chapter']) {
  test(`the ${type} record is read-only`, async () => {
    const member = await createMember(app);
    const [data] = listRecordData(await member.sync(), type);

    const { results } = await member.sync([buildMutation([buildChange(type, data)])]);

    assert.equal(results[0].code, 'UNSUPPORTED_CHANGE');
  });
}

test('two pages hold every check once, even when the first request also wrote', async () => {
  const member = await createMember(app, { closedChapterCount: 8, seeders: ['habits'] });

  const firstPage = await member.sync([buildHabitMutation()]);
  const secondPage = await member.sync([], { cursor: firstPage.cursor });

  const checks = [firstPage, secondPage].flatMap((page) => listRecordData(page, 'habitCheck'));
  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.equal(checks.length * 10, member.user.xpTotal);
});

test('a cursor from before a database restore gets every record again', async () => {
  const member = await createMember(app);

  const response = await member.sync([], { cursor: 1_000_000 });

  assert.deepEqual(
    response.records.map(({ type }) => type),
    ['user', 'chapter'],
  );
});

test('a request with 201 mutations is refused', async () => {
  const member = await createMember(app);

  const body = await member.sync(Array.from({ length: 201 }, () => buildHabitMutation()));

  assert.equal(body.code, 'INVALID_REQUEST');
});
