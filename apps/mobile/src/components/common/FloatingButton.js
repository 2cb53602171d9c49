import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Pass it to Screen's `floatingButton`, which positions it and keeps content clear of it. */
export function FloatingButton({ label, icon = 'add', isDisabled = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Gradient variant="accent" style={[styles.face, isDisabled && styles.disabled]}>
        <Icon name={icon} color="onAccent" size={22} />
        <Text variant="bodyStrong" color="onAccent">
          {label}
        </Text>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: `0 6px 16px ${colors.shadowStrong}`,
  },
  face: {
    minHeight: sizes.button,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  disabled: { opacity: 0.5 },
}));
