import { NEARBY_RADIUS_KM } from '@daystone/domain/pockets';
import { buildDistanceMetres, buildWithinRadius } from './distances.js';
import { fetchSortedPage } from './sortedPages.js';

export function selectJoinedPocketIds(db, userId) {
  return db('pocketMembers').where({ userId }).select('pocketId');
}

export function selectPocketImageKeys(db, pocketId) {
  return db('posts').where({ pocketId }).select('imageKey');
}

function selectPockets(db, { userId, now }) {
  const pocketId = db.ref('pockets.id');
  const upcomingMeetups = db('meetups')
    .where({ pocketId, cancelledAt: null })
    .where('startsAt', '>', now);
  return db('pockets').select('pockets.*', {
    memberCount: db('pocketMembers').where({ pocketId }).count(),
    upcomingMeetupCount: upcomingMeetups.count(),
    isMember: db.raw('pockets.id in ?', [selectJoinedPocketIds(db, userId)]),
  });
}

export function findPocket(db, { pocketId, userId, now }) {
  return selectPockets(db, { userId, now }).where({ id: pocketId }).first();
}

/** Pages through joined and nearby Pockets. `sortKey` is the distance from `origin` in metres. */
export function fetchNearbyPocketPage(db, { userId, now, origin, cursor, limit }) {
  const query = selectPockets(db, { userId, now })
    .select({ sortKey: buildDistanceMetres(db, { table: 'pockets', origin }) })
    .whereIn('id', selectJoinedPocketIds(db, userId))
    .orWhere(buildWithinRadius(db, { table: 'pockets', origin, radiusKm: NEARBY_RADIUS_KM }));
  return fetchSortedPage(db, query, { cursor, limit });
}

export function fetchPocketPageByName(db, { userId, now, isJoinedOnly, cursor, limit }) {
  const query = selectPockets(db, { userId, now }).select({ sortKey: db.raw('lower(name)') });
  if (isJoinedOnly) query.whereIn('id', selectJoinedPocketIds(db, userId));
  return fetchSortedPage(db, query, { cursor, limit });
}

/** The lock blocks inserts of rows that reference the Pocket. */
export function lockPocketForDeletion(trx, pocketId) {
  return trx('pockets').where({ id: pocketId }).forUpdate().first();
}

/** The lock blocks only the deletion of the Pocket. */
export function lockPocketForReference(trx, pocketId) {
  return trx('pockets').where({ id: pocketId }).forKeyShare().first();
}

export async function upsertPocket(db, pocket) {
  await db('pockets').insert(pocket).onConflict('id').merge();
}

export async function deletePocketRow(trx, pocketId) {
  await trx('pockets').where({ id: pocketId }).delete();
}

export async function insertPocketMember(db, { pocketId, userId }) {
  await db('pocketMembers').insert({ pocketId, userId }).onConflict().ignore();
}

export async function deletePocketMember(db, { pocketId, userId }) {
  await db('pocketMembers').where({ pocketId, userId }).delete();
}
