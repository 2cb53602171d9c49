import { selectWithAuthor } from './content.js';
import { fetchPage } from './pagination.js';
import { whereContentVisible, wherePostVisible } from './visibility.js';

function selectComments(db, viewerId) {
  return db('comments')
    .modify(selectWithAuthor, 'comments')
    .join('posts', 'posts.id', 'comments.postId')
    .modify(wherePostVisible, viewerId)
    .modify(whereContentVisible, 'comments', viewerId);
}

/** Lists oldest first. */
export function listVisibleComments(db, { postId, viewerId, cursor, limit }) {
  const query = selectComments(db, viewerId).where({ postId }).orderBy('comments.sequence');
  if (cursor) query.where('comments.sequence', '>', cursor);
  return fetchPage(query, { limit });
}

export function findVisibleComment(db, { commentId, viewerId }) {
  return selectComments(db, viewerId).where('comments.id', commentId).first();
}

/** The row lock serializes the comment's reports and delays its deletion until the commit. */
export function lockVisibleComment(trx, criteria) {
  return findVisibleComment(trx, criteria).forNoKeyUpdate('comments');
}
