import { LIST_RULES } from '@daystone/domain/identityLists';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { getListFullMessage, LIST_CONTENT } from './listContent';

/** `form` is the result of useNewItemForm. */
export function NewItemField({ form }) {
  const { fieldLabel, placeholder, noun } = LIST_CONTENT[form.section];
  if (form.isFull) {
    return (
      <Text variant="smallMedium" color="accentText">
        {getListFullMessage(form.section)}
      </Text>
    );
  }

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
