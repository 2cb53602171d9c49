import { mergeEntryBodies } from '@daystone/domain/journal';
import { isBlank } from '@daystone/domain/text';
import { closeChapter, updateChapterIntention } from '../api/chapters';
import { getTimeZone } from '../utils/timeZone';
import { openDraft, saveDraft } from './journalDrafts';
import { selectActiveChapter, selectChapters } from './selectors';

export function selectChapter(state, chapterId) {
  return selectChapters(state).find(({ id }) => id === chapterId);
}

export function getClosingDraftName(chapterId) {
  return `closingDraft/${chapterId}`;
}

/** Returns 1 while the close flow of the active chapter holds text, and otherwise 0. */
export function selectClosingDraftCount(state) {
  const chapter = selectActiveChapter(state);
  const draft = chapter && state.localValues[getClosingDraftName(chapter.id)];
  return draft && !isBlank(draft.reflection + draft.nextIntention) ? 1 : 0;
}

export async function saveIntention(account, chapterId, intention) {
  await updateChapterIntention(account.api, chapterId, { intention });
  await account.synchronize();
}

/** Drains the outbox first, because the server snapshots the identity when the chapter closes. */
export async function submitChapterClosing(account, chapterId, closing) {
  await account.synchronize();
  await closeChapter(account.api, chapterId, { ...closing, timeZone: getTimeZone() });
  await account.synchronize();
}

/** Appends `reflection` to the entry of `date` unless it is there. Resolves to whether it is stored. */
export async function addReflectionToJournal(account, { reflection, date }) {
  const entryDraft = openDraft(account.store.getState(), date);
  if (entryDraft.body.includes(reflection.trim())) return true;
  return saveDraft(account, { ...entryDraft, body: mergeEntryBodies(entryDraft.body, reflection) });
}
