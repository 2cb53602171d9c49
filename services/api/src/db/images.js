import { wherePostVisible } from './visibility.js';

function selectPostOfImage(db) {
  return db('posts').where('posts.imageKey', db.ref('images.key'));
}

function selectUnattachedImages(db) {
  return db('images').whereNotExists(selectPostOfImage(db));
}

export async function insertImage(db, image) {
  await db('images').insert(image);
}

/** The row lock keeps the cleanup from deleting an image that is being attached to a post. */
export function lockUnattachedImage(trx, { key, ownerId }) {
  return selectUnattachedImages(trx).where({ key, ownerId }).forKeyShare().first();
}

/**
 * An image is visible with its post, and to its owner until it is attached to one. Staff also see
 * the image of a post that awaits review.
 */
export function findVisibleImage(db, { key, viewer }) {
  const visiblePost = selectPostOfImage(db).modify(wherePostVisible, viewer.id);
  const reportedPost = selectPostOfImage(db).join('reviewCases', 'reviewCases.postId', 'posts.id');
  return db('images')
    .where({ key })
    .where((conditions) => {
      conditions.where({ ownerId: viewer.id }).whereNotExists(selectPostOfImage(db));
      conditions.orWhereExists(visiblePost);
      if (viewer.role === 'staff') conditions.orWhereExists(reportedPost);
    })
    .first();
}

/** Returns the keys of the deleted rows. */
export async function deleteImages(db, criteria) {
  const rows = await db('images').where(criteria).delete().returning('key');
  return rows.map(({ key }) => key);
}

/** Returns the keys of the deleted rows. */
export function deleteUnattachedImages(db, createdBefore) {
  const keys = selectUnattachedImages(db)
    .where('createdAt', '<', createdBefore)
    .select('key')
    .forUpdate()
    .skipLocked();
  return deleteImages(db, (conditions) => conditions.whereIn('key', keys));
}
