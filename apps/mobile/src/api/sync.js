/** @import { RequestBody, ResponseBody } from './client' */

// A full batch is 2 MB, which a slow connection cannot upload within the default timeout.
const SYNC_TIMEOUT_MS = 60_000;

/**
 * @param {RequestBody<'syncRecords'>} body
 * @returns {ResponseBody<'syncRecords'>}
 */
export function syncRecords(api, body) {
  return api.post('/sync', body, { timeout: SYNC_TIMEOUT_MS });
}
