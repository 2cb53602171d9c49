/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'listLibraryItems'>} */
export function listLibraryItems(api, params) {
  return api.get('/library', { params });
}

/** @returns {ResponseBody<'getLibraryItem'>} */
export function getLibraryItem(api, itemId) {
  return api.get(`/library/${itemId}`);
}

/** @returns {ResponseBody<'listAllLibraryItems'>} */
export function listAllLibraryItems(api, params) {
  return api.get('/admin/library', { params });
}

/**
 * @param {RequestBody<'saveLibraryItem'>} body
 * @returns {ResponseBody<'saveLibraryItem'>}
 */
export function saveLibraryItem(api, itemId, body) {
  return api.put(`/admin/library/${itemId}`, body);
}

export function deleteLibraryItem(api, itemId) {
  return api.delete(`/admin/library/${itemId}`);
}
