import { fetchPage } from './pagination.js';

export async function insertBlock(db, block) {
  await db('blocks').insert(block).onConflict().ignore();
}

export async function deleteBlock(db, block) {
  await db('blocks').where(block).delete();
}

/** Lists the most recently blocked first. */
export function listBlockedMembers(db, { blockerId, cursor, limit }) {
  const query = db('blocks')
    .join('users', 'users.id', 'blocks.blockedId')
    .where({ blockerId })
    .select('users.id', 'displayName', 'sequence')
    .orderBy('sequence', 'desc');
  if (cursor) query.where('sequence', '<', cursor);
  return fetchPage(query, { limit });
}
