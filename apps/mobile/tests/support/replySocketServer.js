import { once } from 'node:events';
import { act } from '@testing-library/react-native';
import { WebSocket, WebSocketServer } from 'ws';

function waitForEvent(emitter, eventName) {
  return act(async () => {
    await once(emitter, eventName);
  });
}

function createConnection(socket, { url }) {
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));

  return {
    url,
    frames,

    async waitForFrame(frameType) {
      const findFrame = () => frames.find(({ type }) => type === frameType);
      while (!findFrame()) await waitForEvent(socket, 'message');
      return findFrame();
    },

    /** Resolves once the app has handled `replyFrames`, which its pong proves. */
    sendFrames: (...replyFrames) =>
      act(async () => {
        replyFrames.forEach((frame) => socket.send(JSON.stringify(frame)));
        socket.ping();
        await Promise.race([once(socket, 'pong'), once(socket, 'close')]);
        await jest.advanceTimersByTimeAsync(0);
      }),
  };
}

/** Runs a loopback socket server during a file's tests, which replay frames through it. */
export function setUpReplySocketServer() {
  let server;
  let connections;
  let clientSocket;

  // Jest has no native module behind React Native's WebSocket.
  global.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      clientSocket = this;
    }
  };

  beforeEach(async () => {
    connections = [];
    server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    server.on('connection', (...details) => connections.push(createConnection(...details)));
    await once(server, 'listening');
  });

  // A reply in progress outlives its screen, and would reconnect during the next test.
  afterEach(async () => {
    const frame = JSON.stringify({ type: 'error', code: 'FUTURE_SELF_UNAVAILABLE' });
    server.clients.forEach((socket) => socket.send(frame));
    jest.useRealTimers();
    server.close();
    await waitForEvent(server, 'close');
  });

  return {
    getApiUrl: () => `http://127.0.0.1:${server.address().port}`,

    /** Resolves to the next connection and the `message` frame that the app sends on it. */
    async acceptMessage() {
      while (connections.length === 0) await waitForEvent(server, 'connection');
      const connection = connections.shift();
      return { ...connection, message: await connection.waitForFrame('message') };
    },

    dropConnections() {
      server.clients.forEach((socket) => socket.terminate());
      return waitForEvent(clientSocket, 'close');
    },
  };
}
