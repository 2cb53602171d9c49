/** @import { ResponseBody } from './client' */

/** @returns {ResponseBody<'listPrompts'>} */
export function listPrompts(api) {
  return api.get('/prompts');
}
