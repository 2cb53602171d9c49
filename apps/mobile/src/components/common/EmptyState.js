import { View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** The artwork is `icon`, or the logo without one. `action` holds Button props. */
export function EmptyState({ icon, title, message, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.artwork}>
        {icon ? (
          <View style={styles.iconCircle}>
            <Icon name={icon} color="accentText" size={42} />
          </View>
        ) : (
          <Logo size={84} color="textMuted" />
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.base,
  },
  artwork: {
    width: 132,
    height: 132,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 92,
    height: 92,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 200 },
}));
