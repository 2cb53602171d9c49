// A synced table has `user_id`, `updated_at`, `deleted` and `sync_version` columns. Its primary key
// starts with `user_id`, so a key can only ever address a row of the given user.

export function findSyncedRow(db, { table, userId, key }) {
  return db(table)
    .where({ ...key, userId })
    .first();
}

/** Counts the user's rows that are not tombstones and match `criteria`. */
export async function countSyncedRows(db, { table, userId, criteria = {} }) {
  const { count } = await db(table)
    .where({ ...criteria, userId, deleted: false })
    .count()
    .first();
  return count;
}

/** `user` must be the locked user of runUserTransaction, which saves the counter. */
export function takeSyncVersion(user) {
  user.lastSyncVersion += 1;
  return user.lastSyncVersion;
}

/** Inserts or updates the row at `key`. `fields` must hold every column that has no default. */
export async function upsertSyncedRow(trx, { table, user, key, fields, updatedAt }) {
  const syncVersion = takeSyncVersion(user);
  await trx(table)
    .insert({ deleted: false, ...fields, ...key, userId: user.id, updatedAt, syncVersion })
    .onConflict(['userId', ...Object.keys(key)])
    .merge();
}

/** Updates `fields` of the row at `key` and returns it, or undefined when there is no such row. */
export async function updateSyncedRow(trx, { table, user, key, fields, updatedAt }) {
  const [row] = await trx(table)
    .where({ ...key, userId: user.id })
    .update({ ...fields, updatedAt, syncVersion: takeSyncVersion(user) })
    .returning('*');
  return row;
}

/** Lists `{ tableName, syncVersion }` for the first `limit` rows after `cursor` in `tables`. */
export async function listChangedVersions(db, { tables, userId, cursor, limit }) {
  const selects = tables.map(
    (table) => `(select '${table}' as table_name, sync_version from ${table}
      where user_id = :userId and sync_version > :cursor order by sync_version limit :limit)`,
  );
  const sql = `${selects.join(' union all ')} order by sync_version limit :limit`;
  const { rows } = await db.raw(sql, { userId, cursor, limit });
  return rows;
}

export function listRowsInVersionRange(db, { table, userId, firstVersion, lastVersion }) {
  return db(table).where({ userId }).whereBetween('syncVersion', [firstVersion, lastVersion]);
}
