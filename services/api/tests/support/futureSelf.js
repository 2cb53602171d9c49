import { on, once } from 'node:events';
import WebSocket from 'ws';
import { createMember } from './clients.js';
import { startModelServer } from './modelServer.js';
import { createTestApp } from './testApp.js';

export function buildErrorFrame(code) {
  return { type: 'error', code };
}

export async function fetchMessagesLeft(member) {
  return (await member.get('/future-self?timeZone=UTC')).body.messagesLeft;
}

export async function fetchExchanges(member) {
  return (await member.get('/future-self/exchanges')).body.items;
}

/** Starts the API on loopback with a local model endpoint. Call it at the top level of a test file. */
export async function startFutureSelfApp(options = {}) {
  const model = await startModelServer();
  const app = await createTestApp({
    ...options,
    environment: { ...model.environment, ...options.environment },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function openSocket({ headers } = {}) {
    const socket = new WebSocket(`${url}/future-self/socket`, { headers });
    const messages = on(socket, 'message', { close: ['close'] });
    await once(socket, 'open');

    async function readFrame() {
      const { value } = await messages.next();
      return JSON.parse(value[0]);
    }

    /** Resolves to the frames up to and including the next 'done' or 'error'. */
    async function readReply() {
      const frame = await readFrame();
      return ['done', 'error'].includes(frame.type) ? [frame] : [frame, ...(await readReply())];
    }

    const sendFrame = (frame) => socket.send(JSON.stringify(frame));
    const sendMessage = (fields) => sendFrame({ type: 'message', text: 'Hello', ...fields });
    return { socket, sendFrame, sendMessage, readFrame, readReply };
  }

  /** Sends one message on a new socket and resolves to the frames that answer it. */
  async function askQuestion(member, fields) {
    const { socket, sendMessage, readReply } = await openSocket(member);
    sendMessage(fields);
    const frames = await readReply();
    socket.close();
    return frames;
  }

  const createPremiumMember = (overrides) => createMember(app, { isPremium: true, ...overrides });
  return { app, model, openSocket, askQuestion, createPremiumMember };
}
