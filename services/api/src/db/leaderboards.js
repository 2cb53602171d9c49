// The predicate of the subquery matches the partial index users_unranked.
const RANKED_SCORES = `
  select user_id, xp, reached_at from leaderboard_scores
  where period = :period and period_start = :startDate and xp > 0
    and user_id not in (
      select id from users where hidden_from_leaderboards or suspended_at is not null)`;

/** Lists the first `limit` scores. Equal scores are ordered by reach time, then by user id. */
export async function listTopScores(db, { period, startDate, limit }) {
  const { rows } = await db.raw(
    `select user_id, display_name, xp
     from (${RANKED_SCORES} order by xp desc, reached_at, user_id limit :limit) as scores
     join users on users.id = scores.user_id
     order by xp desc, reached_at, user_id`,
    { period, startDate, limit },
  );
  return rows;
}

/**
 * Returns `{ xp, rank, precedingXp }`, or undefined when the user is not ranked. `precedingXp` is the
 * score one rank higher, or null at rank 1.
 */
export async function findRanking(db, { period, startDate, userId }) {
  const { rows } = await db.raw(
    `select own.xp, higher.score_count + 1 as rank, higher.preceding_xp
     from (${RANKED_SCORES} and user_id = :userId) as own,
       lateral (
         select count(*) as score_count, min(xp) as preceding_xp
         from (${RANKED_SCORES}) as other
         where other.xp >= own.xp
           and (other.xp > own.xp
                or (other.reached_at, other.user_id) < (own.reached_at, own.user_id))
       ) as higher`,
    { period, startDate, userId },
  );
  return rows[0];
}
