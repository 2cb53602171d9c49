import { LIST_RULES } from '@daystone/domain/identityLists';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { LIST_CONTENT } from './listContent';

/** `form` is the result of useNewItemForm. */
export function NewItemField({ form }) {
  const { fieldLabel, placeholder, noun } = LIST_CONTENT[form.section];
  return (
    <TextField
      label={fieldLabel}
      isLabelHidden
      placeholder={placeholder}
      value={form.text}
      limit={LIST_RULES[form.section].textLimit}
      error={form.error}
      onChangeText={form.changeText}
      onSubmitEditing={form.submit}
      returnKeyType="done"
      trailing={
        <TextButton
          label="Add"
          accessibilityLabel={`Add ${noun}`}
          isDisabled={form.text === ''}
          onPress={form.submit}
        />
      }
    />
  );
}
