import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { createClient, createMember } from './support/clients.js';
import { createTestApp } from './support/testApp.js';

const MINUTE_MS = 60_000;
const INCORRECT_CODE = 'abcdef';

const app = await createTestApp();
const client = createClient(app);

function buildEmail() {
  return `${randomUUID()}@example.com`;
}

function sendCode(email) {
  return client.post('/auth/email/code', { email });
}

async function requestCode(email = buildEmail()) {
  await sendCode(email);
  return { email, code: app.integrations.mailer.getLastCode(email) };
}

function verifyCode(credentials) {
  return client.post('/auth/email/verify', credentials);
}

test('the mailed code opens a session for its address', async () => {
  const credentials = await requestCode();

  const { body } = await verifyCode(credentials);

  assert.equal((await createClient(app, body.token).get('/me')).body.email, credentials.email);
});

test('another letter case and stray spaces reach the same account', async () => {
  const { user } = await createMember(app);
  const { code } = await requestCode(user.email);

  const { body } = await verifyCode({ email: ` ${user.email.toUpperCase()} `, code: ` ${code} ` });

  assert.equal(body.user.id, user.id);
});

test('the response is the same with and without an account', async () => {
  const { user } = await createMember(app);

  assert.deepEqual(await sendCode(user.email), await sendCode(buildEmail()));
});

test('neither the code nor the address is stored in plain text', async () => {
  const { email, code } = await requestCode();

  const storedValues = (await app.db('emailCodes')).flatMap(Object.values);

  assert.deepEqual(
    storedValues.filter((value) => value === email || value === code),
    [],
  );
});

test('concurrent uses of one code open one session', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all(range(4).map(() => verifyCode(credentials)));

  assert.deepEqual(
    countBy(responses, ({ status }) => status),
    { 200: 1, 400: 3 },
  );
});

test('a code expires after ten minutes', async (t) => {
  const credentials = await requestCode();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 10 * MINUTE_MS });

  assert.equal((await verifyCode(credentials)).body.code, 'CODE_EXPIRED');
});

test('only five of thirty concurrent guesses are compared', async () => {
  const { email } = await requestCode();

  const responses = await Promise.all(
    range(30).map(() => verifyCode({ email, code: INCORRECT_CODE })),
  );

  assert.deepEqual(
    countBy(responses, ({ body }) => body.code),
    { CODE_INCORRECT: 5, CODE_ATTEMPT_LIMIT: 25 },
  );
});

test('the correct code is refused after five incorrect ones', async () => {
  const credentials = await requestCode();
  await Promise.all(range(5).map(() => verifyCode({ ...credentials, code: INCORRECT_CODE })));

  assert.equal((await verifyCode(credentials)).body.code, 'CODE_ATTEMPT_LIMIT');
});

test('a second code within 30 seconds is refused', async () => {
  const { email } = await requestCode();

  assert.equal((await sendCode(email)).body.code, 'CODE_RECENTLY_SENT');
});

test('a sixth code within an hour is refused', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const email = buildEmail();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) {
    await sendCode(email);
    t.mock.timers.tick(MINUTE_MS);
  }

  assert.equal((await sendCode(email)).body.code, 'CODE_SEND_LIMIT');
});

test('failed deliveries do not count toward the hourly limit', async (t) => {
  const email = buildEmail();
  const failDelivery = () => Promise.reject(new Error('ECONNREFUSED'));
  t.mock.method(app.integrations.mailer, 'sendMail', failDelivery, { times: 5 });
  for (let sendCount = 0; sendCount < 5; sendCount += 1) await sendCode(email);

  assert.equal((await sendCode(email)).status, 204);
});

test('an address with a line break is refused', async () => {
  assert.equal((await sendCode('a@example.com\r\nBcc: b@example.com')).status, 400);
});
