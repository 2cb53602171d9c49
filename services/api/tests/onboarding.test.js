import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { createHabit, listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const PROFILE = { displayName: 'Marcus', intention: 'Get fit', timeZone: 'UTC' };

const app = await createTestApp();

function createNewUser() {
  return createMember(app, { displayName: null });
}

test('Chapter 1 starts on the local date of the given time zone', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2027-03-10T02:00:00Z') });
  const member = await createNewUser();

  const { body } = await member.post('/onboarding', {
    ...PROFILE,
    timeZone: 'America/Los_Angeles',
  });

  assert.equal(body.chapter.startDate, '2027-03-09');
});

test('a check without timeZone uses the time zone given at onboarding', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2027-03-10T20:00:00Z') });
  const member = await createNewUser();
  await member.post('/onboarding', { ...PROFILE, timeZone: 'Pacific/Auckland' });

  const { body } = await member.put(`/habits/${await createHabit(member)}/checks/2027-03-11`);

  assert.deepEqual(body, { status: 'applied', xpTotal: 10 });
});

test('concurrent requests create one chapter', async () => {
  const member = await createNewUser();

  await Promise.all([member.post('/onboarding', PROFILE), member.post('/onboarding', PROFILE)]);

  assert.equal(listRecordData(await member.sync(), 'chapter').length, 1);
});

test('home coordinates are rounded to two decimals', async () => {
  const member = await createNewUser();

  const { body } = await member.post('/onboarding', {
    ...PROFILE,
    homeLat: 53.79648,
    homeLng: -1.54785,
  });

  assert.deepEqual([body.user.homeLat, body.user.homeLng], [53.8, -1.55]);
});

test('a name is stored without NUL and stray spaces', async () => {
  const member = await createNewUser();

  const { body } = await member.post('/onboarding', { ...PROFILE, displayName: '  José \0 💪 ' });

  assert.equal(body.user.displayName, 'José 💪');
});

test('an intention of 200 emoji is accepted', async () => {
  const member = await createNewUser();

  assert.equal(
    (await member.post('/onboarding', { ...PROFILE, intention: '💪'.repeat(200) })).status,
    200,
  );
});

test('a blank intention is refused', async () => {
  const member = await createNewUser();

  assert.equal((await member.post('/onboarding', { ...PROFILE, intention: '  ' })).status, 400);
});
