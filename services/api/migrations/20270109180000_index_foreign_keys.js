// Without these, each check for referring rows reads all of the user's rows in the table.
const COLUMNS_BY_TABLE = {
  // The last two columns let a streak be read from the index alone.
  habit_checks: ['user_id', 'habit_id', 'date', 'deleted'],
  deep_work_sessions: ['user_id', 'focus_area_id'],
  journal_entries: ['user_id', 'chapter_id'],
  map_categories: ['user_id', 'parent_id'],
  map_circles: ['user_id', 'category_id'],
};

export async function up(knex) {
  for (const [tableName, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    await knex.schema.alterTable(tableName, (table) => table.index(columns));
  }
}

export async function down(knex) {
  for (const [tableName, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    await knex.schema.alterTable(tableName, (table) => table.dropIndex(columns));
  }
}
