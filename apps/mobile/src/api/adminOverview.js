/** @import { ResponseBody } from './client' */

/** @returns {ResponseBody<'getAdminOverview'>} */
export function getAdminOverview(api) {
  return api.get('/admin/overview');
}
