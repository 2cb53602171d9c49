import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { pick } from 'es-toolkit';
import { createMember } from './support/clients.js';
import { listFieldValues } from './support/pagedLists.js';
import {
  buildMeetupInput,
  createMeetup,
  deletePocketsAndMeetups,
  moveStartIntoPast,
  setRsvp,
} from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const member = await createMember(app);

beforeEach(() => deletePocketsAndMeetups(app));

function updateMeetup({ id, pocketId }, overrides) {
  return staff.put(`/admin/meetups/${id}`, buildMeetupInput({ pocketId, ...overrides }));
}

function cancelMeetup(meetup) {
  return staff.post(`/admin/meetups/${meetup.id}/cancel`);
}

describe('the start time', () => {
  const CONVERSIONS = [
    ['Europe/London', '2099-01-16', '07:30', '2099-01-16T07:30:00.000Z', 0],
    ['Europe/London', '2099-07-16', '07:30', '2099-07-16T06:30:00.000Z', 60],
    ['Asia/Kolkata', '2099-01-16', '00:15', '2099-01-15T18:45:00.000Z', 330],
    ['Pacific/Kiritimati', '2099-01-16', '07:30', '2099-01-15T17:30:00.000Z', 840],
    ['America/St_Johns', '2099-01-16', '23:00', '2099-01-17T02:30:00.000Z', -210],
  ];

  for (const [timeZone, localDate, localTime, startsAt, utcOffsetMinutes] of CONVERSIONS) {
    test(`converts ${localTime} on ${localDate} in ${timeZone} both ways`, async () => {
      const expected = { localDate, localTime, startsAt, utcOffsetMinutes };

      const meetup = await createMeetup(staff, { timeZone, localDate, localTime });

      assert.deepEqual(pick(meetup, Object.keys(expected)), expected);
    });
  }
});

describe('creating a meetup', () => {
  const INVALID_INPUTS = [
    [
      'a time that the clock change skips',
      { localDate: '2099-03-29', localTime: '01:30' },
      'LOCAL_TIME_SKIPPED',
    ],
    ['a start in the past', { localDate: '2020-01-01' }, 'START_IN_PAST'],
    ['an unknown Pocket', { pocketId: randomUUID() }, 'POCKET_NOT_FOUND'],
    ['an unknown time zone', { timeZone: 'Europe/Leeds' }, 'INVALID_REQUEST'],
    ['a time of 24:00', { localTime: '24:00' }, 'INVALID_REQUEST'],
    ['a blank title', { title: '  ' }, 'INVALID_REQUEST'],
    ['a capacity of 0', { capacity: 0 }, 'INVALID_REQUEST'],
    ['a longitude of 181', { lng: 181 }, 'INVALID_REQUEST'],
  ];

  for (const [description, overrides, expectedCode] of INVALID_INPUTS) {
    test(`rejects ${description}`, async () => {
      assert.equal((await createMeetup(staff, overrides)).code, expectedCode);
    });
  }

  test('the meetup outlives the account of its creator', async () => {
    const creator = await createMember(app, { role: 'staff' });
    const meetup = await createMeetup(creator);

    await app.db('users').where({ id: creator.user.id }).delete();

    assert.equal((await member.get(`/meetups/${meetup.id}`)).status, 200);
  });
});

describe('editing a meetup', () => {
  test('keeps its attendees', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);

    const { body } = await updateMeetup(meetup, { title: ' Sunset  hike ' });

    assert.deepEqual([body.title, body.attendeeCount], ['Sunset hike', 1]);
  });

  test('rejects a capacity below the attendee count', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);
    await setRsvp(staff, meetup);

    const { body } = await updateMeetup(meetup, { capacity: 1 });

    assert.equal(body.code, 'CAPACITY_BELOW_ATTENDEE_COUNT');
  });

  test('rejects a cancelled meetup', async () => {
    const meetup = await createMeetup(staff);
    await cancelMeetup(meetup);

    assert.equal((await updateMeetup(meetup)).body.code, 'MEETUP_CANCELLED');
  });
});

describe('cancelling a meetup', () => {
  test('a repeated cancellation succeeds', async () => {
    const meetup = await createMeetup(staff);
    await cancelMeetup(meetup);

    assert.equal((await cancelMeetup(meetup)).body.status, 'cancelled');
  });

  test('rejects a started meetup', async () => {
    const meetup = await createMeetup(staff);
    await moveStartIntoPast(app, meetup, 1);

    assert.equal((await cancelMeetup(meetup)).body.code, 'MEETUP_STARTED');
  });
});

describe('deleting a meetup', () => {
  test('deletes one without attendees', async () => {
    const meetup = await createMeetup(staff);

    await staff.delete(`/admin/meetups/${meetup.id}`);

    assert.equal((await member.get(`/meetups/${meetup.id}`)).status, 404);
  });

  test('rejects a cancelled one that is still listed for an attendee', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);
    await cancelMeetup(meetup);

    const { body } = await staff.delete(`/admin/meetups/${meetup.id}`);

    assert.equal(body.code, 'MEETUP_HAS_ATTENDEES');
  });

  test('deletes a finished one that had attendees', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);
    await moveStartIntoPast(app, meetup, 4);

    assert.equal((await staff.delete(`/admin/meetups/${meetup.id}`)).status, 204);
  });
});

describe('the staff list', () => {
  test('includes cancelled meetups', async () => {
    await cancelMeetup(await createMeetup(staff));

    const statuses = await listFieldValues(staff, { path: '/admin/meetups', field: 'status' });

    assert.deepEqual(statuses, ['cancelled']);
  });

  test('sorts past meetups from the most recent', async () => {
    await createMeetup(staff, { title: 'Upcoming' });
    await moveStartIntoPast(app, await createMeetup(staff, { title: 'Second' }), 20);
    await moveStartIntoPast(app, await createMeetup(staff, { title: 'Third' }), 30);
    await moveStartIntoPast(app, await createMeetup(staff, { title: 'First' }), 10);

    const titles = await listFieldValues(staff, {
      path: '/admin/meetups',
      query: { period: 'past' },
      field: 'title',
    });

    assert.deepEqual(titles, ['First', 'Second', 'Third']);
  });
});

test('the overview counts published content without cancelled meetups', async () => {
  await createMeetup(staff);
  await cancelMeetup(await createMeetup(staff));

  const { body } = await staff.get('/admin/overview');

  assert.deepEqual(body, {
    reviewCaseCount: 0,
    replyReportCount: 0,
    libraryItemCount: 24,
    pocketCount: 2,
    upcomingMeetupCount: 1,
  });
});
