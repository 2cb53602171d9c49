import { addSyncColumns } from './support/syncedTable.js';

function addItemColumns(table, categoryColumn) {
  table.uuid('id').notNullable();
  table.double('x').notNullable();
  table.double('y').notNullable();
  addSyncColumns(table, ['id']);
  table
    .foreign(['user_id', categoryColumn])
    .references(['user_id', 'id'])
    .inTable('map_categories')
    .deferrable('deferred');
}

export async function up(knex) {
  await knex.schema.createTable('map_categories', (table) => {
    table.uuid('parent_id');
    table.text('name').notNullable();
    table.boolean('collapsed').notNullable();
    table.integer('sort_order').notNullable();
    table.integer('color_index').notNullable();
    addItemColumns(table, 'parent_id');
  });

  await knex.schema.createTable('map_circles', (table) => {
    table.uuid('category_id').notNullable();
    table.text('label').notNullable();
    addItemColumns(table, 'category_id');
  });
}

export async function down(knex) {
  await knex.schema.dropTable('map_circles').dropTable('map_categories');
}
