import { REPLY_TIMEOUT_MS } from '@daystone/domain/futureSelf';

export const MAX_REPLY_DURATION_MS = 90_000;

/**
 * Aborts `signal` after REPLY_TIMEOUT_MS without `reportProgress`, or MAX_REPLY_DURATION_MS in all.
 * The model client's own timeout does not cover a stream that stalls.
 */
export function startReplyDeadline() {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const durationTimer = setTimeout(abort, MAX_REPLY_DURATION_MS);
  let idleTimer = setTimeout(abort, REPLY_TIMEOUT_MS);

  return {
    signal: controller.signal,

    reportProgress() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abort, REPLY_TIMEOUT_MS);
    },

    /** Also aborts any request that is still open, such as a search that timed out. */
    dispose() {
      clearTimeout(idleTimer);
      clearTimeout(durationTimer);
      abort();
    },
  };
}
