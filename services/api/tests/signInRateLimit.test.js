import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp({ environment: { AUTH_RATE_LIMIT: 1 } });

function sendCode({ email, remoteAddress, headers }) {
  return app.inject({
    method: 'POST',
    url: '/auth/email/code',
    payload: { email },
    remoteAddress,
    headers,
  });
}

test('a client past its limit is refused for any address', async () => {
  await sendCode({ email: 'a@example.com', remoteAddress: '127.0.0.2' });

  const response = await sendCode({ email: 'b@example.com', remoteAddress: '127.0.0.2' });

  assert.equal(response.json().code, 'RATE_LIMITED');
});

test('each client has its own limit', async () => {
  await sendCode({ email: 'c@example.com', remoteAddress: '127.0.0.3' });

  const response = await sendCode({ email: 'd@example.com', remoteAddress: '127.0.0.4' });

  assert.equal(response.statusCode, 204);
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async () => {
  await sendCode({ email: 'e@example.com', remoteAddress: '127.0.0.5' });

  const response = await sendCode({
    email: 'f@example.com',
    remoteAddress: '127.0.0.5',
    headers: { 'x-forwarded-for': '127.0.0.6' },
  });

  assert.equal(response.statusCode, 429);
});
