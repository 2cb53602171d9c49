// Conversions happen on the server because Hermes, on phones, rejects some IANA time zone names.

import { TZDate } from '@date-fns/tz';
import { BadRequestError } from '../errors.js';

/** Returns the 'YYYY-MM-DD' date, 'HH:MM' time and UTC offset of `instant` in `timeZone`. */
export function convertToVenueTime(instant, timeZone) {
  const zonedDate = new TZDate(instant, timeZone);
  const isoText = zonedDate.toISOString();
  return {
    localDate: isoText.slice(0, 10),
    localTime: isoText.slice(11, 16),
    utcOffsetMinutes: -zonedDate.getTimezoneOffset(),
  };
}

/** Returns the instant at which clocks in `timeZone` show `localTime` on `localDate`. */
export function convertToInstant({ localDate, localTime, timeZone }) {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hours, minutes] = localTime.split(':').map(Number);
  const instant = new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());

  if (convertToVenueTime(instant, timeZone).localTime !== localTime) {
    throw new BadRequestError(
      'LOCAL_TIME_SKIPPED',
      `localTime ${localTime} does not occur on ${localDate} in ${timeZone}`,
    );
  }
  return instant;
}
