import { keyBy, pick, uniq, uniqBy } from 'es-toolkit';
import { findSyncedRow, listChangedVersions, listRowsInVersionRange } from '../../db/syncedRows.js';
import { MAX_CHANGES_PER_MUTATION } from '../../schemas/sync.js';
import { serializeUser } from '../users.js';
import { findRecordType, RECORD_TYPES } from './registry.js';

const PAGE_COST_LIMIT = 2000;
const RECORD_TYPES_BY_TABLE = keyBy(RECORD_TYPES, ({ table }) => table);

function serializeRecord({ type, keyFields, dataFields }, row) {
  const { updatedAt, deleted } = row;
  return { type, updatedAt, deleted, data: pick(row, deleted ? keyFields : dataFields) };
}

function serializeUserRecord(user) {
  return { type: 'user', updatedAt: user.updatedAt, deleted: false, data: serializeUser(user) };
}

function getRecordId({ type, data }) {
  return [type, ...findRecordType(type).keyFields.map((field) => data[field])].join();
}

function limitToPage(versions) {
  let cost = 0;
  return versions.filter(({ tableName }) => {
    cost += RECORD_TYPES_BY_TABLE[tableName].pageCost;
    return cost <= PAGE_COST_LIMIT;
  });
}

async function readPage(trx, { user, cursor }) {
  if (cursor === user.lastSyncVersion) return { cursor, hasMore: false, records: [] };

  const versions = await listChangedVersions(trx, {
    tables: Object.keys(RECORD_TYPES_BY_TABLE),
    userId: user.id,
    cursor,
    limit: PAGE_COST_LIMIT + 1,
  });
  const pageVersions = limitToPage(versions);
  const hasMore = pageVersions.length < versions.length;
  const lastVersion = hasMore ? pageVersions.at(-1).syncVersion : user.lastSyncVersion;

  const records = [];
  for (const table of uniq(pageVersions.map(({ tableName }) => tableName))) {
    const range = { table, userId: user.id, firstVersion: cursor + 1, lastVersion };
    const rows = await listRowsInVersionRange(trx, range);
    records.push(...rows.map((row) => serializeRecord(RECORD_TYPES_BY_TABLE[table], row)));
  }
  return { cursor: lastVersion, hasMore, records };
}

/** Lists the changes that name a record. A rejected mutation may be malformed in any way. */
function listKeyedChanges(mutations) {
  return mutations
    .filter(({ changes }) => changes?.length <= MAX_CHANGES_PER_MUTATION)
    .flatMap(({ changes }) => changes)
    .filter((change) => findRecordType(change?.type)?.validateKey(change.data));
}

async function readTouchedRecords(trx, { user, mutations, pageRecords }) {
  const pageRecordIds = new Set(pageRecords.map(getRecordId));
  const records = [];
  for (const change of uniqBy(listKeyedChanges(mutations), getRecordId)) {
    if (pageRecordIds.has(getRecordId(change))) continue;
    const recordType = findRecordType(change.type);
    const key = pick(change.data, recordType.keyFields);
    const row = await findSyncedRow(trx, { table: recordType.table, userId: user.id, key });
    if (row) records.push(serializeRecord(recordType, row));
  }
  return records;
}

/**
 * Returns one page of the records newer than `cursor`, followed by the current record of each other
 * key that `mutations` touched. Only the page advances the cursor.
 */
export async function pullRecords(trx, { user, cursor, mutations }) {
  const userRecords = user.syncVersion > cursor ? [serializeUserRecord(user)] : [];
  const page = await readPage(trx, { user, cursor });
  const touchedRecords = await readTouchedRecords(trx, {
    user,
    mutations,
    pageRecords: page.records,
  });
  return { ...page, records: [...userRecords, ...page.records, ...touchedRecords] };
}
