/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'getFutureSelfStatus'>} */
export function fetchFutureSelfStatus(api, timeZone) {
  return api.get('/future-self', { params: { timeZone } });
}

/** @returns {ResponseBody<'listExchanges'>} */
export function fetchExchanges(api, cursor) {
  return api.get('/future-self/exchanges', { params: { cursor } });
}

export function clearExchanges(api) {
  return api.delete('/future-self/exchanges');
}

/** @param {RequestBody<'reportReply'>} body */
export function reportReply(api, exchangeId, body) {
  return api.put(`/future-self/exchanges/${exchangeId}/report`, body);
}

/** @returns {ResponseBody<'listReplyReports'>} */
export function fetchReplyReports(api, cursor) {
  return api.get('/admin/future-self/reports', { params: { cursor } });
}

export function deleteReplyReport(api, reportId) {
  return api.delete(`/admin/future-self/reports/${reportId}`);
}
