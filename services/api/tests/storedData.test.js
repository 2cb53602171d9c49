import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { countBy } from 'es-toolkit';
import knex from 'knex';
import knexConfig from '../knexfile.js';
import { migrateDatabase } from '../scripts/migrateDatabase.js';
import { findUser } from '../src/db/users.js';
import { createSession } from '../src/services/sessions.js';
import { createClient } from './support/clients.js';
import { listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const RELEASE_MIGRATION_COUNT = 20;

/** Returns the database to the schema and rows of release 1.0.0. */
async function restoreRelease(databaseUrl) {
  const db = knex({ ...knexConfig, connection: databaseUrl });
  await db.migrate.rollback({}, true);
  for (let index = 0; index < RELEASE_MIGRATION_COUNT; index += 1) await db.migrate.up();
  const sql = await readFile(new URL('fixtures/database-1.0.0.sql', import.meta.url), 'utf8');
  // Knex reads an unescaped question mark as a binding.
  await db.raw(sql.replaceAll('?', '\\?'));
  await db.destroy();
}

const app = await createTestApp();
await restoreRelease(app.config.DATABASE_URL);
await migrateDatabase(app.config.DATABASE_URL);

const { token } = await createSession(
  app.db,
  await findUser(app.db, { email: 'member@example.com' }),
);
const member = createClient(app, token);

test('every stored record syncs', async () => {
  const { records } = await member.sync();

  assert.deepEqual(
    countBy(records, ({ type }) => type),
    {
      user: 1,
      chapter: 1,
      habit: 3,
      habitCheck: 8,
      identitySection: 9,
      focusArea: 1,
      deepWorkSession: 1,
      mapCategory: 1,
      mapCircle: 1,
      journalEntry: 1,
      journalConflict: 1,
    },
  );
});

test('the journal text is unchanged', async () => {
  assert.equal(listRecordData(await member.sync(), 'journalEntry')[0].body, 'Café with Dad 💪');
});

test('the post keeps its like and comment', async () => {
  const [{ body, likeCount, commentCount }] = (await member.get('/posts')).body.items;

  assert.deepEqual([body, likeCount, commentCount], ['Day three.', 1, 1]);
});

test('the leaderboard keeps the XP of the week', async () => {
  const { body } = await member.get('/leaderboard?period=week&date=2027-01-09');

  assert.equal(body.currentUserEntry.xp, 80);
});

test('the Pocket, RSVP and subscription are in the export', async () => {
  const { pockets, rsvps, subscriptions } = (await member.get('/me/export')).body;

  assert.deepEqual([pockets.length, rsvps.length, subscriptions.length], [1, 1, 1]);
});
