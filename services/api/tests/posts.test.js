import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import {
  createComment,
  createJoinedPocket,
  createMembers,
  createPost,
  isInFeed,
  listIds,
  sendComment,
  sendPost,
} from './support/community.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

function sendPosts(member, count, overrides) {
  return Promise.all(Array.from({ length: count }, () => sendPost(member, overrides)));
}

test("the feed starts with the newest post and its author's name and level", async () => {
  const [author, reader] = await createMembers(app, 2);
  await createPost(author, { body: 'First' });
  await createPost(author, { body: 'Second' });

  const [post] = (await reader.get('/posts')).body.items;

  assert.equal(post.body, 'Second');
  assert.deepEqual(post.author, { id: author.user.id, displayName: 'Marcus R.', level: 1 });
});

test('the next page is unaffected by a post published meanwhile', async () => {
  const member = await createMember(app);
  const olderPost = await createPost(member);
  await createPost(member);
  const { nextCursor } = (await member.get('/posts?limit=1')).body;
  await createPost(member);

  assert.deepEqual(await listIds(member, `/posts?limit=1&cursor=${nextCursor}`), [olderPost.id]);
});

test('trims a post and keeps its accents, emoji and SQL characters', async () => {
  const post = await createPost(await createMember(app), { body: "  Café 💪 100% '; ?\n" });

  assert.equal(post.body, "Café 💪 100% '; ?");
});

test('accepts a post of 2,000 emoji', async () => {
  assert.equal((await sendPost(await createMember(app), { body: '💪'.repeat(2000) })).status, 200);
});

test('refuses a post of 2,001 characters', async () => {
  assert.equal((await sendPost(await createMember(app), { body: 'a'.repeat(2001) })).status, 400);
});

test('refuses a blank post', async () => {
  assert.equal((await sendPost(await createMember(app), { body: ' \n' })).status, 400);
});

test('refuses a post that contains a slur', async () => {
  const { body } = await sendPost(await createMember(app), { body: 'What a retard' });

  assert.equal(body.code, 'SLUR_DETECTED');
});

test('20 concurrent requests with one id all succeed and create one post', async () => {
  const member = await createMember(app);

  const responses = await sendPosts(member, 20, { id: randomUUID() });

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([200]));
  assert.equal((await app.db('posts').where({ authorId: member.user.id })).length, 1);
});

test('refuses a used id with another body', async () => {
  const member = await createMember(app);
  const { id } = await createPost(member);

  assert.equal((await sendPost(member, { id, body: 'Edited' })).body.code, 'ID_IN_USE');
});

test("refuses the id of another member's post", async () => {
  const [author, other] = await createMembers(app, 2);
  const { id } = await createPost(author);

  assert.equal((await sendPost(other, { id })).body.code, 'ID_IN_USE');
});

test('rate-limits 5 of 15 concurrent posts', async () => {
  const responses = await sendPosts(await createMember(app), 15);

  assert.equal(responses.filter(({ status }) => status === 429).length, 5);
});

test('deleting a post does not lift the rate limit', async () => {
  const member = await createMember(app);
  const [{ body: post }] = await sendPosts(member, 10);
  await member.delete(`/posts/${post.id}`);

  assert.equal((await sendPost(member)).body.code, 'RATE_LIMITED');
});

test('the rate limit ends after ten minutes', async (t) => {
  const member = await createMember(app);
  await sendPosts(member, 10);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 600_000 });

  assert.equal((await sendPost(member)).status, 200);
});

test('an author deletes his post', async () => {
  const author = await createMember(app);
  const { id } = await createPost(author);

  await author.delete(`/posts/${id}`);

  assert.equal((await author.get(`/posts/${id}`)).status, 404);
});

test("a member cannot delete another member's post", async () => {
  const [author, other] = await createMembers(app, 2);
  const { id } = await createPost(author);

  assert.equal((await other.delete(`/posts/${id}`)).status, 403);
});

test('liking twice counts once', async () => {
  const [author, reader] = await createMembers(app, 2);
  const { id } = await createPost(author);

  await reader.put(`/posts/${id}/like`);
  await reader.put(`/posts/${id}/like`);

  const { likeCount, isLiked } = (await reader.get(`/posts/${id}`)).body;
  assert.deepEqual({ likeCount, isLiked }, { likeCount: 1, isLiked: true });
});

test("removing a like leaves other members' likes", async () => {
  const [author, reader] = await createMembers(app, 2);
  const { id } = await createPost(author);
  await author.put(`/posts/${id}/like`);
  await reader.put(`/posts/${id}/like`);

  await reader.delete(`/posts/${id}/like`);

  const { likeCount, isLiked } = (await reader.get(`/posts/${id}`)).body;
  assert.deepEqual({ likeCount, isLiked }, { likeCount: 1, isLiked: false });
});

async function createPocketPost() {
  const [author, pocketMember, nonMember] = await createMembers(app, 3);
  const pocketId = await createJoinedPocket(app, [author, pocketMember]);
  const { id: postId } = await createPost(author, { pocketId });
  return { pocketMember, nonMember, pocketId, postId };
}

test("a Pocket's feed lists only that Pocket's posts", async () => {
  const { pocketMember, pocketId, postId } = await createPocketPost();
  await createPost(pocketMember);

  assert.deepEqual(await listIds(pocketMember, `/posts?pocketId=${pocketId}`), [postId]);
});

test("the main feed shows a Pocket's post only to its members", async () => {
  const { pocketMember, nonMember, postId } = await createPocketPost();

  assert.equal(await isInFeed(pocketMember, postId), true);
  assert.equal(await isInFeed(nonMember, postId), false);
});

test("a non-member cannot list a Pocket's feed", async () => {
  const { nonMember, pocketId } = await createPocketPost();

  assert.equal((await nonMember.get(`/posts?pocketId=${pocketId}`)).status, 403);
});

test('a non-member cannot post in a Pocket', async () => {
  const { nonMember, pocketId } = await createPocketPost();

  assert.equal((await sendPost(nonMember, { pocketId })).body.code, 'NOT_POCKET_MEMBER');
});

test("every route of a Pocket's post answers 404 to a non-member", async () => {
  const { nonMember, postId } = await createPocketPost();

  const responses = await Promise.all([
    nonMember.get(`/posts/${postId}`),
    nonMember.get(`/posts/${postId}/comments`),
    nonMember.put(`/posts/${postId}/like`),
    nonMember.post(`/posts/${postId}/reports`, { reason: 'Spam' }),
    sendComment(nonMember, postId),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404, 404],
  );
});

test('a non-member cannot report a comment in a Pocket', async () => {
  const { pocketMember, nonMember, postId } = await createPocketPost();
  const { id } = await createComment(pocketMember, postId);

  assert.equal((await nonMember.post(`/comments/${id}/reports`, { reason: 'Spam' })).status, 404);
});
