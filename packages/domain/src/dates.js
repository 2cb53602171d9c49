// A calendar date is a `YYYY-MM-DD` string. Dates compare with `<` and never shift with a time zone.

export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const MAX_CACHED_WEEKDAYS = 20_000;
const formattersByTimeZone = new Map();
const weekdaysByDate = new Map();

function buildDate(year, month, day) {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function toEpochDay(date) {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return Date.UTC(year, monthIndex, Number(date.slice(8))) / DAY_MS;
}

function fromEpochDay(epochDay) {
  const instant = new Date(epochDay * DAY_MS);
  return buildDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

/** Constructing a formatter costs far more than using one. Time zone names ignore case. */
function getFormatter(timeZone) {
  const cacheKey = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(cacheKey)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(cacheKey, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(cacheKey);
}

export function isCalendarDate(value) {
  return DATE_PATTERN.test(value) && fromEpochDay(toEpochDay(value)) === value;
}

export function isTimeZone(value) {
  try {
    getFormatter(value);
    return true;
  } catch {
    return false;
  }
}

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Lists the dates from `startDate` to `endDate` inclusive; empty when `endDate` is earlier. */
export function listDates(startDate, endDate) {
  const dates = [];
  const lastEpochDay = toEpochDay(endDate);
  for (let epochDay = toEpochDay(startDate); epochDay <= lastEpochDay; epochDay += 1) {
    dates.push(fromEpochDay(epochDay));
  }
  return dates;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/**
 * Returns 0 for Sunday through 6 for Saturday, as in `Habit.days`. Results are cached because a
 * summary calls this for each habit on each date, and parsing `date` is most of that cost.
 */
export function getWeekday(date) {
  const cachedWeekday = weekdaysByDate.get(date);
  if (cachedWeekday !== undefined) return cachedWeekday;

  const weekday = new Date(toEpochDay(date) * DAY_MS).getUTCDay();
  if (weekdaysByDate.size === MAX_CACHED_WEEKDAYS) weekdaysByDate.clear();
  weekdaysByDate.set(date, weekday);
  return weekday;
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date) {
  const daysSinceMonday = (getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the Sunday of the ISO week that contains `date`. */
export function getWeekEnd(date) {
  return addDays(getWeekStart(date), DAYS_PER_WEEK - 1);
}

export function getQuarterStart(date) {
  const month = Number(date.slice(5, 7));
  return buildDate(date.slice(0, 4), month - ((month - 1) % 3), 1);
}

/** Returns the date of `instant` (Date, epoch milliseconds or ISO string) in the runtime's zone. */
export function getLocalDate(instant) {
  const localTime = new Date(instant);
  return buildDate(localTime.getFullYear(), localTime.getMonth() + 1, localTime.getDate());
}

/** Returns the date of `instant` (Date, epoch milliseconds or ISO string) in `timeZone`. */
export function getDateInTimeZone(instant, timeZone) {
  const [month, day, year] = getFormatter(timeZone).format(new Date(instant)).split('/');
  return buildDate(year, month, day);
}
