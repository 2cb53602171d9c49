/** @import { RequestBody, ResponseBody } from './client' */

/**
 * @param {RequestBody<'completeOnboarding'>} body
 * @returns {ResponseBody<'completeOnboarding'>}
 */
export function completeOnboarding(api, body) {
  return api.post('/onboarding', body);
}
