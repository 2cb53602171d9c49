import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, test } from 'node:test';
import { calculateDistanceKm } from '@daystone/domain/geo';
import sharp from 'sharp';
import { storeImage } from '../src/services/media.js';
import { createMember } from './support/clients.js';
import { listFieldValues } from './support/pagedLists.js';
import {
  buildPocketInput,
  createMeetup,
  createPocket,
  deletePocketsAndMeetups,
  setRsvp,
} from './support/pockets.js';
import { createTestApp } from './support/testApp.js';

const LEEDS = { lat: 53.8, lng: -1.55 };
const SYDNEY = { lat: -33.87, lng: 151.21 };

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const member = await createMember(app);

beforeEach(() => deletePocketsAndMeetups(app));

function listPocketNames(query) {
  return listFieldValues(member, { path: '/pockets', query, field: 'name' });
}

function joinPocket(client, pocket) {
  return client.put(`/pockets/${pocket.id}/membership`);
}

async function createPhotoPost(pocket) {
  const create = { width: 8, height: 8, channels: 3, background: 'orange' };
  const imageKey = await storeImage(app.db, {
    user: member.user,
    content: await sharp({ create }).png().toBuffer(),
    mediaDirectory: app.config.MEDIA_DIRECTORY,
  });
  await app.db('posts').insert({ id: randomUUID(), body: 'Summit', pocketId: pocket.id, imageKey });
  return imageKey;
}

describe('listing Pockets', () => {
  test('sorts by distance across pages', async () => {
    await createPocket(staff, { name: 'York', lat: 53.96, lng: -1.08 });
    await createPocket(staff, { name: 'Leeds' });
    await createPocket(staff, { name: 'Bradford', lat: 53.79, lng: -1.75 });

    assert.deepEqual(await listPocketNames(LEEDS), ['Leeds', 'Bradford', 'York']);
  });

  test('skips none of the Pockets that share a centre at a page boundary', async () => {
    await Promise.all(['A', 'B', 'C'].map((name) => createPocket(staff, { name })));

    assert.deepEqual((await listPocketNames(LEEDS)).sort(), ['A', 'B', 'C']);
  });

  test('measures the 50 km to the centre, whatever the radius', async () => {
    await createPocket(staff, { name: '49.9 km', lat: 54.2488, radiusKm: 1 });
    await createPocket(staff, { name: '50.1 km', lat: 54.2506, radiusKm: 50 });

    assert.deepEqual(await listPocketNames(LEEDS), ['49.9 km']);
  });

  test('measures across the date line', async () => {
    await createPocket(staff, { lat: -16.8, lng: -179.9 });

    const { body } = await member.get('/pockets?lat=-16.8&lng=179.9');

    assert.equal(body.items[0].distanceKm, 21.29);
  });

  test('measures across a pole', async () => {
    await createPocket(staff, { lat: 89.9, lng: 180 });

    const { body } = await member.get('/pockets?lat=89.9&lng=0');

    assert.equal(body.items[0].distanceKm, 22.239);
  });

  test('keeps a joined Pocket listed from far away, at the distance the app calculates', async () => {
    await joinPocket(member, await createPocket(staff));

    const distances = await listFieldValues(member, {
      path: '/pockets',
      query: SYDNEY,
      field: 'distanceKm',
    });

    assert.deepEqual(distances, [Number(calculateDistanceKm(SYDNEY, LEEDS).toFixed(3))]);
  });

  test('lists only joined Pockets, by name, without coordinates', async () => {
    await createPocket(staff, { name: 'Not joined' });
    await joinPocket(member, await createPocket(staff, { name: 'York' }));
    await joinPocket(member, await createPocket(staff, { name: 'Bradford' }));
    await joinPocket(member, await createPocket(staff, { name: 'leeds 100% 💪' }));

    assert.deepEqual(await listPocketNames(), ['Bradford', 'leeds 100% 💪', 'York']);
  });

  test('accepts the smallest positive coordinates', async () => {
    await createPocket(staff, { name: 'Null Island', lat: 5e-324, lng: 5e-324 });

    assert.deepEqual(await listPocketNames({ lat: 1e-200, lng: 1e-200 }), ['Null Island']);
  });

  const INVALID_QUERIES = [
    ['lat without lng', 'lat=53.8'],
    ['lng without lat', 'lng=-1.55'],
    ['a latitude of 91', 'lat=91&lng=0'],
    ['a name cursor with coordinates', `lat=0&lng=0&cursor=${randomUUID()}leeds`],
  ];

  for (const [description, query] of INVALID_QUERIES) {
    test(`rejects ${description}`, async () => {
      assert.equal((await member.get(`/pockets?${query}`)).status, 400);
    });
  }
});

