import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { range } from 'es-toolkit';
import { useTheme } from '../../styles/theme';

const DOT_SPACING = 22;

/** The canvas's background. It is one cell larger than the canvas and wraps as the map pans. */
export function DotGrid({ viewport, canvasSize }) {
  const { colors } = useTheme();
  const width = canvasSize.width + 2 * DOT_SPACING;
  const height = canvasSize.height + 2 * DOT_SPACING;
  const rows = range(0, height, DOT_SPACING).map((y) => `M0 ${y}H${width}`);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = viewport.get();
    return { transform: [{ translateX: x % DOT_SPACING }, { translateY: y % DOT_SPACING }] };
  });

  return (
    <Animated.View style={[styles.grid, animatedStyle]}>
      <Svg width={width} height={height}>
        <Path
          d={rows.join('')}
          stroke={colors.controlOutline}
          strokeOpacity={0.35}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.1, DOT_SPACING - 0.1]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', left: -DOT_SPACING, top: -DOT_SPACING, pointerEvents: 'none' },
});
