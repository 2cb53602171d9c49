import { DAYS_PER_WEEK } from '@daystone/domain/dates';
import { ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { getHabitDayStatus } from '@daystone/domain/streaks';
import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { formatDate, formatWeekday } from '../../../utils/formatDates';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { HeatMapCell } from './HeatMapCell';

function AxisLabel({ style, children }) {
  return (
    <Text variant="caption" color="textMuted" align="center" allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

/** Draws `dates`, which are whole ISO weeks, one week a column. `summary` is the text alternative. */
export function HeatMap({ habit, checkedDates, dates, today, summary }) {
  function getStatus(date) {
    return date > today ? 'future' : getHabitDayStatus({ habit, checkedDates, date, today });
  }

  return (
    <Row gap="xs" align="stretch" accessible role="img" aria-label={summary} style={styles.map}>
      <View style={styles.weekdays}>
        {ISO_WEEKDAY_ORDER.map((weekday) => (
          <AxisLabel key={weekday}>{formatWeekday(weekday, 'weekdayNarrow')}</AxisLabel>
        ))}
      </View>
      {chunk(dates, DAYS_PER_WEEK).map((weekDates, weekIndex) => {
        const monthStart = weekDates.find((date) => date.endsWith('-01'));
        return (
          <Column key={weekIndex} gap="xs" isFlexible>
            {weekDates.map((date, dayIndex) => (
              <HeatMapCell key={dayIndex} status={getStatus(date)} isToday={date === today} />
            ))}
            {monthStart && (
              <AxisLabel style={styles.month}>{formatDate(monthStart, 'monthShort')}</AxisLabel>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  map: { paddingBottom: spacing.lg },
  weekdays: { width: 14, justifyContent: 'space-between' },
  month: { position: 'absolute', left: -spacing.lg, right: -spacing.lg, bottom: -spacing.lg },
});
