import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { delay, retry } from 'es-toolkit';
import { createLanguageModel } from '../src/integrations/languageModel.js';
import {
  buildErrorFrame,
  fetchExchanges,
  fetchMessagesLeft,
  startFutureSelfApp,
} from './support/futureSelf.js';
import { respondWithDeltas } from './support/modelServer.js';

const UNAVAILABLE = buildErrorFrame('FUTURE_SELF_UNAVAILABLE');

const logLines = [];
const { app, model, openSocket, askQuestion, createPremiumMember } = await startFutureSelfApp({
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});

/** Sends a message and resolves once the model has its request, which it leaves unanswered. */
async function startReply() {
  const member = await createPremiumMember();
  const connection = await openSocket(member);
  const id = randomUUID();
  const stream = model.takeNextStream();
  connection.sendMessage({ id });
  return { ...connection, member, id, stream: await stream };
}

async function startReplyWithText(text) {
  const reply = await startReply();
  reply.stream.writeDelta({ content: text });
  await reply.readFrame();
  return reply;
}

function respondWithStatus(status, body) {
  return (request, reply) => reply.status(status).send(body);
}

function setIdleTimeout(t, timeoutMs) {
  const { streamCompletion } = createLanguageModel(app.config, timeoutMs);
  t.mock.method(app.integrations.languageModel, 'streamCompletion', streamCompletion);
}

test('times out when the endpoint never answers', async (t) => {
  setIdleTimeout(t, 200);
  model.completionHandlers.push(() => {});

  assert.deepEqual(await askQuestion(await createPremiumMember()), [UNAVAILABLE]);
});

test('times out when the stream stalls', async (t) => {
  setIdleTimeout(t, 1000);

  const { readReply } = await startReplyWithText('I remember');

  assert.deepEqual(await readReply(), [UNAVAILABLE]);
});

test('lets a steady stream run for longer than the timeout', async (t) => {
  setIdleTimeout(t, 1000);
  const { stream, readReply } = await startReply();

  for (const content of 'Slow, steady') {
    stream.writeDelta({ content });
    await delay(100);
  }
  stream.finish();

  assert.equal((await readReply()).at(-1).type, 'done');
});

test('reports a dropped stream as unavailable', async () => {
  const { stream, readReply } = await startReplyWithText('I remember');

  stream.response.destroy();

  assert.deepEqual(await readReply(), [UNAVAILABLE]);
});

test('reports a stream that ends without a finish reason as unavailable', async () => {
  const { stream, readReply } = await startReplyWithText('I remember');

  stream.response.end();

  assert.deepEqual(await readReply(), [UNAVAILABLE]);
});

test('reports a blank reply as unavailable', async () => {
  model.completionHandlers.push(respondWithDeltas(['', '\n']));

  assert.deepEqual(await askQuestion(await createPremiumMember()), [UNAVAILABLE]);
});

test('a failed reply costs no quota', async () => {
  const member = await createPremiumMember();
  model.completionHandlers.push(respondWithStatus(500));

  await askQuestion(member);

  assert.equal(await fetchMessagesLeft(member), 50);
});

test('a failed message can be sent again under its id', async () => {
  const member = await createPremiumMember();
  const id = randomUUID();
  model.completionHandlers.push(respondWithStatus(500));
  await askQuestion(member, { id });

  const frames = await askQuestion(member, { id });

  assert.equal(frames.at(-1).type, 'done');
});

test('reservations that a killed process left behind hold no quota once expired', async () => {
  const member = await createPremiumMember();
  const buildReservation = () => ({
    userId: member.user.id,
    messageId: randomUUID(),
    expiresAt: new Date(0),
  });
  await app.db('aiReservations').insert(Array.from({ length: 50 }, buildReservation));

  assert.equal((await askQuestion(member)).at(-1).type, 'done');
});

test('Stop keeps the text so far as the reply', async () => {
  const { member, sendFrame, readReply } = await startReplyWithText('I remember');

  sendFrame({ type: 'stop' });
  await readReply();

  const [{ reply, isStopped }] = await fetchExchanges(member);
  assert.deepEqual({ reply, isStopped }, { reply: 'I remember', isStopped: true });
});

test('Stop before any text cancels the model request and costs no quota', async () => {
  const { member, stream, sendFrame, readReply } = await startReply();

  sendFrame({ type: 'stop' });

  const [frames] = await Promise.all([readReply(), once(stream.response, 'close')]);
  assert.deepEqual(frames, [buildErrorFrame('REPLY_STOPPED')]);
  assert.equal(await fetchMessagesLeft(member), 50);
});

test('refuses a second message on a socket during a reply', async () => {
  const { stream, sendMessage, readReply } = await startReply();

  sendMessage();

  assert.deepEqual(await readReply(), [buildErrorFrame('REPLY_IN_PROGRESS')]);
  stream.finish();
});

test('refuses a message id that another socket is being answered for', async () => {
  const { member, id, stream } = await startReply();

  const frames = await askQuestion(member, { id: id.toUpperCase() });

  assert.deepEqual(frames, [buildErrorFrame('REPLY_IN_PROGRESS')]);
  stream.finish();
});

test('finishes and stores a reply whose socket has closed', async () => {
  const { member, socket, stream } = await startReplyWithText('I remember');
  socket.close();
  await once(socket, 'close');

  stream.finish('stop', { content: ' it well.' });

  await retry(
    async () => assert.equal((await fetchExchanges(member))[0]?.reply, 'I remember it well.'),
    {
      retries: 200,
      delay: 25,
    },
  );
});

test('replays the stored reply for a repeated message id, at no cost', async () => {
  const member = await createPremiumMember();
  const id = randomUUID();
  await askQuestion(member, { id });

  const [frame] = await askQuestion(member, { id });

  assert.deepEqual(frame, { type: 'delta', text: 'Keep going.' });
  assert.equal(await fetchMessagesLeft(member), 49);
});

test('logs a failure without the text that the endpoint quotes in its error', async () => {
  model.completionHandlers.push(respondWithStatus(422, { error: { message: 'Bad: my secret' } }));

  await askQuestion(await createPremiumMember(), { text: 'my secret' });

  assert.match(logLines.join(), /returned status 422/);
  assert.doesNotMatch(logLines.join(), /my secret/);
});
