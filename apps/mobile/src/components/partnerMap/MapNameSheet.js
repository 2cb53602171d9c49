import { TEXT_LIMITS } from '@daystone/domain/limits';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { getTextError } from '../../utils/textErrors';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** Asks for an item's name. `onSubmit(name)` resolves to whether it was saved. */
export function MapNameSheet({
  title,
  placeholder,
  hint,
  initialName = '',
  onSubmit,
  isVisible,
  onClose,
}) {
  const { dialogs } = useServices();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const name = draft ?? initialName;

  function changeDraft(text) {
    setDraft(text);
    setError(null);
  }

  function confirmDiscard() {
    return dialogs.confirm({
      title: 'Discard this name?',
      message: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function requestClose() {
    if (name === initialName || (await confirmDiscard())) onClose();
  }

  const { submit: submitName } = useSubmit(async () => {
    // The sheet still takes taps while it fades out.
    if (!isVisible) return;
    const nameError = getTextError(name, TEXT_LIMITS.mapItemName, 'Give it a name.');
    setError(nameError);
    if (!nameError && (await onSubmit(name))) onClose();
  });

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={requestClose}
      onDismissed={() => changeDraft(null)}
    >
      <TextField
        label="Name"
        placeholder={placeholder}
        hint={hint}
        value={name}
        onChangeText={changeDraft}
        onSubmitEditing={() => submitName()}
        limit={TEXT_LIMITS.mapItemName}
        error={error}
        returnKeyType="done"
        autoFocus
      />
      <Button label="Save" onPress={submitName} />
    </Sheet>
  );
}
