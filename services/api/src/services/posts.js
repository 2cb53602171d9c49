import { lockUnattachedImage } from '../db/images.js';
import {
  findJoinedPocket,
  findVisiblePost,
  insertLike,
  listVisiblePosts,
  lockJoinedPocket,
  lockVisiblePost,
} from '../db/posts.js';
import { ForbiddenError, NotFoundError } from '../errors.js';
import { createContent, serializeAuthor, serializeImage } from './content.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';

function serializePost(row) {
  return {
    ...row,
    author: serializeAuthor(row),
    image: serializeImage(row),
    pocket: row.pocketId && { id: row.pocketId, name: row.pocketName },
  };
}

function assertPocketJoined(pocket, pocketId) {
  if (!pocket) {
    throw new ForbiddenError('NOT_POCKET_MEMBER', `User is not a member of Pocket ${pocketId}`);
  }
}

async function lockPostReferences(trx, { userId, pocketId, imageKey }) {
  if (pocketId) assertPocketJoined(await lockJoinedPocket(trx, { pocketId, userId }), pocketId);
  if (imageKey && !(await lockUnattachedImage(trx, { key: imageKey, ownerId: userId }))) {
    throw new NotFoundError(
      'IMAGE_NOT_FOUND',
      `imageKey ${imageKey} is not an unused upload of this user`,
    );
  }
}

export function assertPostFound(post, postId) {
  if (!post) {
    throw new NotFoundError('POST_NOT_FOUND', `Post ${postId} does not exist or is not visible`);
  }
}

export async function listPosts(db, { viewerId, pocketId, cursor, limit }) {
  if (pocketId) {
    assertPocketJoined(await findJoinedPocket(db, { pocketId, userId: viewerId }), pocketId);
  }
  const page = await listVisiblePosts(db, { viewerId, pocketId, cursor, limit });
  return { ...page, items: page.items.map(serializePost) };
}

export async function getPost(db, { postId, viewerId }) {
  const row = await findVisiblePost(db, { postId, viewerId });
  assertPostFound(row, postId);
  return serializePost(row);
}

export async function createPost(db, { userId, fields }) {
  const lockReferences = (trx) => lockPostReferences(trx, { ...fields, userId });
  await createContent(db, { table: 'posts', userId, fields, lockReferences });
  return getPost(db, { postId: fields.id, viewerId: userId });
}

export function likePost(db, { user, postId }) {
  assertNotSuspended(user);
  return runUserTransaction(db, user.id, async (trx) => {
    assertPostFound(await lockVisiblePost(trx, { postId, viewerId: user.id }), postId);
    await insertLike(trx, { postId, userId: user.id });
  });
}
