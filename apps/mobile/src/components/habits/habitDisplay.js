import { EVERY_DAY, ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { xor } from 'es-toolkit';
import { formatDate, formatWeekday } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';

const DEFAULT_ICON = 'checkmark-circle';

export const NAMED_SCHEDULES = [
  { name: 'Every day', days: EVERY_DAY },
  { name: 'Weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'Weekends', days: [0, 6] },
];

export function findNamedSchedule(days) {
  return NAMED_SCHEDULES.find((schedule) => xor(schedule.days, days).length === 0);
}

/** `habit.icon` is an Ionicons name without its variant suffix. */
export function getHabitIcon(habit) {
  return `${habit.icon ?? DEFAULT_ICON}-outline`;
}

export function formatSchedule(days) {
  const orderedDays = ISO_WEEKDAY_ORDER.filter((weekday) => days.includes(weekday));
  if (orderedDays.length === 1) return `Every ${formatWeekday(orderedDays[0])}`;
  return (
    findNamedSchedule(days)?.name ??
    orderedDays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ')
  );
}

export function formatStreak(streak) {
  return streak === 0 ? 'Start a streak' : `${formatNumber(streak)}-day streak`;
}

/** Names the checkbox of one date where several dates of a habit are shown. */
export function formatCheckLabel({ habit, date, today }) {
  return `${habit.name}, ${date === today ? 'today' : formatDate(date, 'weekday')}`;
}
