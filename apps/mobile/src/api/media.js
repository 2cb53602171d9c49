/** @import { ResponseBody } from './client' */

const UPLOAD_TIMEOUT_MS = 90_000;

/** @returns {ResponseBody<'uploadImage'>} */
export function uploadImage(api, formPart) {
  const form = new FormData();
  form.append('file', formPart);
  return api.post('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
}

/** Returns the expo-image source of a post's image. */
export function buildImageSource({ apiUrl, token, key }) {
  return { uri: `${apiUrl}/media/${key}`, headers: { Authorization: `Bearer ${token}` } };
}
