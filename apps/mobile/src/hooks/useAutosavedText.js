import { useEffect, useEffectEvent, useState } from 'react';
import { useAutosave } from './useAutosave';
import { useLocalValue } from './useLocalValue';

const AUTOSAVE_INTERVAL_MS = 1000;

/**
 * The state of a field that saves as the user types. It follows `savedText` until he types, and
 * then shows only what he typed. Text that cannot be saved is kept as `{ value }` in the local
 * value `draftName` and is shown again.
 *
 * `normalize(text)` returns the form to store. `isValid` and `save` receive that form, and `save`
 * resolves to whether it was stored. `status` is 'pristine', 'saving', 'saved' or 'unsaved'.
 */
export function useAutosavedText({ savedText, draftName, normalize, isValid, save }) {
  const [draft, setDraft] = useLocalValue(draftName);
  const [typedText, setTypedText] = useState(null);
  const [isSaveScheduled, setIsSaveScheduled] = useState(false);
  const text = typedText ?? draft?.value ?? savedText;
  const canSave = isValid(normalize(text));

  async function persistText(value) {
    setIsSaveScheduled(false);
    if (isValid(normalize(value))) {
      const [isStored] = await Promise.all([save(normalize(value)), setDraft(null)]);
      if (isStored) return;
    }
    await setDraft({ value });
  }

  const { scheduleSave, flush } = useAutosave(persistText, AUTOSAVE_INTERVAL_MS);

  function getStatus() {
    if (isSaveScheduled && canSave) return 'saving';
    if (draft !== null || normalize(text) !== savedText) return 'unsaved';
    return typedText === null ? 'pristine' : 'saved';
  }

  // A later edit from another phone wins the record, so the text typed here becomes a draft.
  const status = getStatus();
  const isSuperseded = status === 'unsaved' && canSave && draft === null;
  const keepDraft = useEffectEvent(() => setDraft({ value: text }));
  useEffect(() => {
    if (isSuperseded) keepDraft();
  }, [isSuperseded]);

  function changeText(value) {
    setTypedText(value);
    setIsSaveScheduled(true);
    scheduleSave(value);
  }

  function retrySave() {
    changeText(text);
    flush();
  }

  function discardDraft() {
    flush();
    setTypedText(null);
    setDraft(null);
  }

  return { text, status, canSave, changeText, retrySave, discardDraft };
}
