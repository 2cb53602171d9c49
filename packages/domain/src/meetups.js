export const MEETUP_TEXT_LIMITS = {
  title: { min: 1, max: 80 },
  description: { min: 0, max: 1000 },
  venueName: { min: 1, max: 80 },
  venueAddress: { min: 0, max: 200 },
};

export const MEETUP_CAPACITY_RANGE = { min: 1, max: 1000 };

/** A started meetup stays listed for its attendees this long, so that they can still find it. */
export const MEETUP_GRACE_PERIOD_MS = 3 * 60 * 60 * 1000;

const COORDINATES_PATTERN =
  /^\(?([+-]?\d{1,3}(?:\.\d+)?)°? ?([NS])?[, ]+([+-]?\d{1,3}(?:\.\d+)?)°? ?([EW])?\)?$/;

export function countFreeSeats({ capacity, attendeeCount }) {
  return Math.max(capacity - attendeeCount, 0);
}

export function hasMeetupStarted({ startsAt }, now) {
  return new Date(startsAt) <= new Date(now);
}

/** Returns 'cancelled', 'started', 'full' or 'open'. Only an open meetup admits an attendee. */
export function getMeetupStatus(meetup, now) {
  if (meetup.cancelledAt) return 'cancelled';
  if (hasMeetupStarted(meetup, now)) return 'started';
  return countFreeSeats(meetup) === 0 ? 'full' : 'open';
}

/** Returns whether a meetup with `status` is still due to happen, so it can be edited or cancelled. */
export function isScheduledStatus(status) {
  return status === 'open' || status === 'full';
}

/** A meetup that is still listed for attendees cannot be deleted: they would never learn why. */
export function isMeetupDeletable({ startsAt, attendeeCount }, now) {
  return attendeeCount === 0 || new Date(now) - new Date(startsAt) >= MEETUP_GRACE_PERIOD_MS;
}

/**
 * Parses decimal degrees as maps apps copy them, such as '53.895, -1.694' or '53.895° N, 1.694° W'.
 * Returns `{ lat, lng }`, or null when `text` is malformed or out of range.
 */
export function parseCoordinates(text) {
  const match = text.trim().toUpperCase().replaceAll('−', '-').match(COORDINATES_PATTERN);
  if (!match) return null;

  const [, latDegrees, latHemisphere, lngDegrees, lngHemisphere] = match;
  const lat = latHemisphere === 'S' ? -Math.abs(Number(latDegrees)) : Number(latDegrees);
  const lng = lngHemisphere === 'W' ? -Math.abs(Number(lngDegrees)) : Number(lngDegrees);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
