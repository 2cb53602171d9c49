import { getPeriodRange, LEADERBOARD_SIZE } from '@daystone/domain/leaderboard';
import { findRanking, listTopScores } from '../db/leaderboards.js';

/** Returns the top scores and the user's own rank for the `period` that contains `date`. */
export async function getLeaderboard(db, { user, period, date }) {
  const { startDate } = getPeriodRange(period, date);
  const [scores, ranking] = await Promise.all([
    listTopScores(db, { period, startDate, limit: LEADERBOARD_SIZE }),
    findRanking(db, { period, startDate, userId: user.id }),
  ]);

  return {
    entries: scores.map((score, index) => ({ ...score, rank: index + 1 })),
    currentUserEntry: ranking
      ? { ...ranking, userId: user.id, displayName: user.displayName }
      : null,
    xpBehind: ranking?.precedingXp ? ranking.precedingXp - ranking.xp : null,
    isHidden: user.hiddenFromLeaderboards,
    isSuspended: user.suspendedAt !== null,
  };
}
