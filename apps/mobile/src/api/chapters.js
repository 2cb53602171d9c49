/** @import { RequestBody, ResponseBody } from './client' */

/**
 * @param {RequestBody<'updateChapterIntention'>} body
 * @returns {ResponseBody<'updateChapterIntention'>}
 */
export function updateChapterIntention(api, chapterId, body) {
  return api.patch(`/chapters/${chapterId}`, body);
}

/**
 * @param {RequestBody<'closeChapter'>} body
 * @returns {ResponseBody<'closeChapter'>}
 */
export function closeChapter(api, chapterId, body) {
  return api.post(`/chapters/${chapterId}/close`, body);
}
