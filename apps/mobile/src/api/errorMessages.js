const FALLBACK_MESSAGE = 'Something went wrong on our side. Please try again.';

const COMMON_MESSAGES = {
  NETWORK: 'Can’t reach Daystone. Check your connection and try again.',
  RATE_LIMITED: 'Too many tries just now. Wait a few minutes and try again.',
  SESSION_INVALID: 'You’ve been signed out. Sign in again to carry on.',
  STORAGE_FAILED: 'Couldn’t save on this phone. Free up some space and try again.',
};

/** Returns user-facing text for `error.code`. `messagesByCode` adds the codes of one feature. */
export function getErrorMessage(error, messagesByCode = {}) {
  return messagesByCode[error.code] ?? COMMON_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}
