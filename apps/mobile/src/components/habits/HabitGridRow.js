import { isStreakDate } from '@daystone/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useHabitChecks, useStreak } from '../../hooks/useHabitChecks';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DAY_COLUMN_WIDTH, DayColumns } from './DayColumns';
import { HabitCheckbox } from './HabitCheckbox';
import { formatCheckLabel, formatStreak } from './habitDisplay';

function DayCell({ habit, date }) {
  const styles = useStyles();
  const isChecked = useHabitChecks(habit.id).has(date);
  const label = formatCheckLabel({ habit, date, today: useToday() });

  if (isChecked || isStreakDate(habit, date)) {
    return <HabitCheckbox habit={habit} date={date} label={label} isOnAccent style={styles.cell} />;
  }
  return (
    <View accessible role="img" aria-label={`${label}, not due`} style={styles.cell}>
      <View style={styles.dash} />
    </View>
  );
}

export const HabitGridRow = memo(function HabitGridRow({ habit, isStacked }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const streak = useStreak(habit);
  const caption = habit.paused ? 'Paused after today' : formatStreak(streak);
  const captionColor = streak > 0 ? 'accentText' : 'textMuted';

  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <Touchable
        label={`${habit.name}, ${caption}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={[styles.details, !isStacked && styles.inlineDetails]}
      >
        <Text variant="bodyMedium">{habit.name}</Text>
        <Row gap="xs">
          <Icon name={habit.paused ? 'pause' : 'flame'} color={captionColor} size={13} />
          <Text variant="captionStrong" color={captionColor} style={styles.caption}>
            {caption}
          </Text>
        </Row>
      </Touchable>
      <DayColumns
        hasPanel={isStacked}
        renderDay={(date) => <DayCell key={date} habit={habit} date={date} />}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  stackedRow: { paddingBottom: spacing.sm },
  inlineDetails: { flex: 1, marginRight: spacing.md },
  details: {
    minHeight: 66,
    paddingVertical: spacing.md,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  caption: { flexShrink: 1 },
  cell: { width: DAY_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  dash: { width: 12, height: 2, borderRadius: radii.pill, backgroundColor: colors.onAccentMuted },
}));
