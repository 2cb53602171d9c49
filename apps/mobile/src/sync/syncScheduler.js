const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from retrying in step after an outage. */
export function calculateRetryDelayMs(failureCount, random = Math.random()) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + random)) / 2;
}

/** Runs `runPass` one call at a time. Between start and stop, it retries failures with backoff. */
export function createSyncScheduler(runPass) {
  let isStarted = false;
  let failureCount = 0;
  let retryTimer;
  let previousPassEnd = Promise.resolve();
  let queuedPass = null;

  function resetFailureCount() {
    failureCount = 0;
  }

  function scheduleRetry() {
    failureCount += 1;
    if (isStarted) retryTimer = setTimeout(synchronize, calculateRetryDelayMs(failureCount));
  }

  function startQueuedPass() {
    queuedPass = null;
    clearTimeout(retryTimer);
    return runPass();
  }

  /** Settles with a pass that starts after this call. Callers that wait together share one pass. */
  function synchronize() {
    if (!queuedPass) {
      queuedPass = previousPassEnd.then(startQueuedPass);
      previousPassEnd = queuedPass.then(resetFailureCount, scheduleRetry);
    }
    return queuedPass;
  }

  return {
    synchronize,

    requestSync() {
      if (isStarted) synchronize();
    },

    start() {
      isStarted = true;
      synchronize();
    },

    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
