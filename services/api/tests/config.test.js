import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { loadConfig } from '../src/config.js';
import { parsePrivateKey } from '../src/integrations/privateKeys.js';
import { describeStartupError } from '../src/startup.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/daystone',
  AUTH_SECRET: 'a-secret-that-is-only-used-by-this-test',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
};

test('a missing setting is named', () => {
  assert.throws(() => loadConfig({ ...REQUIRED_SETTINGS, SMTP_URL: undefined }), /SMTP_URL/);
});

test('a short AUTH_SECRET is refused', () => {
  assert.throws(() => loadConfig({ ...REQUIRED_SETTINGS, AUTH_SECRET: 'short' }), /AUTH_SECRET/);
});

test('an incomplete optional service names the missing setting', () => {
  assert.throws(
    () => loadConfig({ ...REQUIRED_SETTINGS, LLM_BASE_URL: 'http://localhost/v1' }),
    /LLM_MODEL/,
  );
});

test('an empty optional setting counts as unset', () => {
  assert.equal(loadConfig({ ...REQUIRED_SETTINGS, LLM_BASE_URL: '' }).LLM_BASE_URL, undefined);
});

test('a private key may have escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const parsedKey = parsePrivateKey({ KEY: pem.replaceAll('\n', '\\n') }, 'KEY');

  assert.equal(parsedKey.equals(privateKey), true);
});

test('a malformed private key is named', () => {
  assert.throws(() => parsePrivateKey({ KEY: 'AuthKey.p8' }, 'KEY'), /KEY is not a private key/);
});

test('a missing database role is described with its fix', () => {
  assert.match(
    describeStartupError({ code: '28000', message: 'role "ana" does not exist' }),
    /createuser/,
  );
});
