/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'listComments'>} */
export function listComments(api, { postId, cursor }) {
  return api.get(`/posts/${postId}/comments`, { params: { cursor } });
}

/**
 * @param {RequestBody<'createComment'>} body
 * @returns {ResponseBody<'createComment'>}
 */
export function createComment(api, postId, body) {
  return api.post(`/posts/${postId}/comments`, body);
}

export function deleteComment(api, commentId) {
  return api.delete(`/comments/${commentId}`);
}

export function reportComment(api, { id, reason }) {
  return api.post(`/comments/${id}/reports`, { reason });
}
