import { summarizeDates } from '@daystone/domain/completion';
import { getEarlierDate, listDates } from '@daystone/domain/dates';
import { countHistoryPages, getHistoryPageRange } from '@daystone/domain/habitHistory';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHabitChecks } from '../../../hooks/useHabitChecks';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { PagedHeading } from '../../common/PagedHeading';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { HeatMap } from './HeatMap';
import { HeatMapCell } from './HeatMapCell';

function LegendItem({ status, label }) {
  return (
    <Row gap="xs">
      <View style={styles.swatch}>
        <HeatMapCell status={status} />
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function HistoryCard({ habit }) {
  const today = useToday();
  const checkedDates = useHabitChecks(habit.id);
  const [pageIndex, setPageIndex] = useState(0);

  const pageCount = countHistoryPages({ habit, checkedDates, today });
  const { startDate, endDate } = getHistoryPageRange(today, pageIndex);
  const dates = listDates(startDate, endDate);
  const checksByHabit = { [habit.id]: checkedDates };
  const { keptCount, dueCount, checkCount } = summarizeDates({
    habits: [habit],
    checksByHabit,
    dates,
    today,
  });
  const rangeText = formatDateRange(startDate, getEarlierDate(endDate, today), 'shortWithYear');

  return (
    <Card>
      <PagedHeading
        previous={{
          label: 'Earlier weeks',
          isDisabled: pageIndex >= pageCount - 1,
          onPress: () => setPageIndex(pageIndex + 1),
        }}
        next={{
          label: 'Later weeks',
          isDisabled: pageIndex === 0,
          onPress: () => setPageIndex(pageIndex - 1),
        }}
      >
        <Text role="heading" variant="bodyStrong">
          History
        </Text>
        <Text variant="caption" color="textMuted" aria-live="polite">
          {rangeText}
        </Text>
      </PagedHeading>
      <HeatMap
        habit={habit}
        checkedDates={checkedDates}
        dates={dates}
        today={today}
        summary={`Kept on ${keptCount} of ${formatCount(dueCount, 'day')}, ${rangeText}`}
      />
      <Divider />
      <Row gap="base" isWrapping>
        <LegendItem status="kept" label={`${keptCount} kept`} />
        <LegendItem status="missed" label={`${dueCount - keptCount} missed`} />
        {checkCount > keptCount && (
          <LegendItem status="extra" label={`${checkCount - keptCount} extra`} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12 },
});
