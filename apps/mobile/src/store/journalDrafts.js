// A draft is what the editor holds: `{ date, mode, body, baseUpdatedAt, draftId }`. Writing that is
// not the entry of its date is kept in one of two forms:
// - a local draft could not be queued, and is loaded again when the editor opens;
// - a recovered text lost a conflict or was rejected by the server, and the editor offers it.

import { isWrittenEntry } from '@daystone/domain/activity';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { sanitizeText, validateText } from '@daystone/domain/text';
import { randomUUID } from 'expo-crypto';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectEntry, selectIsWritten } from './journal';
import { selectRecord, selectRecords } from './selectors';

const type = 'journalEntry';
const LOCAL_DRAFT_PREFIX = 'journalDraft/';
const REJECTED_DRAFT_PREFIX = `rejectedDraft/${type}/`;

function listDrafts(localValues, prefix) {
  return Object.entries(localValues)
    .filter(([name, draft]) => name.startsWith(prefix) && isWrittenEntry(draft))
    .map(([name, draft]) => ({ ...draft, id: name }));
}

const listLocalDrafts = memoizeByIdentity((values) => listDrafts(values, LOCAL_DRAFT_PREFIX));
const listRejectedDrafts = memoizeByIdentity((values) =>
  listDrafts(values, REJECTED_DRAFT_PREFIX).map((draft) => ({ ...draft, isRejected: true })),
);

export function selectLocalDrafts(state) {
  return listLocalDrafts(state.localValues);
}

export function selectRejectedDrafts(state) {
  return listRejectedDrafts(state.localValues);
}

export function selectConflicts(state) {
  return selectRecords(state, 'journalConflict');
}

/** Counts the texts that exist only on this phone and are not in the outbox. */
export function selectLocalDraftCount(state) {
  return selectLocalDrafts(state).length + selectRejectedDrafts(state).length;
}

export function selectLocalDraft(state, date) {
  return state.localValues[LOCAL_DRAFT_PREFIX + date];
}

/**
 * Returns the draft that the editor starts from. `baseUpdatedAt` and `draftId` are fixed here, or
 * inherited from a queued edit; the server never returns them in a confirmed record.
 */
export function openDraft(state, date) {
  const localDraft = selectLocalDraft(state, date);
  if (localDraft) return localDraft;

  const record = selectRecord(state, type, { date });
  const { mode, body } = selectEntry(state, date) ?? { mode: 'prompt', body: '' };
  if (record?.data.draftId) return { ...record.data, mode, body };
  return { date, mode, body, baseUpdatedAt: record?.updatedAt ?? null, draftId: randomUUID() };
}

/** Returns whether the entry of the draft's date has the draft's text. Blank text is no entry. */
export function selectIsEntryBody(state, draft) {
  const entry = selectEntry(state, draft.date);
  return entry ? entry.body === sanitizeText(draft.body) : !isWrittenEntry(draft);
}

async function queueEdit(account, draft) {
  if (!isWrittenEntry(draft) && !selectIsWritten(account.store.getState(), draft.date)) return true;
  const data = { ...draft, body: sanitizeText(draft.body) };
  return account.commitMutation([{ type, data }], { isAutosave: true });
}

/** Lists the `[name, value]` pairs of the local values that hold earlier text of `draft`. */
function listEarlierCopies({ localValues }, { draftId }) {
  return Object.entries(localValues).filter(([, value]) => value.draftId === draftId);
}

/**
 * Queues `draft` as the entry of its date; an empty body deletes the entry. An over-long draft is
 * stored as the local draft instead. Resolves to whether the text reached the phone's storage.
 */
export async function saveDraft(account, draft) {
  const localDraftName = LOCAL_DRAFT_PREFIX + draft.date;
  if (validateText(draft.body, TEXT_LIMITS.journalBody) === 'TOO_LONG') {
    return account.setLocalValue(localDraftName, draft);
  }

  const earlierCopies = listEarlierCopies(account.store.getState(), draft);
  if (!(await queueEdit(account, draft))) {
    // A local value stays in memory even when its write fails too.
    await account.setLocalValue(localDraftName, draft);
    return false;
  }
  for (const [name, copy] of earlierCopies) {
    const isReplaced = account.store.getState().localValues[name] !== copy;
    if (!isReplaced) await account.setLocalValue(name, null);
  }
  return true;
}

export function discardRecoveredText(account, { id, isRejected }) {
  if (isRejected) return account.setLocalValue(id, null);
  return account.commitMutation([{ type: 'journalConflict', deleted: true, data: { id } }]);
}
