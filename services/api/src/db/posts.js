import { selectWithAuthor } from './content.js';
import { fetchPage } from './pagination.js';
import { whereContentVisible, wherePostVisible } from './visibility.js';

function selectPosts(db, viewerId) {
  const likes = db('likes').where('likes.postId', db.ref('posts.id'));
  const comments = db('comments')
    .where('comments.postId', db.ref('posts.id'))
    .modify(whereContentVisible, 'comments', viewerId);

  return db('posts')
    .modify(selectWithAuthor, 'posts')
    .leftJoin('pockets', 'pockets.id', 'posts.pocketId')
    .leftJoin('images', 'images.key', 'posts.imageKey')
    .modify(wherePostVisible, viewerId)
    .select({
      pocketName: 'pockets.name',
      imageWidth: 'images.width',
      imageHeight: 'images.height',
      likeCount: likes.clone().count(),
      commentCount: comments.count(),
      isLiked: db.raw('exists ?', [likes.clone().where('likes.userId', viewerId)]),
    });
}

/** Lists newest first. Without `pocketId` it lists the main feed and all of the viewer's Pockets. */
export function listVisiblePosts(db, { viewerId, pocketId, cursor, limit }) {
  const query = selectPosts(db, viewerId).orderBy('posts.sequence', 'desc');
  if (pocketId) query.where('posts.pocketId', pocketId);
  if (cursor) query.where('posts.sequence', '<', cursor);
  return fetchPage(query, { limit });
}

export function findVisiblePost(db, { postId, viewerId }) {
  return selectPosts(db, viewerId).where('posts.id', postId).first();
}

/** The row lock serializes the post's reports and delays its deletion until the commit. */
export function lockVisiblePost(trx, { postId, viewerId }) {
  return trx('posts')
    .where({ id: postId })
    .modify(wherePostVisible, viewerId)
    .forNoKeyUpdate()
    .first();
}

function selectJoinedPocket(db, { pocketId, userId }) {
  return db('pockets')
    .join('pocketMembers', 'pocketMembers.pocketId', 'pockets.id')
    .where({ pocketId, userId });
}

export function findJoinedPocket(db, membership) {
  return selectJoinedPocket(db, membership).first('id');
}

/** The row lock delays the Pocket's deletion until the commit. */
export function lockJoinedPocket(trx, membership) {
  return selectJoinedPocket(trx, membership).forKeyShare('pockets').first('id');
}

export async function insertLike(db, like) {
  await db('likes').insert(like).onConflict().ignore();
}

export async function deleteLike(db, like) {
  await db('likes').where(like).delete();
}
