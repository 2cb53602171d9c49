import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { waitUntilBlocked } from './support/locks.js';
import {
  buildChange,
  buildHabitData,
  buildMutation,
  createHabit,
  getUtcToday,
} from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const logLines = [];
const app = await createTestApp({
  environment: { LOG_LEVEL: 'info' },
  logStream: { write: (line) => logLines.push(line) },
});
await app.db.raw("alter table habits add check (name <> 'Private habit name')");

/** Holds the user's row lock so that the sync blocks, then terminates every other connection. */
async function syncWithTerminatedConnections(member, mutations) {
  const { response } = await app.db.transaction(async (trx) => {
    await trx('users').where({ id: member.user.id }).forUpdate();
    const pendingResponse = member.sync(mutations);
    await waitUntilBlocked(app.db);
    await trx.raw(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
    return { response: pendingResponse };
  });
  return response;
}

test('a sync whose connection is cut fails as a whole', async () => {
  const body = await syncWithTerminatedConnections(await createMember(app), []);

  assert.deepEqual(body, { code: 'INTERNAL_ERROR', message: 'Internal server error' });
});

test('a sync that is retried after cut connections applies once', async () => {
  const member = await createMember(app);
  const check = { habitId: await createHabit(member), date: getUtcToday() };
  const mutations = [buildMutation([buildChange('habitCheck', check)])];
  await syncWithTerminatedConnections(member, mutations);

  await member.sync(mutations);

  assert.equal((await member.get('/me')).body.xpTotal, 10);
});

test('a database error is logged without the user’s text', async () => {
  const member = await createMember(app);

  await member.sync([
    buildMutation([buildChange('habit', buildHabitData({ name: 'Private habit name' }))]),
  ]);

  assert.match(logLines.join(), /violates check constraint/);
  assert.doesNotMatch(logLines.join(), /Private habit name/);
});

test('a request is logged without its token and query', async () => {
  const member = await createMember(app);

  await member.get('/me?search=private-term');

  assert.match(logLines.join(), /"route":"\/me"/);
  assert.doesNotMatch(logLines.join(), new RegExp(`private-term|${member.token}`));
});
