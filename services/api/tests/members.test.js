import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import {
  createComment,
  createMembers,
  createPost,
  isInFeed,
  listIds,
  sendComment,
  uploadImage,
} from './support/community.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

async function createBlock() {
  const [blocker, blocked] = await createMembers(app, 2);
  await blocker.put(`/blocks/${blocked.user.id}`);
  return { blocker, blocked };
}

test("a member's card holds only his name, level and chapter", async () => {
  const viewer = await createMember(app);
  const { user } = await createMember(app, { closedChapterCount: 1, today: '2027-01-04' });

  assert.deepEqual((await viewer.get(`/members/${user.id}`)).body, {
    id: user.id,
    displayName: 'Marcus R.',
    level: 1,
    chapter: { number: 2, startDate: '2027-01-04' },
    isBlocked: false,
  });
});

test("a block hides each member's posts from the other", async () => {
  const { blocker, blocked } = await createBlock();

  assert.equal(await isInFeed(blocker, (await createPost(blocked)).id), false);
  assert.equal(await isInFeed(blocked, (await createPost(blocker)).id), false);
});

test("a block hides the blocked member's comments only from the blocker", async () => {
  const { blocker, blocked } = await createBlock();
  const author = await createMember(app);
  const { id: postId } = await createPost(author);

  const comment = await createComment(blocked, postId);

  assert.deepEqual(await listIds(blocker, `/posts/${postId}/comments`), []);
  assert.deepEqual(await listIds(author, `/posts/${postId}/comments`), [comment.id]);
});

test("a blocked member cannot comment on the blocker's post", async () => {
  const { blocker, blocked } = await createBlock();

  assert.equal((await sendComment(blocked, (await createPost(blocker)).id)).status, 404);
});

test('a block is listed only for the blocker', async () => {
  const { blocker, blocked } = await createBlock();

  assert.deepEqual(await listIds(blocker, '/blocks'), [blocked.user.id]);
  assert.deepEqual(await listIds(blocked, '/blocks'), []);
});

test("unblocking shows the member's posts again", async () => {
  const { blocker, blocked } = await createBlock();
  const { id } = await createPost(blocked);

  await blocker.delete(`/blocks/${blocked.user.id}`);

  assert.equal(await isInFeed(blocker, id), true);
});

test('a member cannot block himself', async () => {
  const member = await createMember(app);

  assert.equal((await member.put(`/blocks/${member.user.id.toUpperCase()}`)).status, 400);
});

test('blocking an unknown member answers 404', async () => {
  assert.equal((await (await createMember(app)).put(`/blocks/${randomUUID()}`)).status, 404);
});

test("a deleted account's post stays without its author and image", async () => {
  const [author, reader] = await createMembers(app, 2);
  const { id } = await createPost(author, { imageKey: await uploadImage(app, author) });

  await author.delete('/me');

  const post = (await reader.get(`/posts/${id}`)).body;
  assert.deepEqual([post.body, post.author, post.image], ['Day one done.', null, null]);
});

test('an anonymized post stays in the feed of a member who has blocked someone', async () => {
  const { blocker } = await createBlock();
  const author = await createMember(app);
  const { id } = await createPost(author);

  await author.delete('/me');

  assert.equal(await isInFeed(blocker, id), true);
});
