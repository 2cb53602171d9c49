import { countDaysBetween, getDateInTimeZone, isCalendarDate } from '@daystone/domain/dates';
import { calculateSessionMinutes, validateSessionMinutes } from '@daystone/domain/deepWork';
import { updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError } from '../../../errors.js';
import {
  buildObjectSchema,
  countSchema,
  dateSchema,
  dateTimeSchema,
  uuidSchema,
} from '../../../schemas/common.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { assertFocusAreaExists } from '../assertions.js';

const dataSchema = buildObjectSchema(
  { id: uuidSchema, focusAreaId: uuidSchema, startedAt: dateTimeSchema, endedAt: dateTimeSchema },
  {
    pausedSeconds: { ...countSchema, default: 0 },
    date: {
      ...dateSchema,
      description: 'Defaults to the date of startedAt in the mutation’s timeZone',
    },
    minutes: { ...countSchema, description: 'Set by the server; a sent value is ignored' },
  },
);

/** In every time zone, the local date is within one day of the UTC date. */
function assertStartDate(date, startedAt) {
  const offsetInDays = countDaysBetween(getDateInTimeZone(startedAt, 'UTC'), date);
  if (isCalendarDate(date) && Math.abs(offsetInDays) <= 1) return;
  throw new BadRequestError(
    'INVALID_MUTATION',
    `date ${date} does not match startedAt ${startedAt}`,
  );
}

async function saveSession(trx, change) {
  const { user, data, timeZone } = change;
  const date = data.date ?? getDateInTimeZone(data.startedAt, timeZone);
  const minutes = calculateSessionMinutes(data);

  const errorCode = validateSessionMinutes(minutes);
  if (errorCode) throw new BadRequestError(errorCode, `Session ${data.id} has ${minutes} minutes`);
  assertStartDate(date, data.startedAt);
  // A tombstone passes, so a session survives the deletion of its focus area on another device.
  await assertFocusAreaExists(trx, { userId: user.id, focusAreaId: data.focusAreaId });

  const instants = { startedAt: new Date(data.startedAt), endedAt: new Date(data.endedAt) };
  await upsertSyncedRow(trx, { ...change, fields: { ...data, ...instants, date, minutes } });
}

export default {
  type: 'deepWorkSession',
  table: 'deep_work_sessions',
  keyFields: ['id'],
  ...allowIgnoredFields(dataSchema),
  save: saveSession,
  remove: (trx, change) => updateSyncedRow(trx, { ...change, fields: { deleted: true } }),
};
