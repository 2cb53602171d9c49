export async function up(knex) {
  await knex.schema.createTable('library_items', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.increments('sequence', { primaryKey: false }).unique();
    table.text('title').notNullable();
    table.specificType('authors', 'text[]').notNullable();
    table.text('search_text').notNullable().comment('Title and authors without case or accents');
    table.text('kind').notNullable();
    table.text('topic').notNullable();
    table.text('description').notNullable();
    table.boolean('premium').notNullable();
    table.text('isbn');
    table.text('cover_url');
    table.text('external_url');
  });

  await knex.schema.createTable('library_seed_keys', (table) => {
    table.comment('Seed entries that were inserted once and must not be inserted again');
    table.text('key').primary();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('library_seed_keys').dropTable('library_items');
}
