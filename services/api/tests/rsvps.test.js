import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { countBy } from 'es-toolkit';
import { createMember } from './support/clients.js';
import { listFieldValues } from './support/pagedLists.js';
import { createMeetup, moveStartIntoPast, setRsvp } from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const member = await createMember(app);

async function createAttendee(meetup, overrides) {
  const attendee = await createMember(app, overrides);
  await setRsvp(attendee, meetup);
  return attendee;
}

function listRsvps(meetup) {
  return app.db('rsvps').where({ meetupId: meetup.id });
}

function listAttendeeNames(viewer, meetup) {
  return listFieldValues(viewer, { path: `/meetups/${meetup.id}/attendees`, field: 'displayName' });
}

function insertBlock(blocker, blocked) {
  return app.db('blocks').insert({ blockerId: blocker.user.id, blockedId: blocked.user.id });
}

describe('capacity', () => {
  test('fifty concurrent RSVPs for one seat admit exactly one', async () => {
    const meetup = await createMeetup(staff, { capacity: 1 });
    const members = await Promise.all(Array.from({ length: 50 }, () => createMember(app)));

    const responses = await Promise.all(members.map((client) => setRsvp(client, meetup)));

    assert.deepEqual(
      countBy(responses, ({ body }) => body.code ?? body.rsvpStatus),
      { going: 1, MEETUP_FULL: 49 },
    );
    assert.equal((await listRsvps(meetup)).length, 1);
  });

  test('an attendee can repeat his RSVP on a full meetup', async () => {
    const meetup = await createMeetup(staff, { capacity: 1 });
    await setRsvp(member, meetup);

    const { body } = await setRsvp(member, meetup);

    assert.deepEqual([body.status, body.rsvpStatus, body.attendeeCount], ['full', 'going', 1]);
  });

  test('withdrawing frees the seat', async () => {
    const meetup = await createMeetup(staff, { capacity: 1 });
    await setRsvp(await createAttendee(meetup), meetup, 'not');

    assert.equal((await setRsvp(member, meetup)).body.rsvpStatus, 'going');
  });

  test('deleting the attendee frees the seat', async () => {
    const meetup = await createMeetup(staff, { capacity: 1 });
    const attendee = await createAttendee(meetup);

    await app.db('users').where({ id: attendee.user.id }).delete();

    assert.equal((await setRsvp(member, meetup)).body.rsvpStatus, 'going');
  });

  test('declining takes no seat', async () => {
    const { body } = await setRsvp(member, await createMeetup(staff), 'not');

    assert.deepEqual([body.rsvpStatus, body.attendeeCount], ['not', 0]);
  });
});

describe('rejected RSVPs', () => {
  test('rejects a cancelled meetup', async () => {
    const meetup = await createMeetup(staff);
    await staff.post(`/admin/meetups/${meetup.id}/cancel`);

    assert.equal((await setRsvp(member, meetup)).body.code, 'MEETUP_CANCELLED');
  });

  test('rejects a started meetup', async () => {
    const meetup = await createMeetup(staff);
    await moveStartIntoPast(app, meetup, 1);

    assert.equal((await setRsvp(member, meetup)).body.code, 'MEETUP_STARTED');
  });

  test('rejects an unknown meetup', async () => {
    assert.equal((await setRsvp(member, { id: randomUUID() })).body.code, 'MEETUP_NOT_FOUND');
  });

  test('rejects a suspended user', async () => {
    const suspended = await createMember(app);
    await app.db('users').where({ id: suspended.user.id }).update({ suspendedAt: new Date() });

    assert.equal((await setRsvp(suspended, await createMeetup(staff))).body.code, 'SUSPENDED');
  });
});

describe('attendees', () => {
  test('lists those who are going in the order of their RSVPs', async () => {
    const meetup = await createMeetup(staff);
    await createAttendee(meetup, { displayName: 'Tunde' });
    await createAttendee(meetup, { displayName: 'Arun' });
    await setRsvp(member, meetup, 'not');
    await createAttendee(meetup, { displayName: 'Luis' });

    assert.deepEqual(await listAttendeeNames(member, meetup), ['Tunde', 'Arun', 'Luis']);
  });

  test('a block in either direction hides the attendee', async () => {
    const meetup = await createMeetup(staff);
    await insertBlock(member, await createAttendee(meetup));
    await insertBlock(await createAttendee(meetup), member);
    await createAttendee(meetup, { displayName: 'Luis' });

    assert.deepEqual(await listAttendeeNames(member, meetup), ['Luis']);
  });

  test('staff see an attendee who has blocked them', async () => {
    const meetup = await createMeetup(staff);
    await insertBlock(await createAttendee(meetup, { displayName: 'Luis' }), staff);

    assert.deepEqual(await listAttendeeNames(staff, meetup), ['Luis']);
  });

  test("no response exposes another member's e-mail address or coordinates", async () => {
    const privateFields = { email: 'private@example.com', homeLat: 53.77, homeLng: -1.47 };
    const organizer = await createMember(app, { role: 'staff', ...privateFields });
    const meetup = await createMeetup(organizer);
    await organizer.put(`/pockets/${meetup.pocketId}/membership`);
    await setRsvp(organizer, meetup);

    const responses = [
      await staff.put(`/pockets/${meetup.pocketId}/membership`),
      await setRsvp(staff, meetup),
      await staff.get('/pockets?lat=53.8&lng=-1.55&limit=50'),
      await staff.get(`/pockets/${meetup.pocketId}`),
      await staff.get(`/meetups?pocketId=${meetup.pocketId}`),
      await staff.get('/meetups/next'),
      await staff.get(`/meetups/${meetup.id}`),
      await staff.get(`/meetups/${meetup.id}/attendees`),
      await staff.get('/admin/pockets?limit=50'),
      await staff.get('/admin/meetups?limit=50'),
    ];

    assert.deepEqual(
      countBy(responses, ({ status }) => status),
      { 200: 10 },
    );
    assert.doesNotMatch(JSON.stringify(responses), /@example\.com|53\.77|-1\.47/);
  });
});
