import { View } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Gradient } from './Gradient';

/** `variant` is 'surface', 'hero' (use onHero text) or 'accent' (use onAccent text). */
export function Card({ variant = 'surface', style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (variant === 'surface') return <View style={cardStyle} {...viewProps} />;
  return <Gradient variant={variant} style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...roundCorners(radii.card), padding: spacing.base, gap: spacing.sm },
  surface: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  hero: { borderRadius: radii.hero, padding: spacing.lg, gap: spacing.md },
}));
