import { getLocalDate } from '@daystone/domain/dates';
import { buildSessionTimes, MINUTE_MS, PRESET_MINUTES } from '@daystone/domain/deepWork';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { MINUTES_ERROR, parseMinutes } from '../components/deepWork/MinutesField';
import { useDefaultFocusAreaId } from './useFocusArea';

const FUTURE_ERROR = 'That would end in the future. Start it earlier or make it shorter.';

/** A new session has an `endTime`, the current minute, until the user gives it a `startTime`. */
function buildNewValues() {
  const endTime = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  return { id: randomUUID(), endTime, pausedSeconds: 0, minutesText: String(PRESET_MINUTES[0]) };
}

function convertToValues({ id, focusAreaId, date, startedAt, pausedSeconds, minutes }) {
  const startTime = Date.parse(startedAt);
  return { id, focusAreaId, date, startTime, pausedSeconds, minutesText: String(minutes) };
}

/** Holds the editor's state for `storedSession`, or for a new session when that is undefined. */
export function useSessionForm(storedSession) {
  const defaultFocusAreaId = useDefaultFocusAreaId();
  const [initialValues] = useState(() =>
    storedSession ? convertToValues(storedSession) : buildNewValues(),
  );
  const [values, setValues] = useState(initialValues);
  const [error, setError] = useState(null);

  const { id, pausedSeconds, minutesText } = values;
  const focusAreaId = values.focusAreaId ?? defaultFocusAreaId;
  const minutes = parseMinutes(minutesText);
  const startTime = values.startTime ?? values.endTime - (minutes ?? 0) * MINUTE_MS;
  const date = values.date ?? getLocalDate(startTime);
  const times =
    minutes && buildSessionTimes({ startTime, durationMs: minutes * MINUTE_MS, pausedSeconds });

  function updateValues(changedValues) {
    setValues({ ...values, ...changedValues });
    setError(null);
  }

  function findError() {
    if (!times) return MINUTES_ERROR;
    return Date.parse(times.endedAt) > Date.now() ? FUTURE_ERROR : null;
  }

  /** Returns the session to save, or null after showing why there is none. */
  function validateSession() {
    const message = findError();
    setError(message);
    return message ? null : { id, focusAreaId, date, ...times };
  }

  return {
    focusAreaId,
    start: new Date(startTime),
    minutesText,
    times,
    error,
    isChanged: !isEqual(values, initialValues),
    setFocusAreaId: (nextId) => updateValues({ focusAreaId: nextId }),
    // `date` changes only with the start, so an edit in another time zone does not move the session.
    setStart: (start) => updateValues({ startTime: start.getTime(), date: getLocalDate(start) }),
    setMinutesText: (text) => updateValues({ minutesText: text }),
    validateSession,
  };
}
