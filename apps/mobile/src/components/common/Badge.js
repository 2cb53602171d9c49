import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, accessibilityLabel = label, icon, isMuted = false }) {
  const styles = useStyles();
  const color = isMuted ? 'textMuted' : 'accentText';
  return (
    <Row
      gap="xs"
      accessible
      aria-label={accessibilityLabel}
      style={[styles.badge, isMuted && styles.muted]}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text
        variant="captionStrong"
        color={color}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
  muted: { backgroundColor: colors.surfaceMuted },
}));
