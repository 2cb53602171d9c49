export function listOwnPosts(db, authorId) {
  return db('posts')
    .where({ authorId })
    .orderBy('sequence')
    .select('id', 'pocketId', 'body', 'imageKey', 'hidden', 'createdAt');
}

export function listOwnComments(db, authorId) {
  return db('comments')
    .where({ authorId })
    .orderBy('sequence')
    .select('id', 'postId', 'body', 'hidden', 'createdAt');
}

export function listOwnLikes(db, userId) {
  return db('likes').where({ userId }).select('postId');
}

export function listOwnReports(db, reporterId) {
  return db('reports')
    .join('reviewCases', 'reviewCases.id', 'reports.caseId')
    .where({ reporterId })
    .orderBy('createdAt')
    .select('postId', 'commentId', 'reason', 'createdAt');
}

export function listOwnBlocks(db, blockerId) {
  return db('blocks').where({ blockerId }).orderBy('sequence').select('blockedId');
}

/** Posts go first, which is the lock order of deleting a single post with its comments. */
export async function deleteOwnContent(db, authorId) {
  await db('posts').where({ authorId }).delete();
  await db('comments').where({ authorId }).delete();
}
