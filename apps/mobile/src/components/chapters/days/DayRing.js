import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { Text } from '../../common/Text';

const SIZE = 46;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const RING_RADIUS = 17;
const RING_PROPS = { ...CENTER, r: RING_RADIUS, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** A day number inside a ring that `fraction` fills. A complete day is a solid disc. */
export function DayRing({ dayNumber, fraction = 0, isSelected = false }) {
  const { colors } = useTheme();
  const isComplete = fraction === 1;

  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        {isSelected && (
          <Circle {...CENTER} r={SIZE / 2 - 1} stroke={colors.onHero} strokeWidth={2} fill="none" />
        )}
        <Circle {...RING_PROPS} stroke={colors.heroOverlay} />
        {fraction > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.accent}
            fill={isComplete ? colors.accent : 'none'}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
          />
        )}
      </Svg>
      <Text
        variant="smallStrong"
        color={isComplete ? 'onAccent' : 'onHero'}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {dayNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
