import { addSyncColumns } from './support/syncedTable.js';

export async function up(knex) {
  await knex.schema.createTable('deep_work_sessions', (table) => {
    table.uuid('id').notNullable();
    table.uuid('focus_area_id').notNullable();
    table.date('date').notNullable().comment('Local date of started_at');
    table.timestamp('started_at').notNullable();
    table.timestamp('ended_at').notNullable();
    table.integer('paused_seconds').notNullable();
    table.integer('minutes').notNullable();
    addSyncColumns(table, ['id']);
    table
      .foreign(['user_id', 'focus_area_id'])
      .references(['user_id', 'id'])
      .inTable('focus_areas')
      .onDelete('CASCADE');
  });
}

export async function down(knex) {
  await knex.schema.dropTable('deep_work_sessions');
}
