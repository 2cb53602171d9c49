// Each message opens its own socket, so no idle connection can go stale while the phone sleeps.

import { REPLY_TIMEOUT_MS } from '@daystone/domain/futureSelf';
import { delay } from 'es-toolkit';
import { ApiError } from './client';

const STOP_TIMEOUT_MS = 3000;
const RECONNECT_DELAYS_MS = [500, 1000, 2000, 4000, 8000];
const RECONNECT_CODES = ['CONNECTION_LOST', 'REPLY_IN_PROGRESS'];

function requestReplyOnce({ apiUrl, token, message, stopSignal, onProgress }) {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/future-self/socket`);
    const sendFrame = (frame) => socket.send(JSON.stringify(frame));
    let reply = '';
    let timer;

    function closeSocket() {
      clearTimeout(timer);
      stopSignal.removeEventListener('abort', requestStop);
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
    }

    function failWith(code) {
      closeSocket();
      reject(new ApiError({ code, message: `Message ${message.id} failed with code ${code}` }));
    }

    function restartTimer(code, timeoutMs) {
      clearTimeout(timer);
      timer = setTimeout(() => failWith(code), timeoutMs);
    }

    function requestStop() {
      if (socket.readyState !== WebSocket.OPEN) {
        failWith('REPLY_STOPPED');
        return;
      }
      sendFrame({ type: 'stop' });
      restartTimer('REPLY_STOPPED', STOP_TIMEOUT_MS);
    }

    function handleFrame(frame) {
      if (frame.type === 'error') {
        failWith(frame.code);
      } else if (frame.type === 'done') {
        closeSocket();
        resolve({ reply: reply.trim(), sources: frame.sources, isStopped: stopSignal.aborted });
      } else {
        if (frame.type === 'delta') reply += frame.text;
        restartTimer('FUTURE_SELF_UNAVAILABLE', REPLY_TIMEOUT_MS);
        onProgress({ reply, phase: frame.type === 'searching' ? 'searching' : 'writing' });
      }
    }

    socket.onopen = () => {
      sendFrame({ type: 'auth', token });
      sendFrame({ type: 'message', ...message });
    };
    socket.onmessage = ({ data }) => handleFrame(JSON.parse(data));
    socket.onclose = () => failWith('CONNECTION_LOST');
    stopSignal.addEventListener('abort', requestStop);
    restartTimer('FUTURE_SELF_UNAVAILABLE', REPLY_TIMEOUT_MS);
  });
}

/**
 * Sends `request.message` (`{ id, text, timeZone }`) and resolves to `{ reply, sources, isStopped }`.
 * After a lost connection it sends the same id again, which the server answers with the same reply.
 */
export async function requestReply(request) {
  for (const delayMs of RECONNECT_DELAYS_MS) {
    try {
      return await requestReplyOnce(request);
    } catch (error) {
      if (!RECONNECT_CODES.includes(error.code)) throw error;
    }
    request.onProgress({ phase: 'reconnecting' });
    await delay(delayMs, { signal: request.stopSignal });
  }
  return requestReplyOnce(request);
}
