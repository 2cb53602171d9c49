import { DAYS_PER_WEEK } from '@daystone/domain/dates';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { getFocusArea } from '../../store/focusAreas';
import { selectFocusAreas } from '../../store/selectors';
import { formatDate } from '../../utils/formatDates';
import { formatDuration, formatPercent } from '../../utils/formatNumbers';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { AreaDot } from './AreaDot';
import { describeDays } from './deepWorkText';
import { StackedBarChart } from './StackedBarChart';

function AxisLabel(textProps) {
  return <Text variant="caption" color="textMuted" allowFontScaling={false} {...textProps} />;
}

function DateAxis({ days }) {
  const today = useToday();

  if (days.length > DAYS_PER_WEEK) {
    return (
      <Row justify="space-between">
        {[days[0], days[Math.floor(days.length / 2)], days.at(-1)].map(({ date }) => (
          <AxisLabel key={date}>{formatDate(date, 'short')}</AxisLabel>
        ))}
      </Row>
    );
  }
  return (
    <Row style={styles.weekdays}>
      {days.map(({ date }) => (
        <AxisLabel
          key={date}
          color={date === today ? 'accentText' : 'textMuted'}
          align="center"
          style={styles.flexible}
        >
          {formatDate(date, 'weekdayNarrow')}
        </AxisLabel>
      ))}
    </Row>
  );
}

function ShareRow({ name, color, minutes, share }) {
  const duration = formatDuration(minutes);
  return (
    <Row accessible aria-label={`${name}, ${duration}, ${formatPercent(share)}`}>
      <AreaDot color={color} />
      <Text variant="smallMedium" style={styles.flexible}>
        {name}
      </Text>
      <Text variant="smallStrong">{duration}</Text>
      <Text variant="small" color="textMuted" align="right" style={styles.percent}>
        {formatPercent(share)}
      </Text>
    </Row>
  );
}

/** Draws the `days` and `shares` of summarizeDeepWork as stacked daily bars and their legend. */
export function FocusAreaChart({ days, shares }) {
  const focusAreas = useAccountState(selectFocusAreas);
  const series = shares.map((share) => ({
    ...getFocusArea(focusAreas, share.focusAreaId),
    ...share,
  }));
  const bars = days.map(({ minutesByArea }) =>
    series
      .filter(({ id }) => id in minutesByArea)
      .map(({ id, color }) => ({ value: minutesByArea[id], color })),
  );
  const maxHours = Math.max(1, ...days.map(({ minutes }) => Math.ceil(minutes / 60)));

  return (
    <Column gap="md">
      <Column gap="xs" accessible role="img" aria-label={describeDays(days)}>
        <AxisLabel>{formatDuration(maxHours * 60)}</AxisLabel>
        <StackedBarChart bars={bars} maxValue={maxHours * 60} />
        <DateAxis days={days} />
      </Column>
      {series.map((share) => (
        <ShareRow key={share.id} {...share} />
      ))}
      {series.length === 0 && (
        <Text variant="small" color="textMuted" align="center">
          No sessions on these days.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: 0 },
  flexible: { flex: 1 },
  percent: { minWidth: 38 },
});
