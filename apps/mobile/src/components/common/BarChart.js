import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const VALUE_LABEL_HEIGHT = 20;

function ChartLabel({ children }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      allowFontScaling={false}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

/**
 * `bars` are `{ label, value, valueLabel?, color? }`. `summary` is the chart's text alternative.
 * `maxValue` defaults to the highest value.
 */
export function BarChart({ bars, summary, height = 80, maxValue, gap = 'md' }) {
  const { colors } = useTheme();
  const scaleMaximum = maxValue ?? Math.max(...bars.map(({ value }) => value));
  const hasValueLabels = bars.some(({ valueLabel }) => valueLabel);
  const plotStyle = { height: height + (hasValueLabels ? VALUE_LABEL_HEIGHT : 0) };

  return (
    <Row gap={gap} align="flex-start" accessible role="img" aria-label={summary}>
      {bars.map(({ label, value, valueLabel, color }, index) => {
        const barHeight = Math.max(value > 0 ? (value / scaleMaximum) * height : 0, MIN_BAR_HEIGHT);
        const fill = value > 0 ? (color ?? colors.accent) : colors.track;
        return (
          <Column key={index} gap="xs" isFlexible>
            <Column gap="xs" style={[styles.plot, plotStyle]}>
              {hasValueLabels && <ChartLabel>{valueLabel}</ChartLabel>}
              <Svg width="100%" height={barHeight}>
                <Rect
                  width="100%"
                  height={barHeight}
                  rx={Math.min(BAR_RADIUS, barHeight / 2)}
                  fill={fill}
                />
              </Svg>
            </Column>
            <ChartLabel>{label}</ChartLabel>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { justifyContent: 'flex-end' },
  // A label may be wider than its bar.
  label: { marginHorizontal: -16 },
});
