import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { formatDate } from '../../utils/formatDates';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PLOT_HEIGHT } from './Plots';

const DATE_STYLES_BY_UNIT = {
  day: 'short',
  week: 'short',
  month: 'monthWithYear',
  quarter: 'monthWithYear',
};

/**
 * Draws `points` (`{ startDate, value }`, one per `unit`) with `Plot`, between the axes. The value
 * axis runs from `minValue` to `maxValue`. `title` starts the text alternative.
 */
export function PeriodChart({
  title,
  Plot,
  points,
  unit,
  minValue = 0,
  maxValue = 1,
  formatValue,
  color,
  isOnHero = false,
}) {
  const { colors } = useTheme();
  const formatPeriod = ({ startDate }) => formatDate(startDate, DATE_STYLES_BY_UNIT[unit]);
  const valueLabels = [maxValue, (minValue + maxValue) / 2, minValue].map(formatValue);
  const periodLabels = [formatPeriod(points[0]), unit === 'day' ? 'Today' : `This ${unit}`];
  const pointTexts = points
    .filter(({ value }) => value !== null)
    .map((point) => `${formatPeriod(point)} ${formatValue(point.value)}`);
  const fractions = points.map(({ value }) =>
    value === null ? null : (value - minValue) / (maxValue - minValue),
  );

  function renderLabel(label) {
    return (
      <Text
        key={label}
        variant="caption"
        color={isOnHero ? 'onHeroMuted' : 'textMuted'}
        allowFontScaling={false}
      >
        {label}
      </Text>
    );
  }

  return (
    <Row
      align="flex-start"
      accessible
      role="img"
      aria-label={`${title} by ${unit}: ${pointTexts.join(', ')}`}
    >
      <Column align="flex-end" style={styles.valueAxis}>
        {valueLabels.map(renderLabel)}
      </Column>
      <Column isFlexible>
        <Plot
          fractions={fractions}
          color={color}
          gridColor={isOnHero ? colors.heroOverlay : colors.border}
        />
        <Row justify="space-between">{periodLabels.map(renderLabel)}</Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
});
