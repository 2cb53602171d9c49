import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { formatPercent } from '../../utils/formatNumbers';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { AreaDot } from '../deepWork/AreaDot';

const SIZE = 108;
const CENTRE = SIZE / 2;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;

function Slice({ color, share, startShare }) {
  const length = share === 1 ? CIRCUMFERENCE : share * CIRCUMFERENCE - SLICE_GAP;
  if (length <= 0) return null;
  return (
    <G transform={`rotate(${startShare * 360 - 90} ${CENTRE} ${CENTRE})`}>
      <Circle
        cx={CENTRE}
        cy={CENTRE}
        r={RADIUS}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={[length, CIRCUMFERENCE]}
      />
    </G>
  );
}

/** A ring with a legend. `slices` are `{ label, valueText, share, color }`, largest first. */
export function ShareChart({ slices }) {
  const getDetail = ({ valueText, share }) => `${valueText} · ${formatPercent(share)}`;
  const summary = slices.map((slice) => `${slice.label} ${getDetail(slice)}`).join(', ');

  return (
    <Row gap="lg" accessible role="img" aria-label={summary}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {slices.map(({ color, share }, index) => {
            const startShare = sumBy(slices.slice(0, index), (slice) => slice.share);
            return <Slice key={index} color={color} share={share} startShare={startShare} />;
          })}
        </Svg>
        <Text variant="heading" allowFontScaling={false}>
          {formatPercent(slices[0].share)}
        </Text>
      </View>
      <Column gap="sm" isFlexible>
        {slices.map((slice, index) => (
          <Row key={index}>
            <AreaDot color={slice.color} />
            <Column isFlexible>
              <Text variant="smallMedium">{slice.label}</Text>
              <Text variant="caption" color="textMuted">
                {getDetail(slice)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
