import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { createClient, createMember } from './support/clients.js';
import { listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const HOME_AREA_FIELDS = ['city', 'homeLat', 'homeLng'];

const app = await createTestApp();
const anonymousClient = createClient(app);

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestChangeCode(member, email = generateEmail()) {
  await member.post('/me/email/code', { email });
  return { email, code: app.integrations.mailer.getLastCode(email) };
}

test('a new name is saved without stray white space', async () => {
  const member = await createMember(app);

  const { body } = await member.patch('/me', { displayName: '  Zoë \n 🦁 ' });

  assert.equal(body.displayName, 'Zoë 🦁');
});

test('changing the name keeps the home area', async () => {
  const member = await createMember(app);

  const { body } = await member.patch('/me', { displayName: 'Marc' });

  assert.deepEqual(pick(body, HOME_AREA_FIELDS), { city: 'Leeds', homeLat: 53.8, homeLng: -1.55 });
});

test('home coordinates are rounded to two decimals', async () => {
  const member = await createMember(app);
  const homeArea = { city: 'York', homeLat: 53.95763, homeLng: -1.08271 };

  const { body } = await member.patch('/me', { homeArea });

  assert.deepEqual(pick(body, HOME_AREA_FIELDS), { city: 'York', homeLat: 53.96, homeLng: -1.08 });
});

test('a null home area removes it', async () => {
  const member = await createMember(app);

  const { body } = await member.patch('/me', { homeArea: null });

  assert.deepEqual(pick(body, HOME_AREA_FIELDS), { city: null, homeLat: null, homeLng: null });
});

test('a profile change reaches a phone that has already synced', async () => {
  const member = await createMember(app);
  const { cursor } = await member.sync();

  await member.patch('/me', { displayName: 'Marc' });

  const [user] = listRecordData(await member.sync([], { cursor }), 'user');
  assert.equal(user.displayName, 'Marc');
});

for (const [description, fields] of [
  ['no field', {}],
  ['a blank name', { displayName: '  ' }],
  ['a name of 41 characters', { displayName: 'a'.repeat(41) }],
  ['a slur in the name', { displayName: 'retard' }],
  ['a city without coordinates', { homeArea: { city: 'York' } }],
  ['a latitude above 90', { homeArea: { city: 'York', homeLat: 91, homeLng: 0 } }],
  ['a role', { role: 'staff' }],
]) {
  test(`a profile update with ${description} is refused`, async () => {
    const member = await createMember(app);

    const { status } = await member.patch('/me', fields);

    assert.equal(status, 400);
  });
}

test('a confirmed address is stored in lower case', async () => {
  const member = await createMember(app);
  const { email, code } = await requestChangeCode(member);

  const { body } = await member.put('/me/email', { email: ` ${email.toUpperCase()} `, code });

  assert.equal(body.email, email);
});

test('a confirmed address signs in to the same account', async () => {
  const member = await createMember(app);
  const { email } = (await member.put('/me/email', await requestChangeCode(member))).body;
  await anonymousClient.post('/auth/email/code', { email });
  const code = app.integrations.mailer.getLastCode(email);

  const { body } = await anonymousClient.post('/auth/email/verify', { email, code });

  assert.equal(body.user.id, member.user.id);
});

test('an incorrect code leaves the address unchanged', async () => {
  const member = await createMember(app);
  const { email } = await requestChangeCode(member);

  await member.put('/me/email', { email, code: 'abcdef' });

  assert.equal((await member.get('/me')).body.email, member.user.email);
});

test('an address change code does not sign in', async () => {
  const confirmation = await requestChangeCode(await createMember(app));

  const { body } = await anonymousClient.post('/auth/email/verify', confirmation);

  assert.equal(body.code, 'CODE_INCORRECT');
});

test('an address change code does not work for another user', async () => {
  const confirmation = await requestChangeCode(await createMember(app));
  const otherMember = await createMember(app);

  const { body } = await otherMember.put('/me/email', confirmation);

  assert.equal(body.code, 'CODE_INCORRECT');
});

test('sending a code does not reveal that the address is taken', async () => {
  const [member, owner] = [await createMember(app), await createMember(app)];

  const response = await member.post('/me/email/code', { email: owner.user.email });

  assert.deepEqual(response, { status: 204, body: undefined });
});

test('an incorrect code does not reveal that the address is taken', async () => {
  const [member, owner] = [await createMember(app), await createMember(app)];
  const { email } = await requestChangeCode(member, owner.user.email);

  const { body } = await member.put('/me/email', { email, code: 'abcdef' });

  assert.equal(body.code, 'CODE_INCORRECT');
});

test('a taken address is refused once its code is confirmed', async () => {
  const [member, owner] = [await createMember(app), await createMember(app)];
  const confirmation = await requestChangeCode(member, owner.user.email);

  const { body } = await member.put('/me/email', confirmation);

  assert.equal(body.code, 'EMAIL_TAKEN');
});
