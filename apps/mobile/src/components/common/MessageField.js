import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Row } from './Stack';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const CONTROL_SIZE = 50;

function RoundButton({ label, icon, isLoading = false, isDisabled = false, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      onPress={() => onPress()}
    >
      <Gradient variant="accent" style={[styles.button, isDisabled && styles.disabled]}>
        {isLoading ? (
          <ActivityIndicator color={colors.onAccent} aria-hidden />
        ) : (
          <Icon name={icon} color="onAccent" size={22} />
        )}
      </Gradient>
    </Touchable>
  );
}

/**
 * A growing TextField for a screen's footer, beside a round button. `action` is that button's
 * `{ label, icon, isLoading?, isDisabled?, onPress }`.
 */
export function MessageField({ action, ...fieldProps }) {
  return (
    <Row align="flex-end">
      <TextField
        isLabelHidden
        multiline
        style={styles.field}
        boxStyle={styles.box}
        inputStyle={styles.input}
        {...fieldProps}
      />
      <RoundButton {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  box: { borderRadius: CONTROL_SIZE / 2, paddingHorizontal: spacing.base },
  input: { minHeight: CONTROL_SIZE - 2, maxHeight: 114, paddingVertical: 13 },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
