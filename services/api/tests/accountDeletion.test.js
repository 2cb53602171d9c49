import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { mock, test } from 'node:test';
import { updateUser } from '../src/db/users.js';
import { encryptText } from '../src/services/secrets.js';
import { createSession } from '../src/services/sessions.js';
import { createActiveMember } from './support/activeMember.js';
import { createClient, createMember } from './support/clients.js';
import {
  createComment,
  createMembers,
  createPost,
  isInFeed,
  listIds,
  uploadImage,
} from './support/community.js';
import { createHabit, listRecordData } from './support/mutations.js';
import { createMeetup, setRsvp } from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const revokeRefreshToken = mock.fn(async () => {});
const app = await createTestApp({ integrations: { appleAuth: { revokeRefreshToken } } });

/** Searches the text of every row of every table, whatever its columns. */
async function listTablesContaining(text) {
  const tables = await app.db('pgTables').where({ schemaname: 'public' }).pluck('tablename');
  const matchingTables = [];
  for (const table of tables) {
    const row = await app
      .db({ scanned: table })
      .whereRaw('strpos(scanned::text, ?) > 0', [text])
      .first();
    if (row) matchingTables.push(table);
  }
  return matchingTables;
}

async function listTablesReferencingUsers() {
  const { rows } = await app.db.raw(
    `select distinct conrelid::regclass::text as name
     from pg_constraint where confrelid = 'users'::regclass`,
  );
  return rows.map(({ name }) => name);
}

async function createAppleMember({ refreshToken }) {
  const member = await createMember(app);
  await updateUser(app.db, member.user.id, {
    authId: randomUUID(),
    appleRefreshToken: refreshToken && (await encryptText(refreshToken, app.config.AUTH_SECRET)),
  });
  return member;
}

test('the active member fixture has a row in every table that references users', async () => {
  const { member } = await createActiveMember(app);

  const tables = await listTablesContaining(member.user.id);

  const missingTables = (await listTablesReferencingUsers()).filter(
    (name) => !tables.includes(name),
  );
  assert.deepEqual(missingTables, []);
});

test('no table holds the id of a deleted user', async () => {
  const { member } = await createActiveMember(app);

  await member.delete('/me');

  assert.deepEqual(await listTablesContaining(member.user.id), []);
});

test('no table holds the e-mail address of a deleted user', async () => {
  const { member } = await createActiveMember(app);
  await member.post('/auth/email/code', { email: member.user.email });

  await member.delete('/me');

  assert.deepEqual(await listTablesContaining(member.user.email), []);
});

test('posted and unposted images of a deleted user leave the disk', async () => {
  const member = await createMember(app);
  const filesBeforeUploads = await readdir(app.config.MEDIA_DIRECTORY);
  await createPost(member, { imageKey: await uploadImage(app, member) });
  await uploadImage(app, member);
  assert.equal((await readdir(app.config.MEDIA_DIRECTORY)).length, filesBeforeUploads.length + 2);

  await member.delete('/me');

  assert.deepEqual(await readdir(app.config.MEDIA_DIRECTORY), filesBeforeUploads);
});

test('a post stays without its author by default', async () => {
  const [author, reader] = await createMembers(app, 2);
  const post = await createPost(author, { body: 'Day one done.' });

  await author.delete('/me');

  const { body } = await reader.get(`/posts/${post.id}`);
  assert.deepEqual([body.body, body.author], ['Day one done.', null]);
});

test('shouldDeletePosts deletes the user’s posts', async () => {
  const [author, reader] = await createMembers(app, 2);
  const post = await createPost(author);

  await author.delete('/me?shouldDeletePosts=true');

  assert.equal(await isInFeed(reader, post.id), false);
});

test('shouldDeletePosts deletes only the user’s own comments', async () => {
  const [author, commenter] = await createMembers(app, 2);
  const post = await createPost(author);
  await createComment(commenter, post.id);
  const reply = await createComment(author, post.id);

  await commenter.delete('/me?shouldDeletePosts=true');

  assert.deepEqual(await listIds(author, `/posts/${post.id}/comments`), [reply.id]);
});

test('deletion frees the user’s seat at a full meetup', async () => {
  const meetup = await createMeetup(await createMember(app, { role: 'staff' }), { capacity: 1 });
  const [attendee, otherMember] = await createMembers(app, 2);
  await setRsvp(attendee, meetup);

  await attendee.delete('/me');

  assert.equal((await setRsvp(otherMember, meetup)).status, 200);
});

test('deletion ends the session of another phone', async () => {
  const member = await createMember(app);
  const { token } = await createSession(app.db, member.user);

  await member.delete('/me');

  assert.equal((await createClient(app, token).get('/me')).status, 401);
});

test('deletion keeps the records of another user', async () => {
  const [member, otherMember] = await createMembers(app, 2);
  await createHabit(otherMember);

  await member.delete('/me');

  assert.equal(listRecordData(await otherMember.sync(), 'habit').length, 1);
});

test('an account can be deleted before onboarding', async () => {
  const member = await createMember(app, { displayName: null });

  const response = await member.delete('/me');

  assert.deepEqual(response, { status: 200, body: { isAppleStillLinked: false } });
});

test('of two concurrent deletions, the second finds no session', async () => {
  const member = await createMember(app);

  const responses = await Promise.all([member.delete('/me'), member.delete('/me')]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('deletion revokes the Apple refresh token', async () => {
  const member = await createAppleMember({ refreshToken: 'refresh-1' });

  await member.delete('/me');

  assert.deepEqual(revokeRefreshToken.mock.calls.at(-1).arguments, ['refresh-1']);
});

test('deletion succeeds and reports the remaining link when Apple fails', async () => {
  const member = await createAppleMember({ refreshToken: 'refresh-2' });
  revokeRefreshToken.mock.mockImplementationOnce(async () => {
    throw new Error('Apple /auth/revoke returned status 503');
  });

  const response = await member.delete('/me');

  assert.deepEqual(response, { status: 200, body: { isAppleStillLinked: true } });
});

test('deletion reports the remaining link when no Apple token was stored', async () => {
  const member = await createAppleMember({ refreshToken: null });

  const { body } = await member.delete('/me');

  assert.equal(body.isAppleStillLinked, true);
});
