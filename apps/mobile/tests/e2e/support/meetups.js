import { randomUUID } from 'node:crypto';
import { createEmptyMember } from './fixtures';

const ONE_WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function getNextWeekDate() {
  return new Date(Date.now() + ONE_WEEK_MS).toISOString().slice(0, 10);
}

export function createStaffMember() {
  return createEmptyMember({ profile: 'staff' });
}

/** Tests share one database, so each passes its own `area`: `{ city, lat, lng }`. */
export function createResident({ city, lat, lng }) {
  return createEmptyMember({ city, homeLat: lat, homeLng: lng });
}

export function createPocket(staff, area) {
  return staff.request('PUT', `/admin/pockets/${randomUUID()}`, {
    ...area,
    name: `${area.city} Pocket`,
    radiusKm: 25,
  });
}

export function createMeetup(staff, pocket, overrides) {
  return staff.request('PUT', `/admin/meetups/${randomUUID()}`, {
    pocketId: pocket.id,
    lat: pocket.lat,
    lng: pocket.lng,
    title: 'Harbour walk',
    description: '',
    venueName: 'The harbour steps',
    venueAddress: pocket.city,
    localDate: getNextWeekDate(),
    localTime: '09:00',
    timeZone: 'UTC',
    capacity: 12,
    ...overrides,
  });
}

export async function launchPockets(phone, member) {
  await phone.launch(member);
  await phone.openTab('Community');
  await phone.openTab('Pockets');
}
