/** @import { ResponseBody } from './client' */

/** @returns {ResponseBody<'listReviewCases'>} */
export function listReviewCases(api, cursor) {
  return api.get('/admin/review-cases', { params: { cursor } });
}

/** `decision` is 'restore' or 'remove'. */
export function resolveReviewCase(api, { caseId, decision }) {
  return api.post(`/admin/review-cases/${caseId}/${decision}`, {});
}

/** @returns {ResponseBody<'listSuspendedMembers'>} */
export function listSuspendedMembers(api, cursor) {
  return api.get('/admin/suspensions', { params: { cursor } });
}

export function setMemberSuspended(api, { userId, isSuspended }) {
  const path = `/admin/suspensions/${userId}`;
  return isSuspended ? api.put(path, {}) : api.delete(path);
}
