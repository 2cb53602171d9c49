import { radii, sizes } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'plain', or 'surface' for a filled circle. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  color = 'text',
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && styles.surface,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={variant === 'surface' ? 22 : 24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  disabled: { opacity: 0.35 },
}));
