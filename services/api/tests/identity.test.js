import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { loadIdentity } from '../src/services/identity.js';
import { createMember } from './support/clients.js';
import { buildChange, buildDeletion, buildMutation, listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const ITEM_ID = '6f1c1e0a-52c5-4c0e-9a53-0d6b3f0f7a11';
const EARLIER = { updatedAt: '2026-03-10T08:00:00.000Z' };
const LATER = { updatedAt: '2026-03-10T09:00:00.000Z' };

const app = await createTestApp();

function buildSectionMutation(section, value, overrides) {
  return buildMutation([buildChange('identitySection', { section, value })], overrides);
}

function buildItems(count, fields) {
  return Array.from({ length: count }, () => ({ id: randomUUID(), ...fields }));
}

async function closeFirstChapter(member) {
  const chapters = listRecordData(await member.sync(), 'chapter');
  const { id } = chapters.find(({ number }) => number === 1);
  const { body } = await member.post(`/chapters/${id}/close`, {
    reflection: '',
    rating: 4,
    nextIntention: 'Keep going',
    timeZone: 'UTC',
    isEarlyCloseConfirmed: true,
  });
  return body;
}

describe('syncing a section', () => {
  test('stores free text exactly as typed', async () => {
    const member = await createMember(app);

    const response = await member.sync([buildSectionMutation('why', '"For Zoë" 💪\nand ')]);

    assert.deepEqual(listRecordData(response, 'identitySection'), [
      { section: 'why', value: '"For Zoë" 💪\nand ' },
    ]);
  });

  test('keeps text that looks like JSON as text', async () => {
    const member = await createMember(app);

    await member.sync([buildSectionMutation('ikigai.love', '[42]')]);

    assert.equal((await loadIdentity(app.db, member.user.id)).ikigai.love, '[42]');
  });

  test('removes stray spaces from a role name', async () => {
    const member = await createMember(app);

    await member.sync([buildSectionMutation('roles', [{ id: ITEM_ID, name: ' Big  brother ' }])]);

    const { roles } = await loadIdentity(app.db, member.user.id);
    assert.deepEqual(roles, [{ id: ITEM_ID, name: 'Big brother' }]);
  });

  test('defaults the link of a pattern to null', async () => {
    const member = await createMember(app);

    await member.sync([buildSectionMutation('building', [{ id: ITEM_ID, text: 'Listen' }])]);

    const { building } = await loadIdentity(app.db, member.user.id);
    assert.deepEqual(building, [{ id: ITEM_ID, text: 'Listen', habitId: null }]);
  });

  test('counts an emoji as one character', async () => {
    const member = await createMember(app);

    const { results } = await member.sync([buildSectionMutation('why', '💪'.repeat(2000))]);

    assert.equal(results[0].status, 'applied');
  });

  test('keeps edits that two phones made to different Ikigai fields', async () => {
    const member = await createMember(app);
    await member.sync([buildSectionMutation('ikigai.love', 'Hills', LATER)]);

    await member.sync([buildSectionMutation('ikigai.goodAt', 'Maps', EARLIER)], {
      deviceId: 'phone-b',
    });

    const { ikigai } = await loadIdentity(app.db, member.user.id);
    assert.deepEqual([ikigai.love, ikigai.goodAt], ['Hills', 'Maps']);
  });

  test('keeps the later of two edits to one section', async () => {
    const member = await createMember(app);
    await member.sync([buildSectionMutation('why', 'Later', LATER)]);

    await member.sync([buildSectionMutation('why', 'Earlier', EARLIER)], { deviceId: 'phone-b' });

    assert.equal((await loadIdentity(app.db, member.user.id)).why, 'Later');
  });

  test('sends a section to its owner only', async () => {
    const owner = await createMember(app);
    const staff = await createMember(app, { role: 'staff' });
    await owner.sync([buildSectionMutation('why', 'Private')]);

    const response = await staff.sync();

    assert.deepEqual(listRecordData(response, 'identitySection'), []);
  });

  test('rejects the deletion of a section', async () => {
    const member = await createMember(app);
    const mutation = buildMutation([buildDeletion('identitySection', { section: 'why' })]);

    const { results } = await member.sync([mutation]);

    assert.equal(results[0].code, 'UNSUPPORTED_CHANGE');
  });

  const INVALID_SECTIONS = [
    ['an unknown section', 'ikigai.money', 'Text'],
    ['a why of 2,001 characters', 'why', 'a'.repeat(2001)],
    ['an Ikigai field of 1,001 characters', 'ikigai.centre', 'a'.repeat(1001)],
    ['a null why', 'why', null],
    ['a list as the why', 'why', []],
    ['text as the roles', 'roles', 'Father'],
    ['a blank role name', 'roles', buildItems(1, { name: '  ' })],
    ['a role name of 41 characters', 'roles', buildItems(1, { name: 'a'.repeat(41) })],
    ['21 roles', 'roles', buildItems(21, { name: 'Father' })],
    ['two roles with one id', 'roles', buildItems(2, { id: ITEM_ID, name: 'Father' })],
    ['a pattern of 121 characters', 'breaking', buildItems(1, { text: 'a'.repeat(121) })],
    ['21 patterns in one list', 'building', buildItems(21, { text: 'Listen' })],
    ['a habitId on a breaking pattern', 'breaking', buildItems(1, { text: 'a', habitId: null })],
  ];

  for (const [description, section, value] of INVALID_SECTIONS) {
    test(`rejects ${description}`, async () => {
      const member = await createMember(app);

      const { results } = await member.sync([buildSectionMutation(section, value)]);

      assert.equal(results[0].code, 'INVALID_MUTATION');
    });
  }
});

describe('closing a chapter', () => {
  test('stores a snapshot of the identity', async () => {
    const member = await createMember(app);
    await member.sync([
      buildSectionMutation('roles', [{ id: ITEM_ID, name: 'Father' }]),
      buildSectionMutation('ikigai.centre', 'Teach'),
    ]);

    const { closedChapter } = await closeFirstChapter(member);

    assert.deepEqual(closedChapter.identitySnapshot, {
      roles: [{ id: ITEM_ID, name: 'Father' }],
      why: '',
      ikigai: { love: '', goodAt: '', paidFor: '', worldNeeds: '', centre: 'Teach' },
      breaking: [],
      building: [],
    });
  });

  test('starts the next chapter without a snapshot', async () => {
    const member = await createMember(app);

    const { nextChapter } = await closeFirstChapter(member);

    assert.equal(nextChapter.identitySnapshot, null);
  });

  test('keeps the snapshot when the chapter is closed again after an edit', async () => {
    const member = await createMember(app);
    await member.sync([buildSectionMutation('why', 'Before', EARLIER)]);
    await closeFirstChapter(member);
    await member.sync([buildSectionMutation('why', 'After', LATER)]);

    const { closedChapter } = await closeFirstChapter(member);

    assert.equal(closedChapter.identitySnapshot.why, 'Before');
  });

  test('syncs the snapshot with the chapter', async () => {
    const member = await createMember(app, { closedChapterCount: 1, seeders: ['identity'] });

    const chapters = listRecordData(await member.sync(), 'chapter');

    const { identitySnapshot } = chapters.find(({ status }) => status === 'closed');
    assert.equal(identitySnapshot.why, 'So my kids grow up with a father who is around.');
  });
});
