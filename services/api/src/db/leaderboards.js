const PERIOD_SCORES = `
  select user_id, xp, reached_at from leaderboard_scores
  where period = :period and period_start = :startDate`;

// The condition matches the partial index users_unranked.
const UNRANKED_USER_IDS =
  'select id from users where hidden_from_leaderboards or suspended_at is not null';

const RANKED_SCORES = `${PERIOD_SCORES} and xp > 0 and user_id not in (${UNRANKED_USER_IDS})`;

/** Lists the first `limit` scores. Equal scores are ordered by reach time, then by user id. */
export async function listTopScores(db, { period, startDate, limit }) {
  const { rows } = await db.raw(
    `select user_id, xp, (select display_name from users where id = user_id)
     from (${RANKED_SCORES}) as scores
     order by xp desc, reached_at, user_id limit :limit`,
    { period, startDate, limit },
  );
  return rows;
}

/**
 * Returns `{ xp, rank, precedingXp }`, or undefined when the user is not ranked. `precedingXp` is the
 * score one rank higher, or null at rank 1.
 *
 * Thousands of scores can be higher. Counting them all and subtracting the few unranked ones is a
 * plain index range scan, which is much faster than filtering each row.
 */
export async function findRanking(db, { period, startDate, userId }) {
  const { rows } = await db.raw(
    `with scores as not materialized (${PERIOD_SCORES}),
          ranked as not materialized (${RANKED_SCORES})
     select own.xp,
       1 + tied.count
         + (select count(*) from scores where xp > own.xp)
         - (select count(*) from scores
            where xp > own.xp and user_id = any(array(${UNRANKED_USER_IDS}))) as rank,
       case when tied.count > 0 then own.xp
            else (select xp from ranked where xp > own.xp order by xp limit 1) end as preceding_xp
     from ranked as own,
       lateral (select count(*) from ranked
                where xp = own.xp and (reached_at, user_id) < (own.reached_at, own.user_id)) as tied
     where own.user_id = :userId`,
    { period, startDate, userId },
  );
  return rows[0];
}
