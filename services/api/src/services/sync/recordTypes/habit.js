import { MAX_ACTIVE_HABITS } from '@daystone/domain/limits';
import { buildScheduleHistory } from '@daystone/domain/schedule';
import { normalizeLine } from '@daystone/domain/text';
import { DEFAULT_HABIT_XP } from '@daystone/domain/xp';
import { countSyncedRows, updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError, ConflictError } from '../../../errors.js';
import { habitSchema } from '../../../schemas/habit.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { assertActiveLimit, assertFocusAreaExists } from '../assertions.js';

function assertAscendingDates(scheduleHistory) {
  const isAscending = scheduleHistory.every(
    ({ startDate }, index) => index === 0 || scheduleHistory[index - 1].startDate < startDate,
  );
  if (!isAscending) {
    throw new BadRequestError('INVALID_MUTATION', 'scheduleHistory must ascend by startDate');
  }
}

async function saveHabit(trx, change) {
  const { user, data, storedRow, localDate } = change;
  const scheduleHistory =
    data.scheduleHistory ??
    buildScheduleHistory({ ...data, scheduleHistory: storedRow?.scheduleHistory }, localDate);

  assertAscendingDates(scheduleHistory);
  await assertActiveLimit(trx, change, { limit: MAX_ACTIVE_HABITS, code: 'HABIT_LIMIT' });
  if (data.focusAreaId) {
    await assertFocusAreaExists(trx, { userId: user.id, focusAreaId: data.focusAreaId });
  }

  const fields = {
    ...data,
    name: normalizeLine(data.name),
    scheduleHistory: JSON.stringify(scheduleHistory),
    xp: storedRow?.xp ?? DEFAULT_HABIT_XP,
  };
  await upsertSyncedRow(trx, { ...change, fields });
}

async function removeHabit(trx, change) {
  const { user, key } = change;
  const criteria = { habitId: key.id };
  const checkCount = await countSyncedRows(trx, {
    table: 'habit_checks',
    userId: user.id,
    criteria,
  });
  if (checkCount > 0) {
    throw new ConflictError('HABIT_HAS_CHECKS', `Habit ${key.id} has ${checkCount} checks`);
  }
  await updateSyncedRow(trx, { ...change, fields: { deleted: true } });
}

export default {
  type: 'habit',
  table: 'habits',
  keyFields: ['id'],
  ...allowIgnoredFields(habitSchema),
  save: saveHabit,
  remove: removeHabit,
};
