import { ApiError, ConflictError } from '../../errors.js';
import { authenticateSession } from '../sessions.js';
import { answerMessage } from './answerMessage.js';
import { parseFrame } from './frames.js';

const IDLE_TIMEOUT_MS = 120_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_NORMAL = 1000;
const CLOSE_POLICY_VIOLATION = 1008;

/**
 * Answers one message at a time on `socket`. A reply outlives the socket, so a client that lost its
 * connection finds it stored. `activeReplies` holds the promise of each reply in progress.
 */
export function serveConnection(dependencies, { socket, bearerToken, activeReplies }) {
  let token = bearerToken;
  let stopController = null;
  const idleTimer = setTimeout(() => socket.close(CLOSE_NORMAL), IDLE_TIMEOUT_MS);

  function sendFrame(frame) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(frame));
  }

  function sendError(error) {
    const isApiError = error instanceof ApiError;
    if (!isApiError || error.statusCode >= 500) {
      dependencies.log.error({ err: error }, 'Future Self reply failed');
    }
    sendFrame({ type: 'error', code: isApiError ? error.code : 'FUTURE_SELF_UNAVAILABLE' });
    if (error.statusCode === 401) socket.close(CLOSE_POLICY_VIOLATION);
  }

  async function handleMessage(message) {
    stopController = new AbortController();
    try {
      const user = await authenticateSession(dependencies.db, token);
      idleTimer.refresh();
      const stopSignal = stopController.signal;
      const { sources } = await answerMessage(dependencies, {
        user,
        message: { ...message, timeZone: message.timeZone ?? user.timeZone },
        stopSignal,
        sendFrame,
      });
      sendFrame({ type: 'done', sources });
    } catch (error) {
      sendError(error);
    }
    stopController = null;
  }

  function startReply(message) {
    if (stopController) {
      throw new ConflictError('REPLY_IN_PROGRESS', 'The previous message is being answered');
    }
    const reply = handleMessage(message).finally(() => activeReplies.delete(reply));
    activeReplies.add(reply);
  }

  socket.on('close', () => clearTimeout(idleTimer));
  socket.on('message', (data) => {
    try {
      const frame = parseFrame(data);
      if (frame.type === 'auth') token = frame.token;
      if (frame.type === 'message') startReply(frame);
      if (frame.type === 'stop') stopController?.abort();
    } catch (error) {
      sendError(error);
    }
  });
}
