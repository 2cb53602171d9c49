import { countDaysBetween, getLocalDate } from '@daystone/domain/dates';
import { calculateDistanceKm } from '@daystone/domain/geo';
import { countFreeSeats, isScheduledStatus } from '@daystone/domain/meetups';
import { formatDate, formatTimeOfDay } from '../../utils/formatDates';
import { formatCount, formatNumber } from '../../utils/formatNumbers';

const STATUS_LABELS = { cancelled: 'Cancelled', started: 'Closed', full: 'Full' };

/** Joins the parts that are not empty. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatDistance(distanceKm) {
  return distanceKm < 1 ? 'Under 1 km away' : `${formatNumber(Math.round(distanceKm))} km away`;
}

/** Returns null without an `origin`. */
export function formatVenueDistance(meetup, origin) {
  return origin && formatDistance(calculateDistanceKm(origin, meetup));
}

/** Returns 'New York time' for 'America/New_York'. */
export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').pop().replaceAll('_', ' ')} time`;
}

/** Formats the time at the venue, and names its zone when the phone's clock differs. */
export function formatStartTime({ startsAt, localTime, timeZone, utcOffsetMinutes }) {
  const timeText = formatTimeOfDay(localTime);
  const isPhoneOffset = utcOffsetMinutes === -new Date(startsAt).getTimezoneOffset();
  return isPhoneOffset ? timeText : `${timeText} ${formatTimeZone(timeZone)}`;
}

export function formatStart(meetup) {
  return `${formatDate(meetup.localDate, 'medium')}, ${formatStartTime(meetup)}`;
}

export function formatDaysUntilStart({ startsAt }, today) {
  const dayCount = countDaysBetween(today, getLocalDate(startsAt));
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

export function formatAvailability(meetup) {
  return STATUS_LABELS[meetup.status] ?? `${formatCount(countFreeSeats(meetup), 'place')} left`;
}

export function isAttending({ rsvpStatus, status }) {
  return rsvpStatus === 'going' && status !== 'cancelled';
}

export function getPocketLabel({ pocketName }) {
  return pocketName ?? 'Former Pocket';
}

export function formatAttendance({ attendeeCount, capacity, status }) {
  const verb = isScheduledStatus(status) ? 'going' : 'signed up';
  return `${formatNumber(attendeeCount)} of ${formatNumber(capacity)} ${verb}`;
}
