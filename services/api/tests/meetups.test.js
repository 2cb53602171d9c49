import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createMember } from './support/clients.js';
import { listFieldValues } from './support/pagedLists.js';
import {
  createMeetup,
  deletePocketsAndMeetups,
  moveStartIntoPast,
  setRsvp,
} from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const LONDON = { lat: 51.51, lng: -0.13 };

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const member = await createMember(app);

beforeEach(() => deletePocketsAndMeetups(app));

function listTitles(query) {
  return listFieldValues(member, { path: '/meetups', query, field: 'title' });
}

async function getNextMeetup(client = member) {
  return (await client.get('/meetups/next')).body.meetup;
}

describe('listing meetups', () => {
  test('sorts by start across pages and time zones', async () => {
    await createMeetup(staff, { title: 'Third', timeZone: 'America/New_York' });
    await createMeetup(staff, { title: 'First', timeZone: 'Asia/Tokyo' });
    await createMeetup(staff, { title: 'Second' });

    assert.deepEqual(await listTitles(), ['First', 'Second', 'Third']);
  });

  test('filters by Pocket', async () => {
    const { pocketId } = await createMeetup(staff, { title: 'Ours' });
    await createMeetup(staff, { title: 'Theirs' });

    assert.deepEqual(await listTitles({ pocketId }), ['Ours']);
  });

  test('filters by the distance to the venue', async () => {
    await createMeetup(staff, { title: 'Otley' });
    await createMeetup(staff, { title: 'London', ...LONDON });

    assert.deepEqual(await listTitles({ lat: 53.8, lng: -1.55, radiusKm: 25 }), ['Otley']);
  });

  test('finds a venue on the other side of the date line', async () => {
    await createMeetup(staff, { title: 'Taveuni', lat: -16.8, lng: 179.9 });

    assert.deepEqual(await listTitles({ lat: -16.8, lng: -179.9, radiusKm: 25 }), ['Taveuni']);
  });

  test('filters by attendance', async () => {
    await setRsvp(member, await createMeetup(staff, { title: 'Going' }));
    await setRsvp(member, await createMeetup(staff, { title: 'Declined' }), 'not');
    await setRsvp(staff, await createMeetup(staff, { title: 'Unanswered' }));

    assert.deepEqual(await listTitles({ isGoing: true }), ['Going']);
  });

  test('omits a cancelled meetup for a user who was not going', async () => {
    const meetup = await createMeetup(staff);
    await staff.post(`/admin/meetups/${meetup.id}/cancel`);

    assert.deepEqual(await listTitles(), []);
  });

  test('omits a started meetup for a user who is not going', async () => {
    await moveStartIntoPast(app, await createMeetup(staff), 1);

    assert.deepEqual(await listTitles(), []);
  });

  test('lists a started meetup for its attendee for three hours', async () => {
    const recent = await createMeetup(staff, { title: 'Recent' });
    const finished = await createMeetup(staff, { title: 'Finished' });
    await setRsvp(member, recent);
    await setRsvp(member, finished);
    await moveStartIntoPast(app, recent, 2.9);
    await moveStartIntoPast(app, finished, 3.1);

    assert.deepEqual(await listTitles(), ['Recent']);
  });

  test('rejects radiusKm without coordinates', async () => {
    assert.equal((await member.get('/meetups?radiusKm=50')).status, 400);
  });
});

describe('the next meetup', () => {
  test('prefers one that the user attends to an earlier one', async () => {
    await createMeetup(staff, { title: 'Earlier', localTime: '06:00' });
    await setRsvp(member, await createMeetup(staff, { title: 'Going', ...LONDON }));

    assert.equal((await getNextMeetup()).title, 'Going');
  });

  test('reports a cancellation to the attendee', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);

    await staff.post(`/admin/meetups/${meetup.id}/cancel`);

    assert.equal((await getNextMeetup()).status, 'cancelled');
  });

  test('suggests one near the home area', async () => {
    await createMeetup(staff, { title: 'London', localTime: '06:00', ...LONDON });
    await createMeetup(staff, { title: 'Otley' });

    assert.equal((await getNextMeetup()).title, 'Otley');
  });

  test('suggests one of a joined Pocket to a user without a home area', async () => {
    const traveller = await createMember(app, { city: null, homeLat: null, homeLng: null });
    const { pocketId } = await createMeetup(staff, { title: 'Joined' });
    await traveller.put(`/pockets/${pocketId}/membership`);

    assert.equal((await getNextMeetup(traveller)).title, 'Joined');
  });

  test('does not suggest a full one', async () => {
    await setRsvp(staff, await createMeetup(staff, { capacity: 1 }));

    assert.equal(await getNextMeetup(), null);
  });

  test('does not suggest a declined one', async () => {
    await setRsvp(member, await createMeetup(staff), 'not');

    assert.equal(await getNextMeetup(), null);
  });
});
