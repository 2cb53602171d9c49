import { getQuarterStart, getWeekStart } from '@daystone/domain/dates';

function getPeriodStarts(date) {
  return { weekStart: getWeekStart(date), quarterStart: getQuarterStart(date) };
}

/** Adds `xp` to the week and the quarter that contain `date`. */
export async function increaseScores(db, { userId, date, xp, receivedAt }) {
  await db.raw(
    `insert into leaderboard_scores as scores (user_id, period, period_start, xp, reached_at)
     values (:userId, 'week', :weekStart, :xp, :receivedAt),
            (:userId, 'quarter', :quarterStart, :xp, :receivedAt)
     on conflict (user_id, period, period_start)
     do update set xp = scores.xp + excluded.xp, reached_at = excluded.reached_at`,
    { userId, xp, receivedAt, ...getPeriodStarts(date) },
  );
}

/**
 * Subtracts `xp` from the week and the quarter that contain `date`, after the check was deleted.
 * `reached_at` returns to the latest remaining check, which restores the earlier tie-break order.
 */
export async function decreaseScores(db, { userId, date, xp }) {
  await db.raw(
    `update leaderboard_scores
     set xp = xp - :xp,
         reached_at = (
           select max(received_at) from habit_checks
           where user_id = :userId and not deleted and date >= period_start
             and date < (period_start + case period when 'week' then interval '1 week'
                                                    else interval '3 months' end)::date)
     where user_id = :userId
       and (period, period_start) in (('week', :weekStart), ('quarter', :quarterStart))`,
    { userId, xp, ...getPeriodStarts(date) },
  );
}
