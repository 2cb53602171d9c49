import { getMeetupStatus, isMeetupDeletable } from '@daystone/domain/meetups';
import {
  fetchUpcomingMeetupPage,
  findMeetup,
  findNextAttendedMeetup,
  findNextSuggestedMeetup,
  lockMeetup,
} from '../db/meetups.js';
import { fetchAttendeePage, upsertRsvp } from '../db/rsvps.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { buildOrigin } from './coordinates.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';
import { convertToVenueTime } from './venueTime.js';

const ATTENDEE_PREVIEW_COUNT = 4;

const ERROR_CODES_BY_STATUS = {
  cancelled: 'MEETUP_CANCELLED',
  started: 'MEETUP_STARTED',
  full: 'MEETUP_FULL',
};

function assertMeetupExists(meetup, meetupId) {
  if (!meetup) throw new NotFoundError('MEETUP_NOT_FOUND', `Meetup ${meetupId} does not exist`);
}

/** Builds the error for an operation that the meetup's `status` does not allow. */
export function buildStatusError(meetupId, status) {
  return new ConflictError(
    ERROR_CODES_BY_STATUS[status],
    `Meetup ${meetupId} has status ${status}`,
  );
}

function serializeMeetup(meetup, now) {
  return {
    ...meetup,
    ...convertToVenueTime(meetup.startsAt, meetup.timeZone),
    status: getMeetupStatus(meetup, now),
  };
}

export function serializeMeetupPage(page, now) {
  return { ...page, items: page.items.map((meetup) => serializeMeetup(meetup, now)) };
}

export async function listMeetups(db, { userId, now, lat, lng, cursor, limit, ...criteria }) {
  const filter = { ...criteria, origin: buildOrigin({ lat, lng }) };
  const page = await fetchUpcomingMeetupPage(db, { userId, now, filter, cursor, limit });
  return serializeMeetupPage(page, now);
}

/** Returns the next meetup that `user` attends, else a suggestion, else null. */
export async function getNextMeetup(db, { user, now }) {
  const origin = buildOrigin({ lat: user.homeLat, lng: user.homeLng });
  const meetup =
    (await findNextAttendedMeetup(db, { userId: user.id, now })) ??
    (await findNextSuggestedMeetup(db, { userId: user.id, now, origin }));
  return meetup ? serializeMeetup(meetup, now) : null;
}

export function listAttendees(db, { meetupId, user, cursor, limit }) {
  return fetchAttendeePage(db, { meetupId, viewer: user, cursor, limit });
}

export async function getMeetup(db, { meetupId, user, now }) {
  const meetup = await findMeetup(db, { meetupId, userId: user.id });
  assertMeetupExists(meetup, meetupId);
  const { items } = await listAttendees(db, { meetupId, user, limit: ATTENDEE_PREVIEW_COUNT });
  return {
    ...serializeMeetup(meetup, now),
    attendeePreview: items,
    isDeletable: isMeetupDeletable(meetup, now),
  };
}

function assertCanAttend(user, meetup, now) {
  assertNotSuspended(user);
  const status = getMeetupStatus(meetup, now);
  if (status !== 'open') throw buildStatusError(meetup.id, status);
}

/** Sets the RSVP of `user` to `status`. Repeating the current status changes nothing. */
export function setRsvp(db, { meetupId, user, status, now }) {
  return runUserTransaction(db, user.id, async (trx) => {
    // The row lock serializes requests, so attendeeCount cannot exceed capacity.
    const meetup = await lockMeetup(trx, { meetupId, userId: user.id });
    assertMeetupExists(meetup, meetupId);

    if (status !== meetup.rsvpStatus) {
      if (status === 'going') assertCanAttend(user, meetup, now);
      await upsertRsvp(trx, { meetupId, userId: user.id, status, respondedAt: now });
    }
    return getMeetup(trx, { meetupId, user, now });
  });
}
