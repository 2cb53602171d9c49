import { buildSessionTimes, MINUTE_MS } from '@daystone/domain/deepWork';
import { buildRecord, TODAY } from './records';

export function buildFocusAreaRecord(name, overrides) {
  return buildRecord('focusArea', {
    id: name.toLowerCase(),
    name,
    color: '#E08A2B',
    archived: false,
    ...overrides,
  });
}

/** The session starts at 06:00 on `date`. */
export function buildSessionRecord({ focusAreaId = 'business', date = TODAY, minutes = 75 } = {}) {
  const times = buildSessionTimes({
    startTime: Date.parse(`${date}T06:00:00Z`),
    durationMs: minutes * MINUTE_MS,
    pausedSeconds: 0,
  });
  return buildRecord('deepWorkSession', {
    id: `${focusAreaId}-${date}`,
    focusAreaId,
    date,
    ...times,
  });
}
