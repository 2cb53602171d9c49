import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@daystone/domain/dates';
import { range } from 'es-toolkit';
import { seed as seedPrompts } from '../seeds/prompts.js';
import { createClient, createMember } from './support/clients.js';
import { buildEntryEdit } from './support/journal.js';
import { buildDeletion, buildMutation, getUtcToday, listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const today = getUtcToday();
const yesterday = addDays(today, -1);

async function listPrompts() {
  return (await (await createMember(app)).get('/prompts')).body.items;
}

async function saveEntry(member, data) {
  return listRecordData(await member.sync([buildEntryEdit(data)]), 'journalEntry')[0];
}

test('lists one prompt for each of the 90 days, in order', async () => {
  const dayIndexes = (await listPrompts()).map(({ dayIndex }) => dayIndex);

  assert.deepEqual(dayIndexes, range(1, 91));
});

test('each prompt is a different single question', async () => {
  const texts = (await listPrompts()).map(({ text }) => text);

  assert.equal(new Set(texts.filter((text) => /^[^.?]+\?$/.test(text))).size, 90);
});

test('seeding again leaves the prompts unchanged', async () => {
  const expected = await listPrompts();

  await seedPrompts(app.db);

  assert.deepEqual(await listPrompts(), expected);
});

test('prompts need a session', async () => {
  const response = await createClient(app).get('/prompts');

  assert.equal(response.status, 401);
});

test('an answer is linked to the prompt of its day', async () => {
  const member = await createMember(app, { chapterDay: 6 });

  const entry = await saveEntry(member, { date: yesterday, mode: 'prompt', body: 'Ran' });

  assert.equal(entry.promptId, (await listPrompts()).find(({ dayIndex }) => dayIndex === 5).id);
});

test('an answer on day 91 is linked to the first prompt', async () => {
  const member = await createMember(app, { chapterDay: 91 });

  const entry = await saveEntry(member, { mode: 'prompt', body: 'Ran' });

  assert.equal(entry.promptId, (await listPrompts())[0].id);
});

test('a free entry has no prompt', async () => {
  const entry = await saveEntry(await createMember(app), { body: 'Ran', promptId: 7 });

  assert.equal(entry.promptId, null);
});

test('an entry for a closing day belongs to the closed chapter', async () => {
  const member = await createMember(app, { closedChapterCount: 1 });
  const chapters = listRecordData(await member.sync(), 'chapter');

  const entry = await saveEntry(member, { date: yesterday, body: 'Ran' });

  assert.equal(entry.chapterId, chapters.find(({ number }) => number === 1).id);
});

test('a confirmed entry has no baseUpdatedAt or draftId', async () => {
  const data = { body: 'Ran', baseUpdatedAt: '2027-01-01T08:00:00.000Z', draftId: 'draft-a' };

  const entry = await saveEntry(await createMember(app), data);

  assert.deepEqual(Object.keys(entry), ['date', 'mode', 'body', 'chapterId', 'promptId']);
});

for (const [description, data, expectedCode] of [
  ['dated tomorrow', { date: addDays(today, 1) }, 'JOURNAL_DATE_IN_FUTURE'],
  ['dated before Chapter 1', { date: yesterday }, 'JOURNAL_DATE_BEFORE_FIRST_CHAPTER'],
  ['of 20,001 characters', { body: 'a'.repeat(20_001) }, 'INVALID_MUTATION'],
  ['with an unknown mode', { mode: 'voice' }, 'INVALID_MUTATION'],
]) {
  test(`rejects an entry ${description}`, async () => {
    const member = await createMember(app);

    const response = await member.sync([buildEntryEdit({ body: 'Ran', ...data })]);

    assert.equal(response.results[0].code, expectedCode);
  });
}

test('an entry stays editable from a time zone where its date has not begun', async () => {
  const member = await createMember(app);
  const inLondon = { updatedAt: `${today}T00:10:00.000Z`, timeZone: 'Europe/London' };
  const inLosAngeles = { updatedAt: `${today}T02:00:00.000Z`, timeZone: 'America/Los_Angeles' };
  await member.sync([buildEntryEdit({ body: 'Ran' }, inLondon)]);

  const response = await member.sync([buildEntryEdit({ body: 'Ran far' }, inLosAngeles)]);

  assert.equal(response.results[0].status, 'applied');
});

test('rejects a tombstone for an entry', async () => {
  const member = await createMember(app);

  const response = await member.sync([
    buildMutation([buildDeletion('journalEntry', { date: today })]),
  ]);

  assert.equal(response.results[0].code, 'UNSUPPORTED_CHANGE');
});

for (const [description, body] of [
  ['emoji', '🏔'.repeat(20_000)],
  ['right-to-left text', 'שלום سلام\n'.repeat(2000)],
  ['HTML', ' <b>"&amp;\'</b><!-- '.repeat(1000)],
]) {
  test(`stores 20,000 characters of ${description} unchanged`, async () => {
    const entry = await saveEntry(await createMember(app), { body });

    assert.equal(entry.body, body);
  });
}

test('staff do not receive the entries of another user', async () => {
  await saveEntry(await createMember(app), { body: 'Private' });
  const staffMember = await createMember(app, { role: 'staff' });

  assert.deepEqual(listRecordData(await staffMember.sync(), 'journalEntry'), []);
});
