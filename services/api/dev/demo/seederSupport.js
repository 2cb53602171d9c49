import { createHash } from 'node:crypto';
import { takeSyncVersion } from '../../src/db/syncedRows.js';

const INSERT_BATCH_SIZE = 2000;
const FILLER = ' and keep going when nobody is watching';

/** Returns a number from 0 to 1 that depends only on `seeds`, so demo data is reproducible. */
export function getPseudoRandom(...seeds) {
  return createHash('md5').update(seeds.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Extends `text` to `limit.max` characters when the profile asks for the longest texts. */
export function fitText(text, limit, profile) {
  return profile.hasLongTexts ? text.padEnd(limit.max, FILLER).replace(/ $/, '.') : text;
}

export async function insertSyncedRows(trx, { table, user, rows }) {
  const updatedAt = new Date();
  const syncedRows = rows.map((row) => ({
    updatedAt,
    ...row,
    userId: user.id,
    syncVersion: takeSyncVersion(user),
  }));
  await trx.batchInsert(table, syncedRows, INSERT_BATCH_SIZE);
}
