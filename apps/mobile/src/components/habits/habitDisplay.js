import { ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { formatWeekday } from '../../utils/formatDates';

const DEFAULT_ICON = 'checkmark-circle';
const NAMED_SCHEDULES = {
  '1,2,3,4,5,6,0': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,0': 'Weekends',
};

/** `habit.icon` is an Ionicons name without its variant suffix. */
export function getHabitIcon(habit) {
  return `${habit.icon ?? DEFAULT_ICON}-outline`;
}

export function formatSchedule(days) {
  const orderedDays = ISO_WEEKDAY_ORDER.filter((weekday) => days.includes(weekday));
  if (orderedDays.length === 1) return `Every ${formatWeekday(orderedDays[0])}`;
  return (
    NAMED_SCHEDULES[orderedDays.join()] ??
    orderedDays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ')
  );
}
