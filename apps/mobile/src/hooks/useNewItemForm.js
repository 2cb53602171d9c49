import { isListFull } from '@daystone/domain/identityLists';
import { isBlank } from '@daystone/domain/text';
import { useState } from 'react';
import { getItemTextError } from '../components/identity/listContent';
import { selectIdentity } from '../store/identity';
import { useAccountState } from './useAccount';
import { useLocalValue } from './useLocalValue';

/**
 * The state of a field that adds to the identity list `section`. Its text is kept in the local
 * value `draftName` until `add(text)` resolves to true.
 */
export function useNewItemForm({ section, draftName, add }) {
  const otherItems = useAccountState(selectIdentity)[section];
  const isFull = isListFull(section, otherItems);
  const [text, setText] = useLocalValue(draftName, '');
  const [error, setError] = useState(null);

  function changeText(value) {
    setError(null);
    setText(value || null);
  }

  /** Resolves to whether the item was added. */
  async function submit() {
    const textError = getItemTextError(text, { section, otherItems });
    setError(textError);
    if (textError) return false;

    const [isStored] = await Promise.all([add(text), setText(null)]);
    if (!isStored) await setText(text);
    return isStored;
  }

  /** Adds any text that is still in the field. Resolves to false when it could not be added. */
  async function submitPendingText() {
    return isFull || isBlank(text) || submit();
  }

  return { section, text, error, isFull, changeText, submit, submitPendingText };
}
