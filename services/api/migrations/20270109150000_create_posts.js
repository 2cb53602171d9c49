function addContentColumns(knex, table) {
  table.uuid('id').primary().comment('Chosen by the app, so that a retry creates nothing');
  table.bigIncrements('sequence', { primaryKey: false });
  table
    .uuid('author_id')
    .comment('Null after the author deleted his account')
    .index()
    .references('users.id')
    .onDelete('SET NULL');
  table.text('body').notNullable();
  table.boolean('hidden').notNullable().defaultTo(false).comment('Hidden by reports until review');
  table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
}

export async function up(knex) {
  await knex.schema.createTable('images', (table) => {
    table.uuid('key').primary();
    table.uuid('owner_id').index().references('users.id').onDelete('SET NULL');
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
  });

  await knex.schema.createTable('posts', (table) => {
    addContentColumns(knex, table);
    table.uuid('pocket_id').references('pockets.id').onDelete('CASCADE');
    table.uuid('image_key').unique().references('images.key').onDelete('SET NULL');
    table.unique(['sequence']);
    table.index(['pocket_id', 'sequence']);
  });

  await knex.schema.createTable('comments', (table) => {
    addContentColumns(knex, table);
    table.uuid('post_id').notNullable().references('posts.id').onDelete('CASCADE');
    table.index(['post_id', 'sequence']);
  });

  await knex.schema.createTable('likes', (table) => {
    table.uuid('post_id').notNullable().references('posts.id').onDelete('CASCADE');
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.primary(['post_id', 'user_id']);
  });

  await knex.schema.createTable('rate_limit_windows', (table) => {
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.text('action').notNullable();
    table.integer('action_count').notNullable();
    table.timestamp('ends_at').notNullable();
    table.primary(['user_id', 'action']);
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('rate_limit_windows')
    .dropTable('likes')
    .dropTable('comments')
    .dropTable('posts')
    .dropTable('images');
}
