import { findRecoverableDate } from '@daystone/domain/habitGroups';
import { useNavigation } from '@react-navigation/native';
import { useHabitChecks, useStreak } from '../../hooks/useHabitChecks';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/formatDates';
import { ListRow } from '../common/ListRow';
import { formatSchedule, formatStreak, getHabitIcon } from './habitDisplay';
import { StreakBadge } from './StreakBadge';

function describeStatus({ habit, checkedDates, today }) {
  const recoverableDate = findRecoverableDate({ habit, checkedDates, today });
  if (recoverableDate) {
    return { text: `${formatDate(recoverableDate, 'weekday')} is still open`, color: 'accentText' };
  }
  if (checkedDates.has(today)) return { text: 'Extra tick today', color: 'success' };
  return { text: formatSchedule(habit.days), color: 'textMuted' };
}

export function UnscheduledHabitRow({ habit }) {
  const navigation = useNavigation();
  const streak = useStreak(habit);
  const status = describeStatus({
    habit,
    checkedDates: useHabitChecks(habit.id),
    today: useToday(),
  });

  return (
    <ListRow
      icon={getHabitIcon(habit)}
      title={habit.name}
      subtitle={status.text}
      subtitleColor={status.color}
      label={`${habit.name}, ${status.text}, ${formatStreak(streak)}`}
      trailing={<StreakBadge streak={streak} />}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}
