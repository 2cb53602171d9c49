import { range } from 'es-toolkit';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { durationsMs, radii } from '../../../styles/layout';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { Logo } from '../../common/Logo';

const SIZE = 160;
const CENTER = SIZE / 2;
const RAY_COUNT = 24;

const ENTRANCE_STYLE = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.6 }, { rotate: '-20deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDelay: durationsMs.fast,
  animationDuration: durationsMs.slow,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
};

/** The logo inside expanding rays, for a hero card. */
export function CelebrationArtwork() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.rays, !useReducedMotion() && ENTRANCE_STYLE]}>
        <Svg width={SIZE} height={SIZE}>
          {range(RAY_COUNT).map((index) => (
            <Line
              key={index}
              x1={CENTER}
              x2={CENTER}
              y1={index % 2 === 0 ? 3 : 12}
              y2={18}
              stroke={index % 2 === 0 ? colors.accent : colors.accentStrong}
              strokeWidth={3.5}
              strokeLinecap="round"
              transform={`rotate(${(360 / RAY_COUNT) * index} ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <View style={styles.disc}>
        <Logo size={68} color="onHero" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  rays: { position: 'absolute' },
  disc: { padding: 18, borderRadius: radii.pill, backgroundColor: colors.heroOverlay },
}));
