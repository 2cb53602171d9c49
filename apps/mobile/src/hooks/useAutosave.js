import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppStateChange } from './useAppStateChange';

/**
 * After `scheduleSave(value)`, calls `save` with the latest value within `intervalMs`, and at once
 * when the component unmounts or the app leaves the foreground. `flush` saves a scheduled value now
 * and returns the result of `save`.
 */
export function useAutosave(save, intervalMs) {
  const pendingSaveRef = useRef(null);
  const timerRef = useRef(null);

  function flush() {
    const pendingSave = pendingSaveRef.current;
    clearTimeout(timerRef.current);
    timerRef.current = null;
    pendingSaveRef.current = null;
    return pendingSave?.();
  }

  function scheduleSave(value) {
    pendingSaveRef.current = () => save(value);
    if (timerRef.current === null) timerRef.current = setTimeout(flush, intervalMs);
  }

  useAppStateChange((appState) => {
    if (appState !== 'active') flush();
  });

  const flushOnUnmount = useEffectEvent(flush);
  useEffect(() => () => void flushOnUnmount(), []);

  return { scheduleSave, flush };
}
