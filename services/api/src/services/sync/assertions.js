import { countSyncedRows, findSyncedRow } from '../../db/syncedRows.js';
import { ConflictError, NotFoundError } from '../../errors.js';

/** Rejects a change that would raise the user's number of unarchived rows above `limit`. */
export async function assertActiveLimit(trx, { table, user, data, storedRow }, { limit, code }) {
  const isAlreadyActive = storedRow !== undefined && !storedRow.archived;
  if (data.archived || isAlreadyActive) return;

  const criteria = { archived: false };
  if ((await countSyncedRows(trx, { table, userId: user.id, criteria })) >= limit) {
    throw new ConflictError(code, `User ${user.id} has ${limit} unarchived rows in ${table}`);
  }
}

export async function assertFocusAreaExists(trx, { userId, focusAreaId }) {
  const row = await findSyncedRow(trx, { table: 'focus_areas', userId, key: { id: focusAreaId } });
  if (!row) {
    throw new NotFoundError('FOCUS_AREA_NOT_FOUND', `Focus area ${focusAreaId} does not exist`);
  }
}
