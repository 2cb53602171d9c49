import { RATE_LIMIT_WINDOW_MINUTES, RATE_LIMITS } from '@daystone/domain/community';
import { incrementActionCount } from '../db/rateLimitWindows.js';
import { TooManyRequestsError } from '../errors.js';

const WINDOW_MS = RATE_LIMIT_WINDOW_MINUTES * 60_000;

/** Counts one `action`, a key of RATE_LIMITS, and throws when it exceeds the user's limit. */
export async function enforceRateLimit(db, { userId, action }) {
  const now = new Date();
  const newWindowEndsAt = new Date(now.getTime() + WINDOW_MS);
  const limit = RATE_LIMITS[action];
  if ((await incrementActionCount(db, { userId, action, now, newWindowEndsAt })) > limit) {
    const message = `action ${action} is limited to ${limit} in ${RATE_LIMIT_WINDOW_MINUTES} minutes`;
    throw new TooManyRequestsError('RATE_LIMITED', message);
  }
}
