import { randomUUID } from 'node:crypto';
import { addDays } from '@daystone/domain/dates';
import { getUtcToday } from './mutations.js';

export function buildPocketInput(overrides) {
  return { name: 'Leeds Pocket', city: 'Leeds', lat: 53.8, lng: -1.55, radiusKm: 25, ...overrides };
}

export function buildMeetupInput(overrides) {
  return {
    title: 'Sunrise hike',
    description: '',
    localDate: addDays(getUtcToday(), 7),
    localTime: '07:30',
    timeZone: 'Europe/London',
    venueName: 'Otley Chevin car park',
    venueAddress: 'York Gate, Otley',
    lat: 53.8925,
    lng: -1.6905,
    capacity: 12,
    ...overrides,
  };
}

export async function createPocket(staff, overrides) {
  return (await staff.put(`/admin/pockets/${randomUUID()}`, buildPocketInput(overrides))).body;
}

/** Creates a meetup, in a new Pocket unless `overrides` has a `pocketId`. */
export async function createMeetup(staff, overrides = {}) {
  const pocketId = overrides.pocketId ?? (await createPocket(staff)).id;
  const input = buildMeetupInput({ ...overrides, pocketId });
  return (await staff.put(`/admin/meetups/${randomUUID()}`, input)).body;
}

export function setRsvp(member, meetup, status = 'going') {
  return member.put(`/meetups/${meetup.id}/rsvp`, { status });
}

export async function moveStartIntoPast(app, meetup, hourCount) {
  const startsAt = new Date(Date.now() - hourCount * 60 * 60 * 1000);
  await app.db('meetups').where({ id: meetup.id }).update({ startsAt });
}

export async function deletePocketsAndMeetups(app) {
  await app.db('meetups').delete();
  await app.db('pockets').delete();
}
