/** @import { RequestBody, ResponseBody } from './client' */

// Ten years of writing is several megabytes, which exceeds the default timeout on a slow connection.
const EXPORT_TIMEOUT_MS = 120_000;

/**
 * @param {RequestBody<'updateProfile'>} body
 * @returns {ResponseBody<'updateProfile'>}
 */
export function updateProfile(api, body) {
  return api.patch('/me', body);
}

export function sendEmailChangeCode(api, email) {
  return api.post('/me/email/code', { email });
}

/**
 * @param {RequestBody<'changeEmail'>} body
 * @returns {ResponseBody<'changeEmail'>}
 */
export function changeEmail(api, body) {
  return api.put('/me/email', body);
}

/** @returns {ResponseBody<'exportAccount'>} */
export function exportAccount(api) {
  return api.get('/me/export', { timeout: EXPORT_TIMEOUT_MS });
}

/** @returns {ResponseBody<'deleteAccount'>} */
export function deleteAccount(api, { shouldDeletePosts }) {
  return api.delete('/me', { params: { shouldDeletePosts } });
}
