import { getErrorMessage } from './errorMessages';

export const COMMUNITY_MESSAGES = {
  COMMENT_NOT_FOUND: 'That comment is no longer available.',
  ID_IN_USE: 'Your earlier version did get posted. Retry to post this one as well.',
  IMAGE_INVALID: 'That photo couldn’t be read. Choose another one.',
  IMAGE_TOO_LARGE: 'That photo is too large. Choose a smaller one.',
  INTERRUPTED: 'The app closed while this was being sent.',
  MEMBER_NOT_FOUND: 'This member has left Daystone.',
  NOT_POCKET_MEMBER: 'Join this Pocket to read and post in it.',
  POST_NOT_FOUND: 'That post is no longer available.',
  RATE_LIMITED: 'That’s a lot in a short time. Wait a few minutes and try again.',
  REVIEW_CASE_NOT_FOUND: 'That one has already been dealt with.',
  SLUR_DETECTED: 'This includes a word that isn’t allowed here. Reword it and try again.',
  STAFF_NOT_SUSPENDABLE: 'Staff can’t be suspended.',
  SUSPENDED:
    'You’re suspended from the community. You can still read, and use the rest of Daystone.',
};

/** Returns null without an `error`. */
export function getCommunityErrorMessage(error) {
  return error ? getErrorMessage(error, COMMUNITY_MESSAGES) : null;
}
