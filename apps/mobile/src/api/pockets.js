/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'listPockets'>} */
export function listPockets(api, params) {
  return api.get('/pockets', { params });
}

/** @returns {ResponseBody<'getPocket'>} */
export function getPocket(api, pocketId) {
  return api.get(`/pockets/${pocketId}`);
}

/** @returns {ResponseBody<'joinPocket'>} */
export function joinPocket(api, pocketId) {
  return api.put(`/pockets/${pocketId}/membership`);
}

/** @returns {ResponseBody<'leavePocket'>} */
export function leavePocket(api, pocketId) {
  return api.delete(`/pockets/${pocketId}/membership`);
}

/** @returns {ResponseBody<'listAllPockets'>} */
export function listAllPockets(api, params) {
  return api.get('/admin/pockets', { params });
}

/**
 * @param {RequestBody<'savePocket'>} body
 * @returns {ResponseBody<'savePocket'>}
 */
export function savePocket(api, pocketId, body) {
  return api.put(`/admin/pockets/${pocketId}`, body);
}

export function deletePocket(api, pocketId) {
  return api.delete(`/admin/pockets/${pocketId}`);
}
