import { addSyncColumns } from './support/syncedTable.js';

export async function up(knex) {
  await knex.schema.createTable('identity_sections', (table) => {
    table.text('section').notNullable();
    table.jsonb('value').notNullable().comment('A string, or a list of items with stable ids');
    addSyncColumns(table, ['section']);
  });

  await knex.schema.alterTable('chapters', (table) => {
    table.jsonb('identity_snapshot').comment('The identity at the time of closing');
  });
}

export async function down(knex) {
  await knex.schema.alterTable('chapters', (table) => table.dropColumn('identity_snapshot'));
  await knex.schema.dropTable('identity_sections');
}
