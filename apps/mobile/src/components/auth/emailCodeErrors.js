import { getErrorMessage } from '../../api/errorMessages';

const MESSAGES_BY_CODE = {
  CODE_ATTEMPT_LIMIT: 'Too many tries with that code. Send a new one.',
  CODE_EXPIRED: 'That code has expired. Send a new one.',
  CODE_INCORRECT: 'That code isn’t right. Check the latest e-mail and try again.',
  CODE_SEND_LIMIT: 'That’s a lot of codes for one address. Try again in an hour.',
  EMAIL_TAKEN: 'That address already has its own Daystone account. Go back and use another.',
  MAIL_UNAVAILABLE: 'We couldn’t send the e-mail. Check the address and try again.',
};

export function getEmailCodeErrorMessage(error) {
  return error && getErrorMessage(error, MESSAGES_BY_CODE);
}

/** A rejection handler for sending a code. One that was sent moments ago is already on its way. */
export function ignoreRecentlySentError(error) {
  if (error.code !== 'CODE_RECENTLY_SENT') throw error;
}
