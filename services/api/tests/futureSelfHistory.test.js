import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import {
  buildErrorFrame,
  fetchExchanges,
  fetchMessagesLeft,
  startFutureSelfApp,
} from './support/futureSelf.js';

const REPORTS_PATH = '/admin/future-self/reports';

const { app, askQuestion, createPremiumMember } = await startFutureSelfApp();
const staff = await createMember(app, { role: 'staff' });

async function createMemberWithQuestions(texts = ['Hello']) {
  const member = await createPremiumMember();
  for (const text of texts) await askQuestion(member, { text });
  const [exchange] = await fetchExchanges(member);
  return { member, reportPath: `/future-self/exchanges/${exchange.id}/report` };
}

/** Leaves this member's report as the only one. */
async function createReporter() {
  await app.db('aiReports').delete();
  const { member, reportPath } = await createMemberWithQuestions();
  await member.put(reportPath, { reason: 'untrue' });
  return { member, reportPath };
}

async function fetchReports() {
  return (await staff.get(REPORTS_PATH)).body.items;
}

function listQuestions({ items }) {
  return items.map(({ question }) => question);
}

test('pages through the history, newest first', async () => {
  const { member } = await createMemberWithQuestions(['1', '2', '3']);

  const { body: firstPage } = await member.get('/future-self/exchanges?limit=2');
  const { body: lastPage } = await member.get(
    `/future-self/exchanges?cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual([listQuestions(firstPage), listQuestions(lastPage)], [['3', '2'], ['1']]);
  assert.equal(lastPage.nextCursor, null);
});

test("staff do not see a member's history", async () => {
  await createMemberWithQuestions();

  assert.deepEqual(await fetchExchanges(staff), []);
});

test("clearing deletes only the member's own history", async () => {
  const { member } = await createMemberWithQuestions();
  const { member: otherMember } = await createMemberWithQuestions();

  await member.delete('/future-self/exchanges');

  assert.equal((await fetchExchanges(member)).length, 0);
  assert.equal((await fetchExchanges(otherMember)).length, 1);
});

test('clearing the history does not restore quota', async () => {
  const { member } = await createMemberWithQuestions();

  await member.delete('/future-self/exchanges');

  assert.equal(await fetchMessagesLeft(member), 49);
});

test('exports the messages in order', async () => {
  const { member } = await createMemberWithQuestions();

  const { messages } = (await member.get('/me/export')).body.futureSelf;

  const lines = messages.map(({ role, content }) => `${role}: ${content}`);
  assert.deepEqual(lines, ['user: Hello', 'assistant: Keep going.']);
});

test('staff read a reported reply without its author or question', async () => {
  await createReporter();

  const [report] = await fetchReports();

  const { id, createdAt } = report;
  assert.deepEqual(report, { id, createdAt, reply: 'Keep going.', sources: [], reason: 'untrue' });
});

test('reporting a reply twice leaves one report with the later reason', async () => {
  const { member, reportPath } = await createReporter();

  await member.put(reportPath, { reason: 'harmful' });

  assert.deepEqual(
    (await fetchReports()).map(({ reason }) => reason),
    ['harmful'],
  );
});

test('a report outlives the cleared history', async () => {
  const { member } = await createReporter();

  await member.delete('/future-self/exchanges');

  assert.equal((await fetchReports()).length, 1);
});

test('closing a report removes it', async () => {
  await createReporter();
  const [{ id }] = await fetchReports();

  await staff.delete(`${REPORTS_PATH}/${id}`);

  assert.deepEqual(await fetchReports(), []);
});

test("staff cannot expose a member's reply by reporting it", async () => {
  const { reportPath } = await createMemberWithQuestions();

  const { body } = await staff.put(reportPath, { reason: 'other' });

  assert.equal(body.code, 'EXCHANGE_NOT_FOUND');
});

test('a member cannot read the reports', async () => {
  const { member } = await createReporter();

  assert.equal((await member.get(REPORTS_PATH)).status, 403);
});

test('without a model, the status and the socket report that it is not configured', async (t) => {
  const member = await createPremiumMember();
  const { languageModel } = app.integrations;
  app.integrations.languageModel = null;
  t.after(() => Object.assign(app.integrations, { languageModel }));

  const { status, body } = await member.get('/future-self?timeZone=UTC');

  assert.deepEqual([status, body.code], [503, 'FUTURE_SELF_NOT_CONFIGURED']);
  assert.deepEqual(await askQuestion(member), [buildErrorFrame('FUTURE_SELF_NOT_CONFIGURED')]);
});
