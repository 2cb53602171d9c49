import { addDays, DAYS_PER_WEEK } from '@daystone/domain/dates';
import { MEETUP_CAPACITY_RANGE, parseCoordinates } from '@daystone/domain/meetups';
import { pick } from 'es-toolkit';
import { formatNumber } from '../../utils/formatNumbers';
import { getTimeZone } from '../../utils/timeZone';

export function buildNewMeetupValues(today) {
  return {
    title: '',
    description: '',
    venueName: '',
    venueAddress: '',
    pocketId: null,
    start: {
      localDate: addDays(today, DAYS_PER_WEEK),
      localTime: '10:00',
      timeZone: getTimeZone(),
    },
    coordinates: '',
    capacity: '12',
  };
}

export function buildMeetupValues(meetup) {
  return {
    ...pick(meetup, ['title', 'description', 'venueName', 'venueAddress', 'pocketId']),
    start: pick(meetup, ['localDate', 'localTime', 'timeZone']),
    coordinates: `${meetup.lat}, ${meetup.lng}`,
    capacity: String(meetup.capacity),
  };
}

export function buildMeetupBody({ start, coordinates, capacity, ...values }) {
  return { ...values, ...start, ...parseCoordinates(coordinates), capacity: Number(capacity) };
}

export function getCoordinatesError(text) {
  return parseCoordinates(text) ? null : 'Enter latitude, then longitude, like 53.8925, -1.6905.';
}

export function getCapacityError(text) {
  const { min, max } = MEETUP_CAPACITY_RANGE;
  const capacity = Number(text);
  const isValid = Number.isInteger(capacity) && capacity >= min && capacity <= max;
  return isValid ? null : `Enter a whole number from ${min} to ${formatNumber(max)}.`;
}
