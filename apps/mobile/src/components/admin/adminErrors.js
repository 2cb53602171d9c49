import { getErrorMessage } from '../../api/errorMessages';

const MESSAGES_BY_CODE = {
  STAFF_ONLY: 'Only staff can do this.',
  INVALID_URL: 'One of the links isn’t a working https address.',
  POCKET_NOT_FOUND: 'That Pocket has been removed. Choose another.',
  START_IN_PAST: 'That time has already passed at the venue.',
  LOCAL_TIME_SKIPPED: 'The clocks skip that time on that date. Choose another.',
  CAPACITY_BELOW_ATTENDEE_COUNT: 'More members than that are already going.',
  MEETUP_CANCELLED: 'This meet-up is cancelled, so it can’t be changed.',
  MEETUP_STARTED: 'This meet-up has started, so it can’t be changed.',
  MEETUP_NOT_FOUND: 'This meet-up has been removed.',
  MEETUP_HAS_ATTENDEES: 'Someone is going now. Cancel it instead, so that they find out.',
};

export function getAdminErrorMessage(error) {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}
