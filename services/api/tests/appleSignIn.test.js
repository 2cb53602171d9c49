import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { findUser } from '../src/db/users.js';
import { createAppleAuth } from '../src/integrations/appleAuth.js';
import { decryptText } from '../src/services/secrets.js';
import { createClient, createMember } from './support/clients.js';
import { startHttpServer } from './support/httpServer.js';
import { createTestApp } from './support/testApp.js';

const BUNDLE_ID = 'app.daystone.mobile';
const APPLE_ISSUER = 'https://appleid.apple.com';

const appleKeys = await generateKeyPair('RS256');
const developerKeys = await generateKeyPair('ES256', { extractable: true });

const appleUrl = await startHttpServer((server) => {
  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'apple-key' }],
  }));
  server.post('/auth/token', async ({ body }, reply) => {
    await jwtVerify(body.client_secret, developerKeys.publicKey, {
      issuer: 'TEAM',
      subject: BUNDLE_ID,
      audience: APPLE_ISSUER,
    });
    if (body.code !== 'valid-code') return reply.status(400).send({ error: 'invalid_grant' });
    return { refresh_token: 'refresh-token' };
  });
});

const appleConfig = {
  APPLE_BUNDLE_ID: BUNDLE_ID,
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: await exportPKCS8(developerKeys.privateKey),
};
const app = await createTestApp({
  integrations: { appleAuth: createAppleAuth(appleConfig, appleUrl) },
});
const client = createClient(app);

async function signIdentityToken(claims, privateKey = appleKeys.privateKey) {
  const { nonce } = (await client.post('/auth/apple/nonce')).body;
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({
    iss: APPLE_ISSUER,
    aud: BUNDLE_ID,
    sub: randomUUID(),
    exp,
    nonce,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'apple-key' })
    .sign(privateKey);
}

async function signIn(claims, authorizationCode) {
  return client.post('/auth/apple', {
    identityToken: await signIdentityToken(claims),
    authorizationCode,
  });
}

test('the same subject reaches the same account', async () => {
  const first = await signIn({ sub: 'returning-subject' });

  const second = await signIn({ sub: 'returning-subject' });

  assert.equal(second.body.user.id, first.body.user.id);
});

test('a verified address reaches the account that uses it', async () => {
  const { user } = await createMember(app);

  const { body } = await signIn({ email: user.email.toUpperCase(), email_verified: 'true' });

  assert.equal(body.user.id, user.id);
});

test('an unverified address does not reach the account that uses it', async () => {
  const { user } = await createMember(app);

  const { body } = await signIn({ email: user.email, email_verified: 'false' });

  assert.notEqual(body.user.id, user.id);
});

const INVALID_CLAIMS = {
  'the audience of Expo Go': { aud: 'host.exp.Exponent' },
  'another issuer': { iss: 'https://example.com' },
  'a past expiry': { exp: 1 },
  'a nonce that the server did not issue': { nonce: 'unknown' },
  'no nonce': { nonce: undefined },
};

for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`a token with ${description} is refused`, async () => {
    assert.equal((await signIn(claims)).body.code, 'APPLE_TOKEN_INVALID');
  });
}

test('a token signed with another key is refused', async () => {
  const identityToken = await signIdentityToken({}, (await generateKeyPair('RS256')).privateKey);

  assert.equal((await client.post('/auth/apple', { identityToken })).status, 401);
});

test('a token cannot be used twice', async () => {
  const identityToken = await signIdentityToken();
  await client.post('/auth/apple', { identityToken });

  assert.equal((await client.post('/auth/apple', { identityToken })).status, 401);
});

test('the refresh token is stored encrypted', async () => {
  const { body } = await signIn({}, 'valid-code');

  const { appleRefreshToken } = await findUser(app.db, { id: body.user.id });

  assert.equal(await decryptText(appleRefreshToken, app.config.AUTH_SECRET), 'refresh-token');
});

test('a refused authorization code does not block sign-in', async () => {
  assert.equal((await signIn({}, 'expired-code')).status, 200);
});
