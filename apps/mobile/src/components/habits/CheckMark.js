import { View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { palettes } from '../../styles/colors';
import { durationsMs, radii } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theme';

const SIZE = 28;

const SPRING_TRANSITION = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: durationsMs.medium,
  transitionTimingFunction: cubicBezier(0.34, 1.8, 0.64, 1),
};

/** The drawing of a checkbox, without its behaviour. */
export function CheckMark({ isChecked, isOnAccent = false }) {
  const styles = useStyles();
  const theme = useTheme();
  // The amber gradient is the same in both themes.
  const colors = isOnAccent ? palettes.light : theme.colors;
  const stateStyle = { opacity: isChecked ? 1 : 0, transform: [{ scale: isChecked ? 1 : 0.4 }] };

  return (
    <View aria-hidden>
      <View
        style={[styles.outline, isOnAccent && styles.outlineOnAccent, isChecked && styles.hidden]}
      />
      <Animated.View style={[styles.mark, stateStyle, !useReducedMotion() && SPRING_TRANSITION]}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 28 28">
          <Circle cx={14} cy={14} r={14} fill={colors.success} />
          <Path
            d="M8.5 14.5l3.7 3.7 7.3-7.9"
            fill="none"
            stroke={colors.surface}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  outlineOnAccent: { borderColor: colors.onAccentMuted, backgroundColor: colors.white },
  hidden: { opacity: 0 },
  mark: { position: 'absolute' },
}));
