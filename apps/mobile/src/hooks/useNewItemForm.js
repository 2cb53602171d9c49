import { useState } from 'react';
import { getItemTextError } from '../components/identity/listContent';
import { selectIdentity } from '../store/identity';
import { useAccount } from './useAccount';
import { useLocalValue } from './useLocalValue';

/**
 * The state of a field that adds to the identity list `section`. Its text is kept in the local
 * value `draftName` until `add(text)` resolves to true.
 */
export function useNewItemForm({ section, draftName, add }) {
  const account = useAccount();
  const [text, setText] = useLocalValue(draftName, '');
  const [error, setError] = useState(null);

  function changeText(value) {
    setError(null);
    setText(value || null);
  }

  /** Resolves to whether the item was added. */
  async function submit() {
    const otherItems = selectIdentity(account.store.getState())[section];
    const textError = getItemTextError(text, { section, otherItems });
    setError(textError);
    if (textError) return false;

    const [isStored] = await Promise.all([add(text), setText(null)]);
    if (!isStored) await setText(text);
    return isStored;
  }

  return { section, text, error, changeText, submit };
}
