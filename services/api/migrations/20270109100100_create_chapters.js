import { addSyncColumns } from './support/syncedTable.js';

export async function up(knex) {
  await knex.schema.createTable('chapters', (table) => {
    table.uuid('id').notNullable();
    table.integer('number').notNullable();
    table.text('intention').notNullable();
    table.date('start_date').notNullable();
    table.date('end_date').notNullable();
    table.enum('status', ['active', 'closed']).notNullable().defaultTo('active');
    table.text('reflection');
    table.smallint('rating');
    table.date('closed_date').comment('Local date of closing; it belongs to this chapter');
    table.timestamp('closed_at');
    table.boolean('granted_free_year').notNullable().defaultTo(false);
    addSyncColumns(table, ['id']);
    table.unique(['user_id', 'number']);
    table.unique(['user_id'], {
      indexName: 'chapters_one_active_per_user',
      predicate: knex.whereRaw("status = 'active'"),
    });
  });
}

export async function down(knex) {
  await knex.schema.dropTable('chapters');
}
