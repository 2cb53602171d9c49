import { JOURNAL_AUTOSAVE_INTERVAL_MS, MAX_JOURNAL_DRAFT_LENGTH } from '@daystone/domain/journal';
import { useState } from 'react';
import {
  openDraft,
  saveDraft,
  selectLocalDraft,
  selectRejectedDrafts,
} from '../store/journalDrafts';
import { useAccount, useAccountState } from './useAccount';
import { useAutosave } from './useAutosave';
import { useServices } from './useServices';

const OVERSIZED_TEXT_MESSAGE = 'That’s far more than one entry holds, so it wasn’t added.';

function getSaveStatus({ draft, lastSave, hasLocalDraft, isRejected }) {
  if (draft !== lastSave.draft) return 'saving';
  if (!lastSave.isStored) return 'failed';
  return hasLocalDraft || isRejected ? 'draft' : 'saved';
}

/**
 * Holds the editor's draft for `date` and autosaves it. The draft is read from the store once, so
 * text that arrives later never replaces it. `saveStatus` is 'saving', 'saved', 'failed', or 'draft'
 * when the text is stored on this phone but is not the entry.
 */
export function useJournalDraft(date) {
  const account = useAccount();
  const { snackbar } = useServices();
  const [draft, setDraft] = useState(() => openDraft(account.store.getState(), date));
  const [lastSave, setLastSave] = useState({ draft, isStored: true });
  const hasLocalDraft = useAccountState((state) => selectLocalDraft(state, date) !== undefined);
  const isRejected = useAccountState(selectRejectedDrafts).some(
    ({ draftId, body }) => draftId === draft.draftId && body === draft.body,
  );

  const { scheduleSave, flush } = useAutosave(async (nextDraft) => {
    const isStored = await saveDraft(account, nextDraft);
    setLastSave({ draft: nextDraft, isStored });
    return isStored;
  }, JOURNAL_AUTOSAVE_INTERVAL_MS);

  /** Returns whether the change was accepted. */
  function changeDraft(fields) {
    const nextDraft = { ...draft, ...fields };
    if (nextDraft.body.length > MAX_JOURNAL_DRAFT_LENGTH) {
      snackbar.show({ text: OVERSIZED_TEXT_MESSAGE });
      return false;
    }
    setDraft(nextDraft);
    scheduleSave(nextDraft);
    return true;
  }

  /** Changes the draft and saves it at once. Resolves to whether the change was stored. */
  async function commitDraft(fields) {
    return changeDraft(fields) && flush();
  }

  const saveStatus = getSaveStatus({ draft, lastSave, hasLocalDraft, isRejected });
  return { draft, saveStatus, changeDraft, commitDraft };
}
