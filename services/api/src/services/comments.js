import { findVisibleComment, listVisibleComments } from '../db/comments.js';
import { findVisiblePost, lockVisiblePost } from '../db/posts.js';
import { NotFoundError } from '../errors.js';
import { createContent, serializeAuthor } from './content.js';
import { assertPostFound } from './posts.js';

function serializeComment(row) {
  return { ...row, author: serializeAuthor(row) };
}

export function assertCommentFound(comment, commentId) {
  if (!comment) {
    const message = `Comment ${commentId} does not exist or is not visible`;
    throw new NotFoundError('COMMENT_NOT_FOUND', message);
  }
}

export async function listComments(db, { postId, viewerId, cursor, limit }) {
  assertPostFound(await findVisiblePost(db, { postId, viewerId }), postId);
  const page = await listVisibleComments(db, { postId, viewerId, cursor, limit });
  return { ...page, items: page.items.map(serializeComment) };
}

export async function createComment(db, { userId, fields }) {
  const { id: commentId, postId } = fields;
  async function lockReferences(trx) {
    assertPostFound(await lockVisiblePost(trx, { postId, viewerId: userId }), postId);
  }
  await createContent(db, { table: 'comments', userId, fields, lockReferences });

  const row = await findVisibleComment(db, { commentId, viewerId: userId });
  assertCommentFound(row, commentId);
  return serializeComment(row);
}
