/** @import { RequestBody, ResponseBody } from './client' */

export function sendSignInCode(api, email) {
  return api.post('/auth/email/code', { email });
}

/**
 * @param {RequestBody<'signInWithEmail'>} body
 * @returns {ResponseBody<'signInWithEmail'>}
 */
export function signInWithEmail(api, body) {
  return api.post('/auth/email/verify', body);
}

/** @returns {ResponseBody<'issueAppleNonce'>} */
export function issueAppleNonce(api) {
  return api.post('/auth/apple/nonce', {});
}

/**
 * @param {RequestBody<'signInWithApple'>} body
 * @returns {ResponseBody<'signInWithApple'>}
 */
export function signInWithApple(api, body) {
  return api.post('/auth/apple', body);
}
