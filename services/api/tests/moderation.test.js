import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { createMember } from './support/clients.js';
import {
  addReports,
  createComment,
  createMembers,
  createPost,
  isInFeed,
  listIds,
  sendComment,
  sendPost,
  sendUpload,
} from './support/community.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });

async function createReportedPost(reportCount) {
  const [author, reader] = await createMembers(app, 2);
  const { id: postId } = await createPost(author);
  await addReports(app, `/posts/${postId}`, reportCount);
  return { author, reader, postId };
}

async function findReviewCase({ user }) {
  const { items } = (await staff.get('/admin/review-cases?limit=50')).body;
  return items.find(({ author }) => author.id === user.id);
}

async function resolveReviewCase(author, decision) {
  return staff.post(`/admin/review-cases/${(await findReviewCase(author)).id}/${decision}`);
}

test('two reports leave a post visible', async () => {
  const { reader, postId } = await createReportedPost(2);

  assert.equal(await isInFeed(reader, postId), true);
});

test('three concurrent reports hide a post', async () => {
  const { reader, postId } = await createReportedPost(3);

  assert.equal(await isInFeed(reader, postId), false);
});

test('repeated reports by one member count once', async () => {
  const { reader, postId } = await createReportedPost(1);

  await reader.post(`/posts/${postId}/reports`, { reason: 'Spam' });
  await reader.post(`/posts/${postId}/reports`, { reason: 'Abuse' });

  assert.equal(await isInFeed(reader, postId), true);
});

test('an author cannot report his own post', async () => {
  const { author, postId } = await createReportedPost(0);

  const { body } = await author.post(`/posts/${postId}/reports`, { reason: 'Spam' });

  assert.equal(body.code, 'OWN_CONTENT');
});

test('three reports remove a comment from its thread and from the count', async () => {
  const { author, reader, postId } = await createReportedPost(0);
  const comment = await createComment(reader, postId);

  await addReports(app, `/comments/${comment.id}`, 3);

  assert.deepEqual(await listIds(author, `/posts/${postId}/comments`), []);
  assert.equal((await author.get(`/posts/${postId}`)).body.commentCount, 0);
});

test('the review queue lists a post from its first report', async () => {
  const { author } = await createReportedPost(1);

  assert.deepEqual(pick(await findReviewCase(author), ['contentType', 'isHidden', 'reasons']), {
    contentType: 'post',
    isHidden: false,
    reasons: ['Spam'],
  });
});

test('the review queue lists a comment with the body of its post', async () => {
  const { reader, postId } = await createReportedPost(0);
  await addReports(app, `/comments/${(await createComment(reader, postId)).id}`, 1);

  assert.deepEqual(pick(await findReviewCase(reader), ['contentType', 'body', 'parentBody']), {
    contentType: 'comment',
    body: 'Well done.',
    parentBody: 'Day one done.',
  });
});

test('restoring shows a hidden post again', async () => {
  const { author, reader, postId } = await createReportedPost(3);

  await resolveReviewCase(author, 'restore');

  assert.equal(await isInFeed(reader, postId), true);
});

test('restoring clears the earlier reports', async () => {
  const { author, postId } = await createReportedPost(3);
  await resolveReviewCase(author, 'restore');

  await addReports(app, `/posts/${postId}`, 1);

  assert.deepEqual((await findReviewCase(author)).reasons, ['Spam']);
});

test('removing deletes a reported post', async () => {
  const { author, postId } = await createReportedPost(1);

  await resolveReviewCase(author, 'remove');

  assert.deepEqual(await app.db('posts').where({ id: postId }), []);
});

test('removing a reported comment leaves its post', async () => {
  const { reader, postId } = await createReportedPost(0);
  await addReports(app, `/comments/${(await createComment(reader, postId)).id}`, 1);

  await resolveReviewCase(reader, 'remove');

  assert.equal((await reader.get(`/posts/${postId}`)).body.commentCount, 0);
});

test('a restored case cannot be removed afterwards', async () => {
  const { author } = await createReportedPost(3);
  const { id } = await findReviewCase(author);
  await resolveReviewCase(author, 'restore');

  assert.equal((await staff.post(`/admin/review-cases/${id}/remove`)).status, 404);
});

test('a suspended member cannot post, comment, like, report or upload', async () => {
  const { reader, postId } = await createReportedPost(0);
  await staff.put(`/admin/suspensions/${reader.user.id}`);

  const responses = await Promise.all([
    sendPost(reader),
    sendComment(reader, postId),
    reader.put(`/posts/${postId}/like`),
    reader.post(`/posts/${postId}/reports`, { reason: 'Spam' }),
    sendUpload(app, reader, 'content'),
  ]);

  assert.deepEqual(
    responses.map(({ body }) => body.code),
    Array(5).fill('SUSPENDED'),
  );
});

test("a suspension hides the member's posts", async () => {
  const { author, reader, postId } = await createReportedPost(0);

  await staff.put(`/admin/suspensions/${author.user.id}`);

  assert.equal(await isInFeed(reader, postId), false);
});

test('lists a suspended member', async () => {
  const { user } = await createMember(app);

  await staff.put(`/admin/suspensions/${user.id}`);

  assert.ok((await listIds(staff, '/admin/suspensions')).includes(user.id));
});

test('lifting a suspension lets the member post again', async () => {
  const member = await createMember(app);
  await staff.put(`/admin/suspensions/${member.user.id}`);

  await staff.delete(`/admin/suspensions/${member.user.id}`);

  assert.equal((await sendPost(member)).status, 200);
});

test('staff cannot be suspended', async () => {
  assert.equal((await staff.put(`/admin/suspensions/${staff.user.id}`)).status, 409);
});

test('suspending an unknown member answers 404', async () => {
  assert.equal((await staff.put(`/admin/suspensions/${randomUUID()}`)).status, 404);
});
