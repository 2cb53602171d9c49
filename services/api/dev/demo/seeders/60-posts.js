import { randomUUID } from 'node:crypto';
import { storeImage } from '../../../src/services/media.js';
import { reportComment, reportPost } from '../../../src/services/reports.js';
import { DEMO_POSTS } from '../posts.js';
import { drawSunriseImage } from '../sunriseImage.js';

export const name = 'posts';

const HOUR_MS = 3_600_000;
const COMMENT_INTERVAL_HOURS = 0.3;

function buildContentRow({ author, body, ageHours }, members) {
  return {
    id: randomUUID(),
    authorId: members.find(({ displayName }) => displayName === author).id,
    body,
    createdAt: new Date(Date.now() - ageHours * HOUR_MS),
  };
}

async function seedComment(db, comment, { postId, members }) {
  const row = buildContentRow(comment, members);
  await db('comments').insert({ ...row, postId });
  for (const [index, reason] of (comment.reportReasons ?? []).entries()) {
    await reportComment(db, { user: members[index], commentId: row.id, reason });
  }
}

async function seedPost(db, post, { members, pocketId, mediaDirectory }) {
  const { likeCount = 0, comments = [], reportReasons = [] } = post;
  const row = buildContentRow(post, members);
  const postId = row.id;

  if (post.hasImage) {
    const content = await drawSunriseImage();
    row.imageKey = await storeImage(db, { user: { id: row.authorId }, content, mediaDirectory });
  }
  await db('posts').insert({ ...row, pocketId: post.isInPocket ? pocketId : null });
  await db.batchInsert(
    'likes',
    members.slice(0, likeCount).map(({ id }) => ({ postId, userId: id })),
  );

  for (const [index, comment] of comments.entries()) {
    const ageHours = post.ageHours - (index + 1) * COMMENT_INTERVAL_HOURS;
    await seedComment(db, { ...comment, ageHours }, { postId, members });
  }
  for (const [index, reason] of reportReasons.entries()) {
    await reportPost(db, { user: members[index], postId, reason });
  }
}

export async function seedShared(db, { users, config }) {
  const members = await db('users').whereNotNull('displayName').orderBy('displayName');
  const [pocketId] = await db('pocketMembers').where({ userId: users.free.id }).pluck('pocket_id');
  for (const post of DEMO_POSTS) {
    await seedPost(db, post, { members, pocketId, mediaDirectory: config.MEDIA_DIRECTORY });
  }
}
