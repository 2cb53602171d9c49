import { addSyncColumns } from './support/syncedTable.js';

export async function up(knex) {
  await knex.schema.createTable('focus_areas', (table) => {
    table.uuid('id').notNullable();
    table.text('name').notNullable();
    table.text('color').notNullable();
    table.boolean('archived').notNullable();
    addSyncColumns(table, ['id']);
  });

  await knex.schema.createTable('habits', (table) => {
    table.uuid('id').notNullable();
    table.text('name').notNullable();
    table.specificType('days', 'smallint[]').notNullable();
    table.jsonb('schedule_history').notNullable();
    table.uuid('focus_area_id');
    table.uuid('role_id').comment('Id of an item in the roles identity section');
    table.text('icon');
    table.text('reminder_time');
    table.integer('xp').notNullable();
    table.boolean('paused').notNullable();
    table.boolean('archived').notNullable();
    table.integer('sort_order').notNullable();
    addSyncColumns(table, ['id']);
    table
      .foreign(['user_id', 'focus_area_id'])
      .references(['user_id', 'id'])
      .inTable('focus_areas')
      .deferrable('deferred');
  });

  await knex.schema.createTable('habit_checks', (table) => {
    table.date('date').notNullable();
    table.uuid('habit_id').notNullable();
    table.integer('xp_awarded').notNullable();
    table.timestamp('received_at').notNullable();
    addSyncColumns(table, ['date', 'habit_id']);
    table
      .foreign(['user_id', 'habit_id'])
      .references(['user_id', 'id'])
      .inTable('habits')
      .onDelete('CASCADE');
  });

  await knex.schema.createTable('leaderboard_scores', (table) => {
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.enum('period', ['week', 'quarter']).notNullable();
    table.date('period_start').notNullable();
    table.integer('xp').notNullable();
    table.timestamp('reached_at').comment('Latest received_at among the checks of the period');
    table.primary(['user_id', 'period', 'period_start']);
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('leaderboard_scores')
    .dropTable('habit_checks')
    .dropTable('habits')
    .dropTable('focus_areas');
}
