import { addSyncColumns } from './support/syncedTable.js';

export async function up(knex) {
  await knex.schema.createTable('prompts', (table) => {
    table.increments('id');
    table.smallint('day_index').notNullable().unique();
    table.text('text').notNullable();
  });

  await knex.schema.createTable('journal_entries', (table) => {
    table.date('date').notNullable();
    table.uuid('chapter_id').notNullable();
    table.integer('prompt_id').references('prompts.id');
    table.enum('mode', ['prompt', 'free']).notNullable();
    table.text('body').notNullable().comment('Empty once the entry has been deleted');
    table.text('device_id').comment('Phone that wrote body');
    table.text('draft_id').comment('Editor draft that wrote body');
    addSyncColumns(table, ['date']);
    table
      .foreign(['user_id', 'chapter_id'])
      .references(['user_id', 'id'])
      .inTable('chapters')
      .deferrable('deferred');
  });

  await knex.schema.createTable('journal_conflicts', (table) => {
    table.uuid('id').notNullable();
    table.date('date').notNullable();
    table.text('body').notNullable();
    table.text('draft_id').comment('Editor draft that wrote body');
    addSyncColumns(table, ['id']);
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('journal_conflicts')
    .dropTable('journal_entries')
    .dropTable('prompts');
}
