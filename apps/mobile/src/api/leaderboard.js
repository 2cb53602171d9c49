/** @import { ResponseBody } from './client' */

/** @returns {ResponseBody<'getLeaderboard'>} */
export function getLeaderboard(api, { period, date }) {
  return api.get('/leaderboard', { params: { period, date } });
}

export function setLeaderboardVisibility(api, { isHidden }) {
  return api.put('/leaderboard/visibility', { isHidden });
}
