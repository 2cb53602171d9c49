import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listDates } from '@daystone/domain/dates';
import { EVERY_DAY } from '@daystone/domain/schedule';
import { insertSyncedRows } from '../dev/demo/seederSupport.js';
import { runUserTransaction } from '../src/services/users.js';
import { startFutureSelfApp } from './support/futureSelf.js';
import { buildChange, buildMutation, createHabit } from './support/mutations.js';

const { app, model, askQuestion, createPremiumMember } = await startFutureSelfApp({
  environment: { LLM_API_KEY: 'key-1' },
});

beforeEach((t) =>
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-10T20:00:00Z') }),
);

function createMemberOnDay30() {
  return createPremiumMember({ chapterDay: 30 });
}

function syncRecords(member, type, records) {
  return member.sync(records.map((data) => buildMutation([buildChange(type, data)])));
}

function writeEntries(member, dates, body) {
  return syncRecords(
    member,
    'journalEntry',
    dates.map((date) => ({ date, mode: 'free', body })),
  );
}

async function createCheckedHabit(member, dates) {
  const scheduleHistory = [{ startDate: '2020-01-01', days: EVERY_DAY }];
  const habitId = await createHabit(member, { scheduleHistory });
  const rows = dates.map((date) => ({ habitId, date, xpAwarded: 10, receivedAt: new Date() }));
  await runUserTransaction(app.db, member.user.id, (trx, user) =>
    insertSyncedRows(trx, { table: 'habitChecks', user, rows }),
  );
}

async function fetchRequest(member, fields) {
  await askQuestion(member, fields);
  return model.completionRequests.at(-1);
}

async function fetchContext(member) {
  const { messages } = await fetchRequest(member);
  return JSON.parse(messages[0].content.split('\n').at(-1));
}

test('sends the configured model name and key', async () => {
  const request = await fetchRequest(await createPremiumMember());

  assert.deepEqual([request.model, request.headers.authorization], ['test-model', 'Bearer key-1']);
});

test("names today in the member's time zone", async () => {
  const { messages } = await fetchRequest(await createPremiumMember(), { timeZone: 'Asia/Tokyo' });

  assert.match(messages[0].content, /today is Thursday 2027-03-11/);
});

test('tells the model to drop the role and point to real help on self-harm', async () => {
  const { messages } = await fetchRequest(await createPremiumMember());

  assert.match(messages[0].content, /self-harm.*drop the role.*findahelpline\.com/);
});

test('sends each journal entry with its date', async () => {
  const member = await createMemberOnDay30();
  await writeEntries(member, ['2027-03-09'], 'Built a fort');

  const { journalEntries } = await fetchContext(member);

  assert.deepEqual(journalEntries, [{ date: '2027-03-09', text: 'Built a fort' }]);
});

test('sends the last ten entries that have text', async () => {
  const member = await createMemberOnDay30();
  await writeEntries(member, listDates('2027-02-20', '2027-03-09'), 'Ran');
  await writeEntries(member, ['2027-03-10'], ' \n');

  const dates = (await fetchContext(member)).journalEntries.map(({ date }) => date);

  assert.deepEqual(dates, listDates('2027-02-28', '2027-03-09').reverse());
});

test('cuts an entry to 1,000 characters without splitting an emoji', async () => {
  const member = await createMemberOnDay30();
  await writeEntries(member, ['2027-03-09'], '💪'.repeat(1500));

  const { journalEntries } = await fetchContext(member);

  assert.equal(journalEntries[0].text, '💪'.repeat(1000));
});

test("sends the active chapter's intention and day", async () => {
  const { chapter } = await fetchContext(await createMemberOnDay30());

  assert.deepEqual(chapter, { number: 1, day: 30, intention: 'Get strong and be present at home' });
});

test('sends the identity fields', async () => {
  const member = await createPremiumMember();
  await syncRecords(member, 'identitySection', [
    { section: 'why', value: 'For the boys' },
    { section: 'ikigai.love', value: 'Woodwork' },
  ]);

  const { identity } = await fetchContext(member);

  assert.deepEqual([identity.why, identity.ikigai.love], ['For the boys', 'Woodwork']);
});

test('sends active habits with their streaks', async () => {
  const member = await createMemberOnDay30();
  await createCheckedHabit(member, ['2027-03-06', '2027-03-08', '2027-03-09']);
  await createHabit(member, { name: 'Archived', archived: true });

  const { habits } = await fetchContext(member);

  assert.deepEqual(habits, [{ name: 'Read', streak: 2, isDoneToday: false, isPaused: false }]);
});

test('counts the whole of a streak of several years', async () => {
  const member = await createMemberOnDay30();
  await createCheckedHabit(member, listDates('2024-03-11', '2027-03-10'));

  assert.equal((await fetchContext(member)).habits[0].streak, 1095);
});

test('answers a member whose habit schedule starts in the year 1000', async () => {
  const member = await createMemberOnDay30();
  await createHabit(member, { scheduleHistory: [{ startDate: '1000-06-01', days: [] }] });

  const frames = await askQuestion(member);

  assert.equal(frames.at(-1).type, 'done');
});

test('sends the last six exchanges in order', async () => {
  const member = await createPremiumMember();
  for (const text of ['1', '2', '3', '4', '5', '6', '7']) await askQuestion(member, { text });

  const { messages } = await fetchRequest(member, { text: '8' });

  const questions = messages.filter(({ role }) => role === 'user').map(({ content }) => content);
  assert.deepEqual(questions, ['2', '3', '4', '5', '6', '7', '8']);
  assert.deepEqual(messages.at(-2), { role: 'assistant', content: 'Keep going.' });
});

test("sends neither the member's name, city and address nor another member's writing", async () => {
  const otherMember = await createMemberOnDay30();
  await writeEntries(otherMember, ['2027-03-09'], 'Private entry');
  await askQuestion(otherMember, { text: 'Private question' });

  const request = await fetchRequest(await createMemberOnDay30());

  assert.doesNotMatch(JSON.stringify(request), /Marcus|Leeds|@example\.com|Private/);
});
