import { summarizeDay } from '@daystone/domain/completion';
import { addDays } from '@daystone/domain/dates';
import { chunk, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useHabitHistory } from '../../../hooks/useHabitHistory';
import { spacing } from '../../../styles/layout';
import { formatDate, formatDateRange } from '../../../utils/formatDates';
import { Card } from '../../common/Card';
import { PagedHeading } from '../../common/PagedHeading';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { DayRing } from './DayRing';

const PAGE_DAY_COUNT = 18;
const COLUMN_COUNT = 6;

function DayOption({ date, dayNumber, isSelected, onPress }) {
  const { habits, checksByHabit } = useHabitHistory();
  const { keptCount, dueCount, completionRate } = summarizeDay({ habits, checksByHabit, date });
  const progressText = dueCount === 0 ? 'nothing due' : `${keptCount} of ${dueCount} kept`;

  return (
    <Touchable
      role="radio"
      label={`Day ${dayNumber}, ${formatDate(date, 'full')}, ${progressText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <DayRing dayNumber={dayNumber} fraction={completionRate ?? 0} isSelected={isSelected} />
    </Touchable>
  );
}

/** One row of the chapter grid, enlarged so that each day up to `lastDayNumber` can be selected. */
export function DayPicker({ chapter, selectedDayNumber, lastDayNumber, onSelect }) {
  const pageStart = selectedDayNumber - ((selectedDayNumber - 1) % PAGE_DAY_COUNT);
  const pageEnd = pageStart + PAGE_DAY_COUNT - 1;
  const lastPageDay = chapter.closedDate ? Math.min(pageEnd, lastDayNumber) : pageEnd;
  const getDate = (dayNumber) => addDays(chapter.startDate, dayNumber - 1);

  function renderDay(dayNumber) {
    if (dayNumber > lastDayNumber) {
      return (
        <View key={dayNumber} aria-hidden style={[styles.cell, styles.unavailable]}>
          <DayRing dayNumber={dayNumber} />
        </View>
      );
    }
    return (
      <DayOption
        key={dayNumber}
        date={getDate(dayNumber)}
        dayNumber={dayNumber}
        isSelected={dayNumber === selectedDayNumber}
        onPress={() => onSelect(dayNumber)}
      />
    );
  }

  return (
    <Card variant="hero">
      <PagedHeading
        color="onHero"
        previous={{
          label: 'Earlier days',
          isDisabled: pageStart === 1,
          onPress: () => onSelect(pageStart - 1),
        }}
        next={{
          label: 'Later days',
          isDisabled: pageEnd >= lastDayNumber,
          onPress: () => onSelect(pageEnd + 1),
        }}
      >
        <Text variant="overline" color="accent">
          Days {pageStart} to {lastPageDay}
        </Text>
        <Text variant="bodyStrong" color="onHero">
          {formatDateRange(getDate(pageStart), getDate(lastPageDay), 'shortWithYear')}
        </Text>
      </PagedHeading>
      <Column gap="xs" role="radiogroup" aria-label="Day" style={styles.grid}>
        {chunk(range(pageStart, pageEnd + 1), COLUMN_COUNT).map((dayNumbers) => (
          <View key={dayNumbers[0]} style={styles.row}>
            {dayNumbers.map(renderDay)}
          </View>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  unavailable: { opacity: 0.35 },
});
