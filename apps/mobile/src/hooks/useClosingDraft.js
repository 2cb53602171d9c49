import { useState } from 'react';
import { getClosingDraftName } from '../store/chapters';
import { useAutosave } from './useAutosave';
import { useLocalValue } from './useLocalValue';

const AUTOSAVE_INTERVAL_MS = 500;
const EMPTY_DRAFT = { rating: null, reflection: '', nextIntention: '' };

/** The answers of the close flow for `chapterId`, stored on the phone as they are entered. */
export function useClosingDraft(chapterId) {
  const [storedDraft, storeDraft] = useLocalValue(getClosingDraftName(chapterId), EMPTY_DRAFT);
  const [draft, setDraft] = useState(storedDraft);
  const { scheduleSave } = useAutosave(storeDraft, AUTOSAVE_INTERVAL_MS);

  function updateDraft(fields) {
    const nextDraft = { ...draft, ...fields };
    setDraft(nextDraft);
    scheduleSave(nextDraft);
  }

  return { draft, updateDraft, removeStoredDraft: () => scheduleSave(null) };
}
