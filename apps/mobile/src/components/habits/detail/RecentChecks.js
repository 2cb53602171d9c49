import { isStreakDate, listCheckWindowDates } from '@daystone/domain/schedule';
import { StyleSheet } from 'react-native';
import { useHabitChecks } from '../../../hooks/useHabitChecks';
import { useSetHabitCheck } from '../../../hooks/useSetHabitCheck';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { formatDate } from '../../../utils/formatDates';
import { Card } from '../../common/Card';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { CheckMark } from '../CheckMark';
import { formatCheckLabel } from '../habitDisplay';

function DayCheckbox({ habit, date }) {
  const today = useToday();
  const setHabitCheck = useSetHabitCheck();
  const xpAwarded = useHabitChecks(habit.id).get(date);
  const isChecked = xpAwarded !== undefined;
  const isDue = isStreakDate(habit, date);
  const label = formatCheckLabel({ habit, date, today });
  const uncheckedText = isDue ? 'Open' : 'Not due';

  return (
    <Touchable
      role="checkbox"
      label={isDue ? label : `${label}, not due`}
      aria-checked={isChecked}
      onPress={() => setHabitCheck({ habit, date, isChecked: !isChecked })}
      style={styles.day}
    >
      <Text
        variant="smallStrong"
        color="onAccent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {date === today ? 'Today' : formatDate(date, 'weekday')}
      </Text>
      <CheckMark isChecked={isChecked} isOnAccent />
      <Text variant="caption" color="onAccentMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {isChecked ? `+${xpAwarded} XP` : uncheckedText}
      </Text>
    </Touchable>
  );
}

/** A checkbox for each date that accepts a check, unscheduled dates included. */
export function RecentChecks({ habit }) {
  const dates = listCheckWindowDates(useToday());
  return (
    <Column gap="sm">
      <Card variant="accent" style={styles.card}>
        {dates.map((date) => (
          <DayCheckbox key={date} habit={habit} date={date} />
        ))}
      </Card>
      {dates.some((date) => !isStreakDate(habit, date)) && (
        <Text variant="caption" color="textMuted" align="center">
          An extra tick earns XP and leaves your streak as it is.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
