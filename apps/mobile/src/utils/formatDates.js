import { addDays } from '@daystone/domain/dates';
import { memoize } from 'es-toolkit';

const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  fullWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  day: { day: 'numeric' },
};

// A calendar date parses as midnight UTC, so formatting in UTC never shifts it.
const getDateFormat = memoize(
  (style) => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Formats a calendar date in the phone's locale. `style` is a key of DATE_STYLES. */
export function formatDate(date, style) {
  return getDateFormat(style).format(new Date(date));
}

export function formatDateRange(startDate, endDate, endStyle = 'short') {
  return `${formatDate(startDate, 'short')} to ${formatDate(endDate, endStyle)}`;
}

/** `weekday` is 0 for Sunday. */
export function formatWeekday(weekday, style = 'weekday') {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** Returns 'Today', 'Yesterday' or the date, with its year when that is not the current one. */
export function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');
}

/** `timeZone` defaults to the phone's. */
export function formatTime(instant, timeZone) {
  return new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone }).format(
    new Date(instant),
  );
}

/** Returns the instant of the 'HH:MM' `timeOfDay` on `date` in the phone's time zone. */
export function buildLocalInstant(date, timeOfDay) {
  return new Date(`${date}T${timeOfDay}:00`);
}

/** Returns the local 'HH:MM' of a Date. */
export function getTimeOfDay(instant) {
  return [instant.getHours(), instant.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeOfDay(timeOfDay) {
  return formatTime(buildLocalInstant(REFERENCE_SUNDAY, timeOfDay));
}
