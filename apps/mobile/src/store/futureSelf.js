// The server stores a message together with its reply. Until then the phone keeps it.

import { REPLY_TIMEOUT_MS } from '@daystone/domain/futureSelf';
import { withTimeout } from 'es-toolkit';
import { createStore } from 'zustand';
import { requestReply } from '../api/futureSelfSocket';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { getTimeZone } from '../utils/timeZone';

const UNANSWERED_NAME = 'futureSelf/unanswered';
const NO_MESSAGES = [];

/** Returns the `{ id, question, createdAt, errorCode? }` of each message that has no reply. */
export function selectUnansweredMessages(state) {
  return state.localValues[UNANSWERED_NAME] ?? NO_MESSAGES;
}

function listOtherMessages(account, messageId) {
  return selectUnansweredMessages(account.store.getState()).filter(({ id }) => id !== messageId);
}

function saveUnansweredMessage(account, message) {
  const messages = [...listOtherMessages(account, message.id), message];
  return account.setLocalValue(UNANSWERED_NAME, messages);
}

export function removeUnansweredMessage(account, id) {
  return account.setLocalValue(UNANSWERED_NAME, listOtherMessages(account, id));
}

export function clearUnansweredMessages(account) {
  return account.setLocalValue(UNANSWERED_NAME, null);
}

/** Holds the account's reply in progress, which carries on when the chat screen closes. */
export const getReplyStore = memoizeByIdentity(() =>
  createStore(() => ({ activeExchange: null, stopController: null })),
);

export function stopReply(account) {
  getReplyStore(account).getState().stopController?.abort();
}

/** The server builds the context from its own records, so pending edits have to reach it first. */
async function drainOutbox(account, stopSignal) {
  if (account.store.getState().pendingCount === 0) return;
  const stopped = new Promise((resolve, reject) => stopSignal.addEventListener('abort', reject));
  await withTimeout(() => Promise.race([account.synchronize(), stopped]), REPLY_TIMEOUT_MS);
}

/** Passes the answered exchange to `onExchange`, or keeps the message with its `errorCode`. */
export async function sendMessage({ account, apiUrl, onExchange }, { id, question }) {
  const replyStore = getReplyStore(account);
  if (replyStore.getState().activeExchange) return;

  const message = { id, question, createdAt: new Date().toISOString() };
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  replyStore.setState({
    activeExchange: { ...message, reply: '', phase: 'thinking' },
    stopController,
  });
  saveUnansweredMessage(account, message);

  function onProgress(progress) {
    replyStore.setState((state) => ({ activeExchange: { ...state.activeExchange, ...progress } }));
  }

  try {
    await drainOutbox(account, stopSignal);
    const result = await requestReply({
      apiUrl,
      token: account.token,
      message: { id, text: question, timeZone: getTimeZone() },
      stopSignal,
      onProgress,
    });
    await onExchange({ ...message, ...result });
    removeUnansweredMessage(account, id);
  } catch (error) {
    const errorCode = stopSignal.aborted ? 'REPLY_STOPPED' : error.code;
    saveUnansweredMessage(account, { ...message, errorCode });
    // A sync reveals an ended session or plan, either of which replaces the chat.
    account.requestSync();
  }
  replyStore.setState({ activeExchange: null, stopController: null });
}
