/** @import { ResponseBody } from './client' */

/** @returns {ResponseBody<'getMember'>} */
export function getMember(api, userId) {
  return api.get(`/members/${userId}`);
}

/** @returns {ResponseBody<'listBlockedMembers'>} */
export function listBlockedMembers(api, cursor) {
  return api.get('/blocks', { params: { cursor } });
}

export function setMemberBlocked(api, { userId, isBlocked }) {
  const path = `/blocks/${userId}`;
  return isBlocked ? api.put(path, {}) : api.delete(path);
}
