export async function up(knex) {
  await knex.schema.alterTable('users', (table) => {
    table.timestamp('suspended_at').comment('Set while the user is suspended from the community');
    table.index(['id'], 'users_suspended', { predicate: knex.whereNotNull('suspended_at') });
  });

  await knex.schema.createTable('blocks', (table) => {
    table.uuid('blocker_id').notNullable().references('users.id').onDelete('CASCADE');
    table.uuid('blocked_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.bigIncrements('sequence', { primaryKey: false });
    table.primary(['blocker_id', 'blocked_id']);
  });

  await knex.schema.createTable('review_cases', (table) => {
    table.comment('One row per reported post or comment that staff have not reviewed yet');
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.bigIncrements('sequence', { primaryKey: false }).unique();
    table.uuid('post_id').unique().references('posts.id').onDelete('CASCADE');
    table.uuid('comment_id').unique().references('comments.id').onDelete('CASCADE');
    table.check('num_nonnulls(post_id, comment_id) = 1');
  });

  await knex.schema.createTable('reports', (table) => {
    table.uuid('case_id').notNullable().references('review_cases.id').onDelete('CASCADE');
    table.uuid('reporter_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.text('reason').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.primary(['case_id', 'reporter_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('reports').dropTable('review_cases').dropTable('blocks');
  await knex.schema.alterTable('users', (table) => table.dropColumn('suspended_at'));
}
