import { randomUUID } from 'node:crypto';
import { tzOffset } from '@date-fns/tz';
import { countDaysBetween, listDates } from '@daystone/domain/dates';
import { buildSessionTimes, MINUTE_MS } from '@daystone/domain/deepWork';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { fitText, getPseudoRandom, insertSyncedRows } from '../seederSupport.js';

export const name = 'deepWork';

/** `rate` is the share of days with a session. `habitSortOrders` selects the linked demo habits. */
const TEMPLATES = [
  {
    name: 'Business',
    color: '#E08A2B',
    timeOfDay: '05:10',
    durations: [50, 75, 90, 105],
    rate: 0.8,
    habitSortOrders: [2, 9],
  },
  {
    name: 'Study',
    color: '#3E8E86',
    timeOfDay: '07:00',
    durations: [25, 40, 50],
    rate: 0.65,
    habitSortOrders: [1],
  },
  {
    name: 'Writing',
    color: '#5B7BC0',
    timeOfDay: '07:55',
    durations: [20, 25, 35],
    rate: 0.55,
    habitSortOrders: [],
  },
];

function buildSession(template, { focusAreaId, date, ageInDays, timeZone }) {
  const { timeOfDay, durations } = template;
  const wallClockTime = new Date(`${date}T${timeOfDay}Z`);
  const durationIndex = Math.floor(getPseudoRandom(timeOfDay, ageInDays) * durations.length);
  const times = buildSessionTimes({
    startTime: wallClockTime.getTime() - tzOffset(timeZone, wallClockTime) * MINUTE_MS,
    durationMs: durations[durationIndex] * MINUTE_MS,
    pausedSeconds: 0,
  });
  return { id: randomUUID(), focusAreaId, date, ...times };
}

function buildSessions(template, { focusAreaId, dates, today, timeZone }) {
  return dates
    .map((date) => ({ date, ageInDays: countDaysBetween(date, today) }))
    .filter(({ ageInDays }) => getPseudoRandom(template.name, ageInDays) < template.rate)
    .map((day) => buildSession(template, { ...day, focusAreaId, timeZone }))
    .filter(({ endedAt }) => Date.parse(endedAt) <= Date.now());
}

export async function seedMember(trx, { user, profile, chapters, today }) {
  const { timeZone } = profile;
  const dates = listDates(chapters[0].startDate, today);

  for (const template of TEMPLATES) {
    const focusAreaId = randomUUID();
    const focusArea = {
      id: focusAreaId,
      name: fitText(template.name, TEXT_LIMITS.focusAreaName, profile),
      color: template.color,
      archived: false,
    };
    const sessions = buildSessions(template, { focusAreaId, dates, today, timeZone });

    await insertSyncedRows(trx, { table: 'focus_areas', user, rows: [focusArea] });
    await insertSyncedRows(trx, { table: 'deep_work_sessions', user, rows: sessions });
    await trx('habits')
      .where({ userId: user.id })
      .whereIn('sortOrder', template.habitSortOrders)
      .update({ focusAreaId });
  }
}
