import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accentText',
  isCompact = false,
  isDisabled = false,
  onPress,
  style,
}) {
  return (
    <Touchable
      label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
