import { getPromptIndex } from '@daystone/domain/chapters';
import { buildPromptIdQuery, findChapterByDate } from '../../../db/journal.js';
import { upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError } from '../../../errors.js';
import { dateTimeSchema, uuidSchema } from '../../../schemas/common.js';
import { journalEntrySchema } from '../../../schemas/journal.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { updateConflicts } from '../../journalConflicts.js';

async function getEntryChapter(trx, { user, key: { date }, storedRow, localDate }) {
  // A stored entry stays editable after its writer has moved west, to an earlier local date.
  if (date > localDate && !storedRow) {
    throw new BadRequestError('JOURNAL_DATE_IN_FUTURE', `date ${date} is after ${localDate}`);
  }
  const chapter = await findChapterByDate(trx, { userId: user.id, date });
  if (!chapter) {
    const message = `date ${date} is before Chapter 1`;
    throw new BadRequestError('JOURNAL_DATE_BEFORE_FIRST_CHAPTER', message);
  }
  return chapter;
}

async function saveEntry(trx, change) {
  const { date, mode, body, draftId } = change.data;
  const chapter = await getEntryChapter(trx, change);
  const promptId =
    mode === 'prompt' ? buildPromptIdQuery(trx, getPromptIndex(chapter, date)) : null;

  await updateConflicts(trx, change, change.storedRow);
  await upsertSyncedRow(trx, {
    ...change,
    fields: { mode, body, draftId, promptId, chapterId: chapter.id, deviceId: change.deviceId },
  });
}

export default {
  type: 'journalEntry',
  table: 'journal_entries',
  keyFields: ['date'],
  ...allowIgnoredFields(journalEntrySchema, { id: uuidSchema, updatedAt: dateTimeSchema }),
  // The app recognises a queued edit by its draftId, so a confirmed record must not have one.
  dataFields: ['date', 'mode', 'body', 'chapterId', 'promptId'],
  pageCost: 10,
  save: saveEntry,
  onSuperseded: (trx, change) => updateConflicts(trx, change, change.data),
};
