export async function up(knex) {
  await knex.schema.alterTable('users', (table) => {
    table.boolean('hidden_from_leaderboards').notNullable().defaultTo(false);
    table.index(['id'], 'users_unranked', {
      predicate: knex.whereRaw('hidden_from_leaderboards or suspended_at is not null'),
    });
  });

  await knex.raw(
    `create index leaderboard_scores_ranking
     on leaderboard_scores (period, period_start, xp desc, reached_at, user_id)`,
  );
}

export async function down(knex) {
  await knex.raw('drop index leaderboard_scores_ranking');
  await knex.schema.alterTable('users', (table) => table.dropColumn('hidden_from_leaderboards'));
}