describe('membership', () => {
  test('joining twice counts the user once', async () => {
    const pocket = await createPocket(staff);
    await joinPocket(member, pocket);

    const { body } = await joinPocket(member, pocket);

    assert.deepEqual([body.isMember, body.memberCount], [true, 1]);
  });

  test("leaving keeps other users' memberships", async () => {
    const pocket = await createPocket(staff);
    await joinPocket(staff, pocket);
    await joinPocket(member, pocket);

    const { body } = await member.delete(`/pockets/${pocket.id}/membership`);

    assert.deepEqual([body.isMember, body.memberCount], [false, 1]);
  });

  test('rejects joining an unknown Pocket', async () => {
    const { body } = await joinPocket(member, { id: randomUUID() });

    assert.equal(body.code, 'POCKET_NOT_FOUND');
  });

  test('rejects a suspended user', async () => {
    const suspended = await createMember(app);
    await app.db('users').where({ id: suspended.user.id }).update({ suspendedAt: new Date() });

    const { body } = await joinPocket(suspended, await createPocket(staff));

    assert.equal(body.code, 'SUSPENDED');
  });
});

describe('managing Pockets', () => {
  test('an edit keeps the members', async () => {
    const pocket = await createPocket(staff);
    await joinPocket(member, pocket);

    const { body } = await staff.put(
      `/admin/pockets/${pocket.id}`,
      buildPocketInput({ name: ' North  Leeds ' }),
    );

    assert.deepEqual([body.name, body.memberCount], ['North Leeds', 1]);
  });

  test('lists Pockets at any distance for staff', async () => {
    await createPocket(staff, { name: 'Sydney', ...SYDNEY });
    await createPocket(staff, { name: 'Leeds' });

    const names = await listFieldValues(staff, { path: '/admin/pockets', field: 'name' });

    assert.deepEqual(names, ['Leeds', 'Sydney']);
  });

  test('counts only scheduled meetups as upcoming', async () => {
    const { id, pocketId } = await createMeetup(staff);
    await createMeetup(staff, { pocketId });
    await staff.post(`/admin/meetups/${id}/cancel`);

    assert.equal((await member.get(`/pockets/${pocketId}`)).body.upcomingMeetupCount, 1);
  });

  test('deletion leaves its meetups listed as cancelled for their attendees', async () => {
    const meetup = await createMeetup(staff);
    await setRsvp(member, meetup);

    await staff.delete(`/admin/pockets/${meetup.pocketId}`);

    assert.deepEqual(await listFieldValues(member, { path: '/meetups', field: 'status' }), [
      'cancelled',
    ]);
  });

  test('deletion removes the image files of its posts and no others', async () => {
    const pocket = await createPocket(staff);
    await createPhotoPost(pocket);
    const otherKey = await createPhotoPost(await createPocket(staff));

    await staff.delete(`/admin/pockets/${pocket.id}`);

    assert.deepEqual(await readdir(app.config.MEDIA_DIRECTORY), [`${otherKey}.jpg`]);
  });

  test('a repeated deletion succeeds', async () => {
    const pocket = await createPocket(staff);
    await staff.delete(`/admin/pockets/${pocket.id}`);

    assert.equal((await staff.delete(`/admin/pockets/${pocket.id}`)).status, 204);
  });
});
