import { normalizeLine } from '@daystone/domain/text';
import { acquireDeletionLock } from '../db/deletionLock.js';
import { deleteImages } from '../db/images.js';
import { cancelScheduledMeetups } from '../db/meetups.js';
import {
  deletePocketMember,
  deletePocketRow,
  fetchNearbyPocketPage,
  fetchPocketPageByName,
  findPocket,
  insertPocketMember,
  lockPocketForDeletion,
  lockPocketForReference,
  selectPocketImageKeys,
  upsertPocket,
} from '../db/pockets.js';
import { NotFoundError } from '../errors.js';
import { buildOrigin, normalizePosition } from './coordinates.js';
import { removeImageFiles } from './media.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';

function assertPocketExists(pocket, pocketId) {
  if (!pocket) throw new NotFoundError('POCKET_NOT_FOUND', `Pocket ${pocketId} does not exist`);
}

/** Throws unless the Pocket exists, and keeps it from being deleted until `trx` ends. */
export async function requirePocket(trx, pocketId) {
  assertPocketExists(await lockPocketForReference(trx, pocketId), pocketId);
}

export async function getPocket(db, { pocketId, userId, now }) {
  const pocket = await findPocket(db, { pocketId, userId, now });
  assertPocketExists(pocket, pocketId);
  return pocket;
}

/** Lists joined and nearby Pockets by distance. Without coordinates it lists joined ones by name. */
export async function listPockets(db, { lat, lng, ...options }) {
  const origin = buildOrigin({ lat, lng });
  const page = origin
    ? await fetchNearbyPocketPage(db, { ...options, origin })
    : await fetchPocketPageByName(db, { ...options, isJoinedOnly: true });
  const items = page.items.map((pocket) => ({
    ...pocket,
    distanceKm: origin && pocket.sortKey / 1000,
  }));
  return { ...page, items };
}

export function listAllPockets(db, options) {
  return fetchPocketPageByName(db, { ...options, isJoinedOnly: false });
}

export function joinPocket(db, { pocketId, user, now }) {
  assertNotSuspended(user);
  return runUserTransaction(db, user.id, async (trx) => {
    await requirePocket(trx, pocketId);
    await insertPocketMember(trx, { pocketId, userId: user.id });
    return getPocket(trx, { pocketId, userId: user.id, now });
  });
}

export async function leavePocket(db, { pocketId, userId, now }) {
  await deletePocketMember(db, { pocketId, userId });
  return getPocket(db, { pocketId, userId, now });
}

export async function savePocket(db, { pocketId, input, userId, now }) {
  await upsertPocket(db, {
    ...normalizePosition(input),
    id: pocketId,
    name: normalizeLine(input.name),
    city: normalizeLine(input.city),
    radiusKm: input.radiusKm,
  });
  return getPocket(db, { pocketId, userId, now });
}

/** Deletes the Pocket with its memberships, posts and images, and cancels its scheduled meetups. */
export async function deletePocket(db, { pocketId, mediaDirectory, now }) {
  const deletedImageKeys = await db.transaction(async (trx) => {
    await acquireDeletionLock(trx);
    await lockPocketForDeletion(trx, pocketId);
    await cancelScheduledMeetups(trx, { criteria: { pocketId }, now });
    const imageKeys = await deleteImages(trx, (images) =>
      images.whereIn('key', selectPocketImageKeys(trx, pocketId)),
    );
    await deletePocketRow(trx, pocketId);
    return imageKeys;
  });
  await removeImageFiles(mediaDirectory, deletedImageKeys);
}
