export const REPORTS_TO_HIDE = 3;
export const REPORT_REASON_LIMIT = { min: 1, max: 200 };

export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 60_000_000;

/** The longer side of a stored image. The app reduces a photo to this before uploading it. */
export const MAX_IMAGE_SIDE_PIXELS = 1600;

export const RATE_LIMIT_WINDOW_MINUTES = 10;

/** How often one user may perform each action within a window. */
export const RATE_LIMITS = { post: 10, comment: 30, upload: 20, report: 20 };

/** Returns the size that fits MAX_IMAGE_SIDE_PIXELS with the same aspect ratio, never enlarged. */
export function fitImageSize({ width, height }) {
  const scale = Math.min(MAX_IMAGE_SIDE_PIXELS / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Trims a post or comment and keeps at most one blank line between its paragraphs. */
export function normalizeParagraphs(text) {
  return text
    .trim()
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
