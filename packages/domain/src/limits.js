/** Lengths in Unicode code points. Forms and route schemas both read these. */
export const TEXT_LIMITS = {
  email: { min: 1, max: 254 },
  displayName: { min: 1, max: 40 },
  city: { min: 1, max: 120 },
  intention: { min: 1, max: 200 },
  reflection: { min: 0, max: 5000 },
  habitName: { min: 1, max: 40 },
  focusAreaName: { min: 1, max: 40 },
  roleName: { min: 1, max: 40 },
  pattern: { min: 1, max: 120 },
  why: { min: 0, max: 2000 },
  ikigaiField: { min: 0, max: 1000 },
  journalBody: { min: 0, max: 20_000 },
  mapItemName: { min: 1, max: 30 },
  postBody: { min: 1, max: 2000 },
  commentBody: { min: 1, max: 1000 },
  futureSelfMessage: { min: 1, max: 2000 },
};

export const MAX_ACTIVE_HABITS = 20;
export const MAX_CHECKS_PER_DATE = 20;
export const MAX_FOCUS_AREAS = 20;
export const MAX_ROLES = 20;
export const MAX_PATTERNS_PER_LIST = 20;
export const MAX_MAP_ITEMS = 500;

export const MAX_SYNC_MUTATIONS = 200;
export const MAX_SYNC_BYTES = 2 * 1024 * 1024;
export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

/** Pending local notifications per group. iOS keeps only 64 in total. */
export const NOTIFICATION_LIMITS = { habits: 50, journal: 12, deepWork: 2 };
