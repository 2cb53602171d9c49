import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { createComment, createJoinedPocket, createPost, uploadImage } from './support/community.js';
import { createHabit, getUtcToday } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const AUTHOR_PROFILE = { displayName: 'Author', city: 'Ilkley', homeLat: 61.23, homeLng: -71.87 };
const PRIVATE_VALUES = /@example\.com|Ilkley|61\.23|71\.87/;

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const authors = await Promise.all(
  Array.from({ length: 6 }, () => createMember(app, AUTHOR_PROFILE)),
);
const pocketId = await createJoinedPocket(app, [staff, ...authors]);
const { id: postId } = await createPost(authors[0]);

for (const author of authors) {
  const post = await createPost(author, { pocketId, imageKey: await uploadImage(app, author) });
  await createComment(author, postId);
  await author.put(`/posts/${post.id}/like`);
  await author.put(`/habits/${await createHabit(author)}/checks/${getUtcToday()}`);
  await staff.post(`/posts/${post.id}/reports`, { reason: 'Spam' });
}
for (const { user } of authors.slice(-2)) {
  await staff.put(`/blocks/${user.id}`);
  await staff.put(`/admin/suspensions/${user.id}`);
}

/** Each list has several items. `queryCount` includes the query for the session. */
const READS = [
  { name: 'the feed', url: '/posts', queryCount: 2 },
  { name: "a Pocket's feed", url: `/posts?pocketId=${pocketId}`, queryCount: 3 },
  { name: 'a post', url: `/posts/${postId}`, queryCount: 2 },
  { name: 'a page of comments', url: `/posts/${postId}/comments`, queryCount: 3 },
  { name: 'a member card', url: `/members/${authors[0].user.id}`, queryCount: 2 },
  { name: 'the block list', url: '/blocks', queryCount: 2 },
  { name: 'the leaderboard', url: '/leaderboard?period=week', queryCount: 3 },
  { name: 'the review queue', url: '/admin/review-cases', queryCount: 2 },
  { name: 'the suspension list', url: '/admin/suspensions', queryCount: 2 },
];

for (const { name, url, queryCount } of READS) {
  test(`${name} takes ${queryCount} queries`, async (t) => {
    const onQuery = t.mock.fn();
    app.db.on('query', onQuery);
    t.after(() => app.db.off('query', onQuery));

    await staff.get(url);

    assert.equal(onQuery.mock.callCount(), queryCount);
  });

  test(`${name} names a member without his e-mail address, city or coordinates`, async () => {
    const json = JSON.stringify((await staff.get(url)).body);

    assert.match(json, /"Author"/);
    assert.doesNotMatch(json, PRIVATE_VALUES);
  });
}
