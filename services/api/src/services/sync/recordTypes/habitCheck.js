import { countDaysBetween } from '@daystone/domain/dates';
import { MAX_CHECKS_PER_DATE } from '@daystone/domain/limits';
import { CHECK_WINDOW_DAYS, isWithinCheckWindow } from '@daystone/domain/schedule';
import { findCheckContext } from '../../../db/habitChecks.js';
import { decreaseScores, increaseScores } from '../../../db/leaderboardScores.js';
import { updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError, ConflictError, NotFoundError } from '../../../errors.js';
import { buildObjectSchema, countSchema, dateSchema, uuidSchema } from '../../../schemas/common.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { setUserFields } from '../../users.js';

const dataSchema = buildObjectSchema(
  { habitId: uuidSchema, date: dateSchema },
  { xpAwarded: { ...countSchema, description: 'Set by the server; a sent value is ignored' } },
);

/** Validates what saving and removing have in common and returns the check's context. */
async function getValidCheckContext(trx, { user, key, localDate }) {
  const { habitId, date } = key;
  const context = await findCheckContext(trx, { userId: user.id, habitId, date });
  if (!context) throw new NotFoundError('HABIT_NOT_FOUND', `Habit ${habitId} does not exist`);
  if (!isWithinCheckWindow(date, localDate)) {
    const message = `date ${date} is not ${localDate} or one of the ${CHECK_WINDOW_DAYS} days before`;
    throw new BadRequestError('CHECK_OUTSIDE_WINDOW', message);
  }
  const { firstChapterStartDate } = context;
  if (!firstChapterStartDate || countDaysBetween(date, firstChapterStartDate) > CHECK_WINDOW_DAYS) {
    const message = `date ${date} is over ${CHECK_WINDOW_DAYS} days before Chapter 1`;
    throw new BadRequestError('CHECK_BEFORE_FIRST_CHAPTER', message);
  }
  return context;
}

function isChecked(storedRow) {
  return storedRow !== undefined && !storedRow.deleted;
}

async function saveCheck(trx, change) {
  const { user, key, storedRow } = change;
  const { xp, dateCheckCount } = await getValidCheckContext(trx, change);
  if (isChecked(storedRow)) {
    // Only updatedAt advances, so that an older removal from another phone loses.
    await updateSyncedRow(trx, { ...change, fields: {} });
    return;
  }
  if (dateCheckCount >= MAX_CHECKS_PER_DATE) {
    throw new ConflictError('CHECK_LIMIT', `date ${key.date} has ${MAX_CHECKS_PER_DATE} checks`);
  }

  const receivedAt = new Date();
  await upsertSyncedRow(trx, { ...change, fields: { xpAwarded: xp, receivedAt } });
  await increaseScores(trx, { userId: user.id, date: key.date, xp, receivedAt });
  setUserFields(user, { xpTotal: user.xpTotal + xp });
}

async function removeCheck(trx, change) {
  const { user, key, storedRow } = change;
  await getValidCheckContext(trx, change);

  // The tombstone is written even without a check, so that an older check from another phone loses.
  const fields = { deleted: true, xpAwarded: 0, receivedAt: new Date() };
  await upsertSyncedRow(trx, { ...change, fields });
  if (!isChecked(storedRow)) return;

  await decreaseScores(trx, { userId: user.id, date: key.date, xp: storedRow.xpAwarded });
  setUserFields(user, { xpTotal: user.xpTotal - storedRow.xpAwarded });
}

export default {
  type: 'habitCheck',
  table: 'habit_checks',
  keyFields: ['habitId', 'date'],
  ...allowIgnoredFields(dataSchema, { id: uuidSchema }),
  save: saveCheck,
  remove: removeCheck,
};
