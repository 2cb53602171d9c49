import { summarizeDay } from '@daystone/domain/completion';
import { listDates } from '@daystone/domain/dates';
import { chunk } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatCount } from '../../utils/formatNumbers';

const COLUMN_COUNT = 18;
const MIN_ELAPSED_OPACITY = 0.22;

/** `completionRate` is undefined for a day that the chapter has not reached. */
const Cell = memo(function Cell({ completionRate, isToday }) {
  const styles = useStyles();
  const isElapsed = completionRate !== undefined;
  const opacity = isElapsed
    ? MIN_ELAPSED_OPACITY + (1 - MIN_ELAPSED_OPACITY) * completionRate ** 2
    : 0;
  return (
    <View style={[styles.cell, isToday && styles.today]}>
      <View style={[styles.fill, { opacity }]} />
    </View>
  );
});

/** The 90 days of `chapter` for a hero card, each shaded by the share of habits kept. */
export function ChapterGrid({ chapter }) {
  const styles = useStyles();
  const { habits, checksByHabit, today } = useHabitHistory();

  const lastDate = chapter.closedDate ?? today;
  const days = listDates(chapter.startDate, chapter.endDate).map((date) => ({
    date,
    completionRate:
      date <= lastDate
        ? (summarizeDay({ habits, checksByHabit, date }).completionRate ?? 0)
        : undefined,
  }));
  const completeDayCount = days.filter(({ completionRate }) => completionRate === 1).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`Every habit kept on ${formatCount(completeDayCount, 'day')} of this chapter`}
      style={styles.grid}
    >
      {chunk(days, COLUMN_COUNT).map((row) => (
        <View key={row[0].date} style={styles.row}>
          {row.map(({ date, completionRate }) => (
            <Cell
              key={date}
              completionRate={completionRate}
              isToday={date === today && date <= lastDate}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.heroOverlay },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  today: { boxShadow: `0 0 0 1.5px ${colors.onHero}` },
}));
