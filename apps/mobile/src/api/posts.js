/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'listPosts'>} */
export function listPosts(api, { pocketId, cursor }) {
  return api.get('/posts', { params: { pocketId, cursor } });
}

/** @returns {ResponseBody<'getPost'>} */
export function getPost(api, postId) {
  return api.get(`/posts/${postId}`);
}

/**
 * @param {RequestBody<'createPost'>} body
 * @returns {ResponseBody<'createPost'>}
 */
export function createPost(api, body) {
  return api.post('/posts', body);
}

export function deletePost(api, postId) {
  return api.delete(`/posts/${postId}`);
}

export function setPostLike(api, { postId, isLiked }) {
  const path = `/posts/${postId}/like`;
  return isLiked ? api.put(path, {}) : api.delete(path);
}

export function reportPost(api, { id, reason }) {
  return api.post(`/posts/${id}/reports`, { reason });
}
