import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from mounting. It reads the clock, because timers pause while in the background. */
export function useCountdown(durationSeconds) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const endTime = Date.now() + durationSeconds * SECOND_MS;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(Math.round((endTime - Date.now()) / SECOND_MS), 0));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
