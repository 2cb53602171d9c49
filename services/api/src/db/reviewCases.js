import { fetchPage } from './pagination.js';

/** `target` is `{ postId }` or `{ commentId }`. */
export async function findOrInsertReviewCase(db, target) {
  const [reviewCase] = await db('reviewCases')
    .insert(target)
    .onConflict(Object.keys(target))
    .merge()
    .returning('*');
  return reviewCase;
}

export function findReviewCase(db, id) {
  return db('reviewCases').where({ id }).first();
}

export async function deleteReviewCase(db, id) {
  await db('reviewCases').where({ id }).delete();
}

/** A second report by the same reporter replaces his reason. */
export async function upsertReport(db, report) {
  await db('reports').insert(report).onConflict(['caseId', 'reporterId']).merge(['reason']);
}

export async function countReports(db, caseId) {
  const { count } = await db('reports').where({ caseId }).count().first();
  return count;
}

/** Lists oldest first, each with its post or comment. */
export function listReviewCases(db, { cursor, limit }) {
  const query = db('reviewCases')
    .leftJoin('posts', 'posts.id', 'reviewCases.postId')
    .leftJoin('comments', 'comments.id', 'reviewCases.commentId')
    .leftJoin('posts as parents', 'parents.id', 'comments.postId')
    .leftJoin('images', 'images.key', 'posts.imageKey')
    .joinRaw('left join users on users.id = coalesce(posts.author_id, comments.author_id)')
    .select('reviewCases.*', {
      body: db.raw('coalesce(posts.body, comments.body)'),
      createdAt: db.raw('coalesce(posts.created_at, comments.created_at)'),
      isHidden: db.raw('coalesce(posts.hidden, comments.hidden)'),
      parentBody: 'parents.body',
      imageKey: 'images.key',
      imageWidth: 'images.width',
      imageHeight: 'images.height',
      authorId: 'users.id',
      authorName: 'users.displayName',
      authorXpTotal: 'users.xpTotal',
      isAuthorSuspended: db.raw('users.suspended_at is not null'),
      reasons: db.raw(
        'array(select reason from reports where case_id = review_cases.id order by reports.created_at)',
      ),
    })
    .orderBy('reviewCases.sequence');
  if (cursor) query.where('reviewCases.sequence', '>', cursor);
  return fetchPage(query, { limit });
}
