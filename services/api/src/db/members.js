import { fetchPage } from './pagination.js';

/** Returns an onboarded user with his active chapter, and whether `viewerId` has blocked him. */
export function findMember(db, { userId, viewerId }) {
  const block = db('blocks').where({ blockerId: viewerId, blockedId: userId });
  return db('users')
    .join('chapters', 'chapters.userId', 'users.id')
    .where({ 'users.id': userId, 'chapters.status': 'active' })
    .first('users.id', 'displayName', 'role', 'xpTotal', {
      chapterNumber: 'chapters.number',
      chapterStartDate: 'chapters.startDate',
      isBlocked: db.raw('exists ?', [block]),
    });
}

/** The lock blocks only the deletion of the user. */
export function lockMemberForReference(trx, userId) {
  return trx('users').where({ id: userId }).forKeyShare().first('id');
}

export function listSuspendedMembers(db, { cursor, limit }) {
  const query = db('users')
    .whereNotNull('suspendedAt')
    .select('id', 'displayName', 'suspendedAt')
    .orderBy('id');
  if (cursor) query.where('id', '>', cursor);
  return fetchPage(query, { limit, getCursor: ({ id }) => id });
}
