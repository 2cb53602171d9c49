// Fields of the form that an enclosing EditorScreen provides. `name` is a key of its values.

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { getTextError } from '../../utils/textErrors';
import { Card } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/Stack';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export function FormSection({ title, children }) {
  return (
    <Card style={styles.section}>
      <Text role="heading" variant="overline" color="accentText">
        {title}
      </Text>
      {children}
    </Card>
  );
}

/** `getError(text)` is a further check after `limit`; it returns a message or null. */
export function FormTextField({ name, limit, requiredMessage, getError, ...fieldProps }) {
  const validate = (text) =>
    (limit && getTextError(text, limit, requiredMessage)) ?? getError?.(text) ?? true;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { validate } });

  return (
    <TextField
      ref={ref}
      value={value}
      limit={limit}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

export function FormChips({ name, label, values, formatValue }) {
  const { field } = useController({ name });
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="smallStrong">{label}</Text>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            label={formatValue(value)}
            variant="muted"
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function FormSwitch({ name, ...rowProps }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
