import { getLocalDate } from '@daystone/domain/dates';
import { useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { TodayContext } from '../../hooks/useToday';

const MINUTE_MS = 60_000;

function readToday() {
  return getLocalDate(Date.now());
}

/** Re-reads the date on resume and on each full minute, which also covers a clock change. */
export function TodayProvider({ children }) {
  const [today, setToday] = useState(readToday);

  useAppStateChange(() => setToday(readToday()));

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      timer = setTimeout(
        () => {
          setToday(readToday());
          scheduleUpdate();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
