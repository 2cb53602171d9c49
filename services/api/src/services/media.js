import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@daystone/domain/dates';
import { deleteUnattachedImages, findVisibleImage, insertImage } from '../db/images.js';
import { NotFoundError } from '../errors.js';
import { convertImage } from './imageConversion.js';
import { enforceRateLimit } from './rateLimits.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';

const UNATTACHED_IMAGE_LIFETIME_MS = DAY_MS;

function buildImagePath(mediaDirectory, key) {
  return join(mediaDirectory, `${key}.jpg`);
}

function buildNotFoundError(key) {
  return new NotFoundError('IMAGE_NOT_FOUND', `Image ${key} does not exist or is not visible`);
}

/** Converts and stores the image in the Buffer `content`. Returns its key. */
export async function storeImage(db, { user, content, mediaDirectory }) {
  assertNotSuspended(user);
  const userId = user.id;
  await runUserTransaction(db, userId, (trx) =>
    enforceRateLimit(trx, { userId, action: 'upload' }),
  );
  const { jpeg, width, height } = await convertImage(content);
  const key = randomUUID();

  // The row goes first, so that the cleanup also finds a file whose write was interrupted.
  await runUserTransaction(db, userId, (trx) =>
    insertImage(trx, { key, ownerId: userId, width, height }),
  );
  await mkdir(mediaDirectory, { recursive: true });
  // Without the lock, the file could appear after an account deletion had tried to remove it.
  await runUserTransaction(db, userId, () =>
    writeFile(buildImagePath(mediaDirectory, key), jpeg, { flush: true }),
  );
  return key;
}

export async function openImageStream(db, { viewer, key, mediaDirectory }) {
  const image = await findVisibleImage(db, { key, viewer });
  if (!image) throw buildNotFoundError(key);
  const file = await open(buildImagePath(mediaDirectory, image.key)).catch((error) => {
    throw error.code === 'ENOENT' ? buildNotFoundError(key) : error;
  });
  return file.createReadStream();
}

/** Call it after the transaction that deleted the rows of `keys` has committed. */
export async function removeImageFiles(mediaDirectory, keys) {
  await Promise.all(keys.map((key) => rm(buildImagePath(mediaDirectory, key), { force: true })));
}

/** Removes uploads that were never posted, and images whose posts went with their Pocket. */
export async function removeAbandonedImages(db, mediaDirectory) {
  const createdBefore = new Date(Date.now() - UNATTACHED_IMAGE_LIFETIME_MS);
  await removeImageFiles(mediaDirectory, await deleteUnattachedImages(db, createdBefore));
}
