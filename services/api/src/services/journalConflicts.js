import { randomUUID } from 'node:crypto';
import { isBlank } from '@daystone/domain/text';
import { listDraftConflictIds } from '../db/journal.js';
import { updateSyncedRow, upsertSyncedRow } from '../db/syncedRows.js';

const table = 'journal_conflicts';

/** Returns whether the edit was made without seeing different text that another phone stored. */
function isConflicting({ data, storedRow, deviceId }) {
  return (
    storedRow !== undefined &&
    Date.parse(data.baseUpdatedAt) !== storedRow.updatedAt.getTime() &&
    storedRow.deviceId !== deviceId &&
    storedRow.body !== data.body
  );
}

/** The tombstone keeps no text. */
export async function removeConflict(trx, { user, key, updatedAt }) {
  await updateSyncedRow(trx, { table, user, key, updatedAt, fields: { deleted: true, body: '' } });
}

/** An edit continues its draft, so an earlier text of that draft no longer needs to be kept. */
async function removeDraftConflicts(trx, { user, data, updatedAt }) {
  const { date, draftId } = data;
  if (draftId === null) return;
  for (const id of await listDraftConflictIds(trx, { userId: user.id, date, draftId })) {
    await removeConflict(trx, { user, key: { id }, updatedAt });
  }
}

/**
 * Updates the conflicts for the journal entry `change`. `losingVersion` is whichever of its `data`
 * and `storedRow` does not end up as the entry.
 */
export async function updateConflicts(trx, change, losingVersion) {
  await removeDraftConflicts(trx, change);
  if (!isConflicting(change) || isBlank(losingVersion.body)) return;

  const { date, body, draftId } = losingVersion;
  await upsertSyncedRow(trx, {
    table,
    user: change.user,
    key: { id: randomUUID() },
    fields: { date, body, draftId },
    updatedAt: change.updatedAt,
  });
}
