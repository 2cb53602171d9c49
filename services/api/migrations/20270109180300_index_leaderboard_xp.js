// Many users share a score, so PostgreSQL deduplicates this index. Counting the higher scores for a
// rank reads far fewer pages from it than from leaderboard_scores_ranking.
const COLUMNS = ['period', 'period_start', 'xp'];

export async function up(knex) {
  await knex.schema.alterTable('leaderboard_scores', (table) => table.index(COLUMNS));
}

export async function down(knex) {
  await knex.schema.alterTable('leaderboard_scores', (table) => table.dropIndex(COLUMNS));
}
