import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deleteUser, lockUserForDeletion } from '../src/db/accountDeletion.js';
import { insertExchanges } from '../src/db/aiMessages.js';
import { createMember } from './support/clients.js';
import {
  buildImage,
  createComment,
  createMembers,
  createPost,
  sendUpload,
} from './support/community.js';
import { waitUntilBlocked } from './support/locks.js';
import { buildMeetupInput, createMeetup, setRsvp } from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const post = await createPost(staff);
const comment = await createComment(staff, post.id);
const meetup = await createMeetup(staff);
const jpeg = await buildImage().jpeg().toBuffer();
const exchange = {
  id: randomUUID(),
  question: 'What next?',
  reply: 'Rest.',
  sources: [],
  createdAt: new Date(),
};

const REQUESTS = {
  'a like': (member) => member.put(`/posts/${post.id}/like`),
  'a post report': (member) => member.post(`/posts/${post.id}/reports`, { reason: 'Spam' }),
  'a comment report': (member) =>
    member.post(`/comments/${comment.id}/reports`, { reason: 'Spam' }),
  'a reply report': (member) =>
    member.put(`/future-self/exchanges/${exchange.id}/report`, { reason: 'untrue' }),
  'a block': (member) => member.put(`/blocks/${staff.user.id}`),
  'an upload': (member) => sendUpload(app, member, jpeg),
  'an RSVP': (member) => setRsvp(member, meetup),
  'a Pocket membership': (member) => member.put(`/pockets/${meetup.pocketId}/membership`),
  'a new meetup': (member) =>
    member.put(`/admin/meetups/${randomUUID()}`, buildMeetupInput({ pocketId: meetup.pocketId })),
};

/** Deletes `user` after the request has been authenticated, and resolves to its response. */
async function sendDuringDeletion(user, sendRequest) {
  const { response } = await app.db.transaction(async (trx) => {
    await lockUserForDeletion(trx, user.id);
    const pendingResponse = sendRequest();
    await waitUntilBlocked(app.db);
    await deleteUser(trx, user.id);
    return { response: pendingResponse };
  });
  return response;
}

for (const [description, sendRequest] of Object.entries(REQUESTS)) {
  test(`${description} by a user who is being deleted finds no session`, async () => {
    const member = await createMember(app, { role: 'staff' });
    await insertExchanges(app.db, member.user.id, [exchange]);

    const { body } = await sendDuringDeletion(member.user, () => sendRequest(member));

    assert.equal(body.code, 'SESSION_INVALID');
  });
}

test('a block of a user who is being deleted finds no member', async () => {
  const { user } = await createMember(app);

  const { body } = await sendDuringDeletion(user, () => staff.put(`/blocks/${user.id}`));

  assert.equal(body.code, 'MEMBER_NOT_FOUND');
});

test('two users who commented on each other’s posts can be deleted at once', async () => {
  const members = await createMembers(app, 2);
  await createComment(members[0], (await createPost(members[1])).id);
  await createComment(members[1], (await createPost(members[0])).id);

  // Locking the posts makes the two deletions overlap.
  const responses = await app.db.transaction(async (trx) => {
    await trx('posts').forUpdate();
    const pendingResponses = members.map((member) => member.delete('/me?shouldDeletePosts=true'));
    await waitUntilBlocked(app.db, 2);
    return pendingResponses;
  });

  assert.deepEqual(
    (await Promise.all(responses)).map(({ status }) => status),
    [200, 200],
  );
});
