import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const PARTICLE_COUNT = 10;

const ENTRANCE_STYLE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: -24 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: durationsMs.medium,
  animationTimingFunction: 'ease-out',
};

const PARTICLE_STYLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const rotate = `${(360 / PARTICLE_COUNT) * index}deg`;
  return {
    animationName: {
      from: { opacity: 1, transform: [{ rotate }, { translateY: 20 }] },
      to: { opacity: 0, transform: [{ rotate }, { translateY: 44 }] },
    },
    animationDelay: durationsMs.medium,
    animationDuration: durationsMs.slow,
  };
});

export function CelebrationBanner({ icon, title, message }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const isMotionEnabled = !useReducedMotion();

  return (
    <Animated.View style={[styles.banner, { top }, isMotionEnabled && ENTRANCE_STYLE]}>
      <Card variant="accent" style={styles.card}>
        <View style={styles.iconCircle}>
          {isMotionEnabled &&
            PARTICLE_STYLES.map((style, index) => (
              <Animated.View key={index} style={[styles.particle, style]} />
            ))}
          <Icon name={icon} color="accent" size={24} />
        </View>
        <Column isFlexible>
          <Text variant="heading" color="onAccent">
            {title}
          </Text>
          <Text variant="small" color="onAccentMuted">
            {message}
          </Text>
        </Column>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px ${colors.shadowStrong}`,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
  },
  particle: {
    position: 'absolute',
    width: 4,
    height: 10,
    borderRadius: radii.pill,
    opacity: 0,
    backgroundColor: colors.white,
  },
}));
