import { sumBy } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** Ridges run from the left edge to the right edge of a 340 × 150 canvas. */
const SCENES = [
  {
    sun: { cx: 206, cy: 66 },
    farRidge: 'M0 104L66 54L120 92L170 66L246 112L298 84L340 104',
    nearRidge: 'M0 124L84 92L160 124L238 108L340 130',
  },
  {
    sun: { cx: 140, cy: 68 },
    farRidge: 'M0 78Q60 60 122 92Q170 104 226 70Q280 44 340 82',
    nearRidge: 'M0 128Q90 96 184 120Q262 138 340 108',
  },
  {
    sun: { cx: 172, cy: 70 },
    farRidge: 'M0 82L44 96L108 52L174 104L232 62L284 94L340 66',
    nearRidge: 'M0 106L72 126L176 130L268 104L340 122',
  },
  {
    sun: { cx: 140, cy: 64 },
    farRidge: 'M0 112L58 86L132 108L214 46L262 80L290 68L340 100',
    nearRidge: 'M0 132L112 112L196 128L282 106L340 118',
  },
];
const RIDGE_BASE = 'V150H0Z';

/** A sunrise over hills. The same `seed` always selects the same scene; `style` gives its size. */
export function Landscape({ seed, style }) {
  const { landscape } = useTheme().colors;
  const hash = sumBy([...seed], (character) => character.codePointAt(0));
  const { sun, farRidge, nearRidge } = SCENES[hash % SCENES.length];

  return (
    <LinearGradient
      aria-hidden
      colors={[landscape.skyTop, landscape.skyBottom]}
      style={[styles.sky, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 150"
        preserveAspectRatio="xMidYMax slice"
        style={styles.drawing}
      >
        <Circle {...sun} r={28} fill={landscape.sun} />
        <Path d={`${farRidge}${RIDGE_BASE}`} fill={landscape.farRidge} />
        <Path d={`${nearRidge}${RIDGE_BASE}`} fill={landscape.nearRidge} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  // The overhang keeps a line of sky from showing under the hills at a fractional height.
  drawing: { transform: [{ translateY: 1 }] },
});
