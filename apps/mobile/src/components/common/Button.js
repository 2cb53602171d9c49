import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, roundCorners, sizes, spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** 'secondary' is for the screen background, 'muted' for a card, and 'on…' for a gradient card. */
const VARIANTS = {
  primary: { foreground: 'onAccent' },
  secondary: { foreground: 'text', background: 'surface' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  destructive: { foreground: 'error', background: 'errorSurface' },
  onHero: { foreground: 'onHero', background: 'heroOverlay' },
  onAccent: { foreground: 'onHero', background: 'ink' },
  white: { foreground: 'black', background: 'white' },
};

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const faceStyle = [styles.face, isCompact && styles.compact, isDisabled && styles.disabled];
  const content = (
    <>
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isCompact ? 17 : 20} />}
      <Text
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  return (
    <Touchable
      label={accessibilityLabel}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={style}
    >
      {background ? (
        <View style={[faceStyle, { backgroundColor: colors[background] }]}>{content}</View>
      ) : (
        <Gradient variant="accent" style={faceStyle}>
          {content}
        </Gradient>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    ...roundCorners(radii.control),
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
