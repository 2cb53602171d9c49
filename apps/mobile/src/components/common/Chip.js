import { View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * With `isSelected` set it is a radio option, otherwise a button. `variant` is 'surface' on the screen
 * background and 'muted' on a card.
 */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  dotColor,
  isSelected,
  isDisabled = false,
  variant = 'surface',
  onPress,
}) {
  const styles = useStyles();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          styles[variant],
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <Icon name={icon} color={foreground} size={16} />}
        <Text variant="smallMedium" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips over as many lines as they need. */
export function ChipGroup({ style, children }) {
  return <View style={[useStyles().group, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minWidth: sizes.touchTarget,
    borderRadius: radii.card,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: 0.5 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
