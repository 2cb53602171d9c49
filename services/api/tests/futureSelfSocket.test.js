import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { revokeSession } from '../src/services/sessions.js';
import { createMember } from './support/clients.js';
import {
  buildErrorFrame,
  fetchExchanges,
  fetchMessagesLeft,
  startFutureSelfApp,
} from './support/futureSelf.js';

const SEED = 20270109;
const REPLY_FRAMES = [
  { type: 'delta', text: 'Keep' },
  { type: 'delta', text: ' going.' },
  { type: 'done', sources: [] },
];

const { app, model, openSocket, askQuestion, createPremiumMember } = await startFutureSelfApp();

test('streams deltas and then done', async () => {
  assert.deepEqual(await askQuestion(await createPremiumMember()), REPLY_FRAMES);
});

test('accepts the token in a first auth frame', async () => {
  const { token } = await createPremiumMember();
  const { sendFrame, sendMessage, readReply } = await openSocket();

  sendFrame({ type: 'auth', token });
  sendMessage();

  assert.deepEqual(await readReply(), REPLY_FRAMES);
});

test('refuses a message without a token and closes the socket', async () => {
  const { socket, sendMessage, readReply } = await openSocket();

  sendMessage();

  const [frames, [closeCode]] = await Promise.all([readReply(), once(socket, 'close')]);
  assert.deepEqual(frames, [buildErrorFrame('SESSION_INVALID')]);
  assert.equal(closeCode, 1008);
});

test('refuses a free member without calling the model', async () => {
  const frames = await askQuestion(await createMember(app));

  assert.deepEqual(frames, [buildErrorFrame('PREMIUM_REQUIRED')]);
  assert.equal(model.completionRequests.length, 0);
});

async function openUsedSocket(member) {
  const connection = await openSocket(member);
  connection.sendMessage();
  await connection.readReply();
  return connection;
}

test('checks the session again for each message', async () => {
  const member = await createPremiumMember();
  const { sendMessage, readReply } = await openUsedSocket(member);
  await revokeSession(app.db, member.token);

  sendMessage();

  assert.deepEqual(await readReply(), [buildErrorFrame('SESSION_INVALID')]);
});

test('checks premium again for each message', async () => {
  const member = await createPremiumMember();
  const { sendMessage, readReply } = await openUsedSocket(member);
  await app
    .db('users')
    .where({ id: member.user.id })
    .update({ premiumUntil: new Date(0) });

  sendMessage();

  assert.deepEqual(await readReply(), [buildErrorFrame('PREMIUM_REQUIRED')]);
});

test('of 60 concurrent messages, admits 50', async () => {
  const member = await createPremiumMember();

  const replies = await Promise.all(Array.from({ length: 60 }, () => askQuestion(member)));

  const outcomes = countBy(replies, (frames) => frames.at(-1).code ?? 'done');
  assert.deepEqual(outcomes, { done: 50, DAILY_LIMIT_REACHED: 10 });
  assert.equal(model.completionRequests.length, 50);
});

test('a reply costs one message', async () => {
  const member = await createPremiumMember();

  await askQuestion(member);

  assert.equal(await fetchMessagesLeft(member), 49);
});

test('the quota resets at midnight', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-10T23:59:00Z') });
  const member = await createPremiumMember();
  await askQuestion(member);

  t.mock.timers.tick(60_000);

  assert.equal(await fetchMessagesLeft(member), 50);
});

test('accepts 2,000 emoji', async () => {
  const frames = await askQuestion(await createPremiumMember(), { text: '💪'.repeat(2000) });

  assert.deepEqual(frames, REPLY_FRAMES);
});

test('refuses 2,001 characters', async () => {
  const frames = await askQuestion(await createPremiumMember(), { text: 'a'.repeat(2001) });

  assert.deepEqual(frames, [buildErrorFrame('MESSAGE_TOO_LONG')]);
});

test('refuses a blank message', async () => {
  const frames = await askQuestion(await createPremiumMember(), { text: ' \n\0' });

  assert.deepEqual(frames, [buildErrorFrame('MESSAGE_EMPTY')]);
});

test('stores a message with NUL and a lone surrogate in sanitized form', async () => {
  const member = await createPremiumMember();

  await askQuestion(member, { text: ' a\0b\uD800 ' });

  assert.equal((await fetchExchanges(member))[0].question, 'ab\uFFFD');
});

const nonString = fc.jsonValue().filter((value) => typeof value !== 'string');
const malformedFrame = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.uint8Array(),
  fc.json(),
  fc.nat(15_000).map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
  fc
    .oneof(
      fc.record({ type: fc.jsonValue(), text: fc.string() }),
      fc.record({ type: fc.constant('auth'), token: nonString }),
      fc.record({ type: fc.constant('message'), text: nonString }),
      fc.record({ type: fc.constant('message'), text: fc.constant('Hi'), id: fc.jsonValue() }),
      fc.record({
        type: fc.constant('message'),
        text: fc.constant('Hi'),
        timeZone: fc.jsonValue(),
      }),
    )
    .map((frame) => JSON.stringify(frame)),
);

test('refuses each malformed frame and stays usable', async () => {
  const { socket, sendMessage, readReply } = await openSocket(await createPremiumMember());

  await fc.assert(
    fc.asyncProperty(malformedFrame, async (frame) => {
      socket.send(frame);
      assert.deepEqual(await readReply(), [buildErrorFrame('INVALID_FRAME')]);
    }),
    { seed: SEED, numRuns: 400 },
  );

  sendMessage();
  assert.deepEqual(await readReply(), REPLY_FRAMES);
});

test('closes the socket with code 1009 for any frame over 32 KB', async () => {
  const member = await createPremiumMember();

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 32 * 1024, max: 1024 * 1024 }), async (length) => {
      const { socket, sendMessage } = await openSocket(member);
      sendMessage({ text: 'a'.repeat(length) });
      const [closeCode] = await once(socket, 'close');
      assert.equal(closeCode, 1009);
    }),
    { seed: SEED, numRuns: 20 },
  );
});
