import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createComment,
  createMembers,
  createPost,
  listIds,
  sendComment,
} from './support/community.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

async function createThread() {
  const [author, commenter] = await createMembers(app, 2);
  const { id: postId } = await createPost(author);
  const comment = await createComment(commenter, postId);
  return { author, commenter, postId, comment, url: `/posts/${postId}/comments` };
}

test('pages through comments oldest first', async () => {
  const { author, postId, comment, url } = await createThread();
  const reply = await createComment(author, postId);

  const { items, nextCursor } = (await author.get(`${url}?limit=1`)).body;

  assert.deepEqual(items, [comment]);
  assert.deepEqual(await listIds(author, `${url}?cursor=${nextCursor}`), [reply.id]);
});

test('repeating a comment request counts one comment', async () => {
  const { commenter, postId, comment } = await createThread();

  const { status } = await sendComment(commenter, postId, { id: comment.id });

  assert.equal(status, 200);
  assert.equal((await commenter.get(`/posts/${postId}`)).body.commentCount, 1);
});

test('refuses a comment of 1,001 characters', async () => {
  const { author, postId } = await createThread();

  assert.equal((await sendComment(author, postId, { body: 'a'.repeat(1001) })).status, 400);
});

test('refuses a comment that contains a slur', async () => {
  const { author, postId } = await createThread();

  assert.equal((await sendComment(author, postId, { body: 'retard' })).body.code, 'SLUR_DETECTED');
});

test('refuses the 31st comment within ten minutes', async () => {
  const { author, postId } = await createThread();
  await Promise.all(Array.from({ length: 30 }, () => sendComment(author, postId)));

  assert.equal((await sendComment(author, postId)).status, 429);
});

test('refuses a comment on a deleted post', async () => {
  const { author, commenter, postId } = await createThread();
  await author.delete(`/posts/${postId}`);

  assert.equal((await sendComment(commenter, postId)).body.code, 'POST_NOT_FOUND');
});

test('a member deletes his comment', async () => {
  const { commenter, comment, url } = await createThread();

  await commenter.delete(`/comments/${comment.id}`);

  assert.deepEqual(await listIds(commenter, url), []);
});

test("a member cannot delete another member's comment", async () => {
  const { author, comment } = await createThread();

  assert.equal((await author.delete(`/comments/${comment.id}`)).status, 403);
});
