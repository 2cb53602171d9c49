import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@daystone/domain/dates';
import { createMember } from './support/clients.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

test('the stored form of a token does not authenticate', async () => {
  const { user } = await createMember(app);
  const { tokenHash } = await app.db('sessions').where({ userId: user.id }).first();

  const response = await app.inject({
    url: '/me',
    headers: { authorization: `Bearer ${tokenHash}` },
  });

  assert.equal(response.statusCode, 401);
});

test('a revoked session is refused', async () => {
  const member = await createMember(app);

  await member.delete('/auth/session');

  assert.equal((await member.get('/me')).status, 401);
});

test('a session expires after 90 days without use', async (t) => {
  const member = await createMember(app);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 90 * DAY_MS });

  assert.equal((await member.get('/me')).status, 401);
});

test('using a session extends it', async (t) => {
  const member = await createMember(app);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60 * DAY_MS });
  await member.get('/me');

  t.mock.timers.tick(60 * DAY_MS);

  assert.equal((await member.get('/me')).status, 200);
});
