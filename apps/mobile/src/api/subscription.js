/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'getSubscription'>} */
export function fetchSubscription(api) {
  return api.get('/subscription');
}

/**
 * @param {RequestBody<'verifySubscription'>} body
 * @returns {ResponseBody<'verifySubscription'>}
 */
export function verifySubscription(api, body) {
  return api.post('/subscription/verify', body);
}
