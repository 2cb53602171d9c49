import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateUser } from '../src/db/users.js';
import { accountExportSchema } from '../src/schemas/account.js';
import { compileJsonValidator } from '../src/schemas/validators.js';
import { RECORD_TYPES } from '../src/services/sync/registry.js';
import { createActiveMember } from './support/activeMember.js';
import { createMember } from './support/clients.js';
import { buildChange, buildDeletion, buildMutation, createHabit } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const { member, otherMember } = await createActiveMember(app);
await updateUser(app.db, member.user.id, { appleRefreshToken: 'encrypted-token' });
const { body: accountExport } = await member.get('/me/export');

test('the export matches its documented schema', () => {
  const validateExport = compileJsonValidator(accountExportSchema);

  validateExport(accountExport);

  assert.equal(validateExport.errors, null);
});

test('the export has records of every synced type', () => {
  const types = RECORD_TYPES.map(({ type }) => type);

  const emptyTypes = types.filter((type) => accountExport.records[type].length === 0);

  assert.deepEqual(emptyTypes, []);
});

test('the export lists roles as strings', async () => {
  const newMember = await createMember(app);
  const roles = { section: 'roles', value: [{ id: randomUUID(), name: 'Father' }] };
  await newMember.sync([buildMutation([buildChange('identitySection', roles)])]);

  const { body } = await newMember.get('/me/export');

  assert.deepEqual(body.identity.roles, ['Father']);
});

for (const [description, rows, field, expected] of [
  ['posts', accountExport.community.posts, 'body', 'My post'],
  ['comments', accountExport.community.comments, 'body', 'My comment'],
  ['Pockets', accountExport.pockets, 'name', 'Leeds Pocket'],
  ['RSVPs', accountExport.rsvps, 'title', 'Sunrise hike'],
  ['subscriptions', accountExport.subscriptions, 'productId', 'yearly'],
  ['Future Self messages', accountExport.futureSelf.messages, 'content', 'What next?'],
  ['reported replies', accountExport.futureSelf.reports, 'reply', 'Give up.'],
]) {
  test(`the export has the user’s ${description}`, () => {
    const values = rows.map((row) => row[field]);

    assert.deepEqual(values, [expected]);
  });
}

test('the export omits the Apple refresh token', () => {
  assert.doesNotMatch(JSON.stringify(accountExport), /encrypted-token/);
});

test('the export omits the records of other users', async () => {
  const { body } = await otherMember.get('/me/export');

  assert.deepEqual(body.records.journalEntry, []);
});

test('the export omits deleted records', async () => {
  const newMember = await createMember(app);
  const id = await createHabit(newMember);
  await newMember.sync([buildMutation([buildDeletion('habit', { id })])]);

  const { body } = await newMember.get('/me/export');

  assert.deepEqual(body.records.habit, []);
});
