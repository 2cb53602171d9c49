import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import {
  buildChange,
  buildDeletion,
  buildMutation,
  createHabit,
  listRecordData,
} from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const AREA = { id: randomUUID(), name: 'Business', color: '#E08A2B', archived: false };

function saveArea(member, overrides, options) {
  return member.sync(
    [buildMutation([buildChange('focusArea', { ...AREA, ...overrides })])],
    options,
  );
}

function deleteRecord(member, type, id) {
  return member.sync([buildMutation([buildDeletion(type, { id })])]);
}

function saveSession(member, overrides, mutationOverrides) {
  const session = {
    id: randomUUID(),
    focusAreaId: AREA.id,
    startedAt: '2026-03-10T09:00:00.000Z',
    endedAt: '2026-03-10T09:25:00.000Z',
    pausedSeconds: 0,
    ...overrides,
  };
  return member.sync([buildMutation([buildChange('deepWorkSession', session)], mutationOverrides)]);
}

async function createMemberWithArea() {
  const member = await createMember(app);
  await saveArea(member);
  return member;
}

function getSession(response) {
  return listRecordData(response, 'deepWorkSession')[0];
}

test('returns a saved session with its date and minutes', async () => {
  const id = randomUUID();

  const response = await saveSession(await createMemberWithArea(), { id });

  assert.deepEqual(getSession(response), {
    id,
    focusAreaId: AREA.id,
    date: '2026-03-10',
    startedAt: '2026-03-10T09:00:00.000Z',
    endedAt: '2026-03-10T09:25:00.000Z',
    pausedSeconds: 0,
    minutes: 25,
  });
});

test('computes minutes from the unpaused time and ignores the sent value', async () => {
  const response = await saveSession(await createMemberWithArea(), {
    pausedSeconds: 61,
    minutes: 200,
  });

  assert.equal(getSession(response).minutes, 23);
});

test('applies the four-hour limit to unpaused time', async () => {
  const overrides = { endedAt: '2026-03-10T14:00:00.000Z', pausedSeconds: 3600 };

  const response = await saveSession(await createMemberWithArea(), overrides);

  assert.equal(getSession(response).minutes, 240);
});

test('derives a missing date from the time zone of the mutation', async () => {
  const response = await saveSession(
    await createMemberWithArea(),
    {},
    { timeZone: 'Pacific/Honolulu' },
  );

  assert.equal(getSession(response).date, '2026-03-09');
});

test('keeps the sent date of a session that started in another time zone', async () => {
  const response = await saveSession(await createMemberWithArea(), { date: '2026-03-09' });

  assert.equal(getSession(response).date, '2026-03-09');
});

for (const [description, overrides, expectedCode] of [
  ['of 59 seconds', { endedAt: '2026-03-10T09:00:59.000Z' }, 'SESSION_TOO_SHORT'],
  ['that ends before it starts', { endedAt: '2026-03-10T08:00:00.000Z' }, 'SESSION_TOO_SHORT'],
  ['of 241 minutes', { endedAt: '2026-03-10T13:01:00.000Z' }, 'SESSION_TOO_LONG'],
  ['dated two days after its start', { date: '2026-03-12' }, 'INVALID_MUTATION'],
  ['with negative pausedSeconds', { pausedSeconds: -60 }, 'INVALID_MUTATION'],
]) {
  test(`rejects a session ${description}`, async () => {
    const response = await saveSession(await createMemberWithArea(), overrides);

    assert.equal(response.results[0].code, expectedCode);
  });
}

test('rejects a session in the focus area of another user', async () => {
  await createMemberWithArea();

  const response = await saveSession(await createMember(app));

  assert.equal(response.results[0].code, 'FOCUS_AREA_NOT_FOUND');
});

test('stores one session when two mutations carry its id', async () => {
  const member = await createMemberWithArea();
  const { id } = getSession(await saveSession(member));

  const response = await saveSession(member, { id });

  assert.equal(listRecordData(response, 'deepWorkSession').length, 1);
});

test('stores one focus area when two devices create the same id', async () => {
  const response = await saveArea(await createMemberWithArea(), {}, { deviceId: 'phone-b' });

  assert.deepEqual(listRecordData(response, 'focusArea'), [AREA]);
});

test('keeps the sessions of an archived focus area', async () => {
  const member = await createMemberWithArea();
  await saveSession(member);

  const response = await saveArea(member, { archived: true });

  assert.equal(getSession(response).minutes, 25);
});

test('deletes a focus area after its last session is deleted', async () => {
  const member = await createMemberWithArea();
  await deleteRecord(member, 'deepWorkSession', getSession(await saveSession(member)).id);

  const response = await deleteRecord(member, 'focusArea', AREA.id);

  assert.deepEqual(listRecordData(response, 'focusArea'), []);
});

test('rejects the deletion of a focus area that has a session', async () => {
  const member = await createMemberWithArea();
  await saveSession(member);

  const response = await deleteRecord(member, 'focusArea', AREA.id);

  assert.equal(response.results[0].code, 'FOCUS_AREA_IN_USE');
});

test('rejects the deletion of a focus area that has a habit', async () => {
  const member = await createMemberWithArea();
  await createHabit(member, { focusAreaId: AREA.id });

  const response = await deleteRecord(member, 'focusArea', AREA.id);

  assert.equal(response.results[0].code, 'FOCUS_AREA_IN_USE');
});

test('keeps a session whose focus area was deleted on another device', async () => {
  const member = await createMemberWithArea();
  await deleteRecord(member, 'focusArea', AREA.id);

  const response = await saveSession(member);

  assert.equal(getSession(response).minutes, 25);
});
