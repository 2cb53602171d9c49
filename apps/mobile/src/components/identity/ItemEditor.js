import { getItemText, LIST_RULES, normalizeItemText } from '@daystone/domain/identityLists';
import { useState } from 'react';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { useRemoveIdentityItem } from '../../hooks/useRemoveIdentityItem';
import { selectIdentity, updateItem } from '../../store/identity';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { AutosavedField } from './AutosavedField';
import { getItemTextError, LIST_CONTENT } from './listContent';

function ItemTextField({ section, item, ...fieldProps }) {
  const account = useAccount();
  const { textField, textLimit } = LIST_RULES[section];
  const otherItems = useAccountState(selectIdentity)[section].filter(({ id }) => id !== item.id);
  const getError = (text) => getItemTextError(text, { section, otherItems });
  const [initialText] = useState(getItemText(item));

  function saveText(text) {
    const fields = { [textField]: text };
    return updateItem(account, { section, itemId: item.id, fields }, { isAutosave: true });
  }

  const autosave = useAutosavedText({
    savedText: getItemText(item),
    draftName: `identityItemDraft/${item.id}`,
    // Clearing the field restores initialText instead of leaving an autosaved fragment of it.
    normalize: (text) => normalizeItemText(text) || initialText,
    isValid: (text) => getError(text) === null,
    save: saveText,
  });

  return (
    <AutosavedField
      autosave={autosave}
      limit={textLimit}
      error={getError(autosave.text)}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}

/**
 * The editor of one role or pattern. `fieldProps` go to its text field, `children` edit its links,
 * and `onDone` and `onDelete` leave the screen.
 */
export function ItemEditor({ section, item, title, fieldProps, onDone, onDelete, children }) {
  const removeWithUndo = useRemoveIdentityItem(section);

  function deleteItem() {
    onDelete();
    removeWithUndo(item);
  }

  const deleteButton = (
    <IconButton
      label={`Delete ${LIST_CONTENT[section].noun}`}
      icon="trash-outline"
      color="error"
      onPress={deleteItem}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} isModal action={deleteButton} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ItemTextField key={item.id} section={section} item={item} {...fieldProps} />
      {children}
    </Screen>
  );
}
