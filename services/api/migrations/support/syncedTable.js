/**
 * Adds the columns, primary key and index that src/db/syncedRows.js relies on. Applied migrations
 * call this function, so its behaviour must not change.
 */
export function addSyncColumns(table, keyColumns) {
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
  table.timestamp('updated_at').notNullable();
  table.boolean('deleted').notNullable().defaultTo(false);
  table.bigInteger('sync_version').notNullable();
  table.primary(['user_id', ...keyColumns]);
  table.index(['user_id', 'sync_version']);
}
