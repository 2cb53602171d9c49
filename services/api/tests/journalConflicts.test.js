import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { buildEntryEdit } from './support/journal.js';
import {
  buildChange,
  buildDeletion,
  buildMutation,
  getUtcToday,
  listRecordData,
} from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const today = getUtcToday();

const EARLIER_EDIT = { deviceId: 'phone-a', draftId: 'a', minute: 1, body: 'Ran\nCalled Dad' };
const LATER_EDIT = { deviceId: 'phone-b', draftId: 'b', minute: 2, body: 'Ran\nRead' };

function getTimestamp(minute) {
  return `${today}T00:0${minute}:00.000Z`;
}

/** Creates a member whose entry reads "Ran" at minute 0, then syncs `edits` in order. */
async function syncEdits(edits) {
  const member = await createMember(app);
  const firstEdit = { deviceId: 'phone-a', minute: 0, body: 'Ran' };
  for (const { deviceId, minute, baseMinute = 0, ...data } of [firstEdit, ...edits]) {
    const mutation = buildEntryEdit(
      { baseUpdatedAt: getTimestamp(baseMinute), ...data },
      { updatedAt: getTimestamp(minute) },
    );
    await member.sync([mutation], { deviceId });
  }
  return member;
}

async function listConflicts(member) {
  return listRecordData(await member.sync(), 'journalConflict');
}

async function readBodies(member) {
  const [entry] = listRecordData(await member.sync(), 'journalEntry');
  return { entry: entry.body, conflicts: (await listConflicts(member)).map(({ body }) => body) };
}

for (const [order, arrangeEdits] of [
  ['earlier edit first', (earlier, later) => [earlier, later]],
  ['later edit first', (earlier, later) => [later, earlier]],
]) {
  test(`the later edit wins and the other is kept (${order})`, async () => {
    const member = await syncEdits(arrangeEdits(EARLIER_EDIT, LATER_EDIT));

    assert.deepEqual(await readBodies(member), {
      entry: 'Ran\nRead',
      conflicts: ['Ran\nCalled Dad'],
    });
  });

  test(`a conflict has the draftId of its text (${order})`, async () => {
    const member = await syncEdits(arrangeEdits(EARLIER_EDIT, LATER_EDIT));

    assert.equal((await listConflicts(member))[0].draftId, 'a');
  });

  test(`a later deletion keeps the text that it had not seen (${order})`, async () => {
    const member = await syncEdits(arrangeEdits(EARLIER_EDIT, { ...LATER_EDIT, body: '' }));

    assert.deepEqual(await readBodies(member), { entry: '', conflicts: ['Ran\nCalled Dad'] });
  });

  test(`blank losing text is not kept (${order})`, async () => {
    const member = await syncEdits(arrangeEdits({ ...EARLIER_EDIT, body: ' \n' }, LATER_EDIT));

    assert.deepEqual(await readBodies(member), { entry: 'Ran\nRead', conflicts: [] });
  });

  test(`equal bodies do not conflict (${order})`, async () => {
    const member = await syncEdits(
      arrangeEdits({ ...EARLIER_EDIT, body: 'Ran\nRead' }, LATER_EDIT),
    );

    assert.deepEqual(await listConflicts(member), []);
  });

  test(`a losing draft that goes on to win swaps with the entry (${order})`, async () => {
    const member = await syncEdits([
      ...arrangeEdits(EARLIER_EDIT, LATER_EDIT),
      { ...EARLIER_EDIT, minute: 3, body: 'Ran\nCalled Dad twice' },
    ]);

    assert.deepEqual(await readBodies(member), {
      entry: 'Ran\nCalled Dad twice',
      conflicts: ['Ran\nRead'],
    });
  });
}

test('a draft that loses twice is kept once, with its last text', async () => {
  const member = await syncEdits([
    { ...LATER_EDIT, minute: 5 },
    EARLIER_EDIT,
    { ...EARLIER_EDIT, minute: 3, body: 'Ran\nCalled Dad twice' },
  ]);

  assert.deepEqual((await readBodies(member)).conflicts, ['Ran\nCalled Dad twice']);
});

test('a new draft leaves the conflict of an earlier draft', async () => {
  const member = await syncEdits([
    EARLIER_EDIT,
    LATER_EDIT,
    { deviceId: 'phone-a', draftId: 'c', baseMinute: 2, minute: 3, body: 'Ran\nRead\nSlept' },
  ]);

  assert.deepEqual((await readBodies(member)).conflicts, ['Ran\nCalled Dad']);
});

test('an edit without a base or a draftId keeps the text that it replaces', async () => {
  const member = await syncEdits([
    { deviceId: 'phone-b', baseUpdatedAt: undefined, minute: 1, body: 'Read' },
    { deviceId: 'phone-b', baseUpdatedAt: undefined, minute: 2, body: 'Read more' },
  ]);

  assert.deepEqual(await readBodies(member), { entry: 'Read more', conflicts: ['Ran'] });
});

test('an edit based on the stored version does not conflict', async () => {
  const member = await syncEdits([EARLIER_EDIT, { ...LATER_EDIT, baseMinute: 1 }]);

  assert.deepEqual(await listConflicts(member), []);
});

test('one phone alone never conflicts', async () => {
  const member = await syncEdits([EARLIER_EDIT, { ...LATER_EDIT, deviceId: 'phone-a' }]);

  assert.deepEqual(await listConflicts(member), []);
});

test('a replayed losing edit adds no second conflict', async () => {
  const member = await syncEdits([LATER_EDIT]);
  const mutation = buildEntryEdit({ body: 'Called Dad' }, { updatedAt: getTimestamp(1) });
  await member.sync([mutation]);

  await member.sync([mutation]);

  assert.deepEqual((await readBodies(member)).conflicts, ['Called Dad']);
});

test('deleting a conflict erases its text', async () => {
  const member = await syncEdits([EARLIER_EDIT, LATER_EDIT]);
  const [{ id }] = await listConflicts(member);

  await member.sync([buildMutation([buildDeletion('journalConflict', { id })])]);

  const row = await app.db('journal_conflicts').where({ id }).first('deleted', 'body');
  assert.deepEqual(row, { deleted: true, body: '' });
});

test('another user cannot delete a conflict', async () => {
  const member = await syncEdits([EARLIER_EDIT, LATER_EDIT]);
  const [{ id }] = await listConflicts(member);
  const otherMember = await createMember(app);

  await otherMember.sync([buildMutation([buildDeletion('journalConflict', { id })])]);

  assert.deepEqual((await readBodies(member)).conflicts, ['Ran\nCalled Dad']);
});

test('the app cannot create a conflict', async () => {
  const member = await createMember(app);
  const data = { id: randomUUID(), date: today, body: 'Ran', draftId: null };

  const response = await member.sync([buildMutation([buildChange('journalConflict', data)])]);

  assert.equal(response.results[0].code, 'UNSUPPORTED_CHANGE');
});
