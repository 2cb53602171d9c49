import { ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatWeekday } from '../../utils/formatDates';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WeekdayLabels } from '../common/WeekdayLabels';

const MARK_SIZE = 22;

const MARKS = {
  kept: { styleName: 'checked', icon: 'checkmark', color: 'onAccent', description: 'kept' },
  extra: { styleName: 'checked', icon: 'add', color: 'onAccent', description: 'extra' },
  missed: { styleName: 'missed', icon: 'close', color: 'textMuted', description: 'missed' },
  open: { styleName: 'open', description: 'still to come' },
  unscheduled: { icon: 'remove', color: 'controlOutline', description: 'not due' },
};

function DayMark({ status }) {
  const styles = useStyles();
  const { styleName, icon, color } = MARKS[status];
  return (
    <View style={[styles.mark, styles[styleName]]}>
      {icon && <Icon name={icon} color={color} size={14} />}
    </View>
  );
}

function describeWeek({ habit, statuses }) {
  const days = statuses.map(
    (status, index) => `${formatWeekday(ISO_WEEKDAY_ORDER[index])} ${MARKS[status].description}`,
  );
  return `${habit.name}: ${days.join(', ')}`;
}

export function HabitWeekGrid({ habitWeeks }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ListCard>
      <WeekdayLabels
        gap="xs"
        justify="flex-end"
        style={styles.weekdays}
        labelStyle={styles.weekday}
      />
      {habitWeeks.map(({ habit, statuses }) => (
        <Touchable
          key={habit.id}
          label={describeWeek({ habit, statuses })}
          onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
          style={styles.row}
        >
          <Text variant="smallMedium" style={styles.name}>
            {habit.name}
          </Text>
          {statuses.map((status, index) => (
            <DayMark key={index} status={status} />
          ))}
        </Touchable>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekdays: { paddingVertical: spacing.sm },
  weekday: { width: MARK_SIZE },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flex: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent },
  missed: { backgroundColor: colors.track },
  open: { borderWidth: 1, borderColor: colors.controlOutline },
}));
