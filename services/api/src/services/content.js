// Rules that posts and comments share. `table` is 'posts' or 'comments'.

import { normalizeParagraphs } from '@daystone/domain/community';
import { calculateLevel } from '@daystone/domain/xp';
import { deleteContent, findContent, insertContent } from '../db/content.js';
import { deleteImages } from '../db/images.js';
import { ConflictError, ForbiddenError } from '../errors.js';
import { removeImageFiles } from './media.js';
import { enforceRateLimit } from './rateLimits.js';
import { assertNoSlurInBody } from './slurScreening.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';

const ACTIONS_BY_TABLE = { posts: 'post', comments: 'comment' };

function isReplay(storedRow, row) {
  return storedRow?.authorId === row.authorId && storedRow.body === row.body;
}

export function serializeAuthor({ authorId, authorName, authorXpTotal }) {
  if (authorId === null) return null;
  return { id: authorId, displayName: authorName, level: calculateLevel(authorXpTotal) };
}

export function serializeImage({ imageKey, imageWidth, imageHeight }) {
  return imageKey && { key: imageKey, width: imageWidth, height: imageHeight };
}

/**
 * Inserts `fields` for the user. Repeating the same `id` and `body` changes nothing.
 * `lockReferences(trx)` must lock the rows that `fields` refer to, or throw.
 */
export function createContent(db, { table, userId, fields, lockReferences }) {
  const row = { ...fields, authorId: userId, body: normalizeParagraphs(fields.body) };
  assertNoSlurInBody(row.body);

  return runUserTransaction(db, userId, async (trx, user) => {
    assertNotSuspended(user);
    if (isReplay(await findContent(trx, { table, id: row.id }), row)) return;

    await lockReferences(trx);
    await enforceRateLimit(trx, { userId, action: ACTIONS_BY_TABLE[table] });
    if (!(await insertContent(trx, { table, row }))) {
      throw new ConflictError('ID_IN_USE', `id ${row.id} exists in ${table} with other content`);
    }
  });
}

/** Deletes a row with its comments, likes, reports and image. */
export async function removeContent(db, { table, id, mediaDirectory }) {
  const row = await deleteContent(db, { table, id });
  if (!row?.imageKey) return;
  await removeImageFiles(mediaDirectory, await deleteImages(db, { key: row.imageKey }));
}

/** Succeeds when the row no longer exists, so that a retry is safe. */
export async function removeOwnContent(db, { table, id, userId, mediaDirectory }) {
  const row = await findContent(db, { table, id });
  if (!row) return;
  if (row.authorId !== userId) {
    throw new ForbiddenError('NOT_AUTHOR', `User ${userId} is not the author of ${id} in ${table}`);
  }
  await removeContent(db, { table, id, mediaDirectory });
}
