import { isCalendarDate, isTimeZone } from '@daystone/domain/dates';
import { isEmailAddress, normalizeEmail } from '@daystone/domain/text';
import Ajv from 'ajv';

const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// Stricter than ajv-formats, which accepts values that PostgreSQL refuses, such as `urn:uuid:…`.
const formats = {
  uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
  date: isCalendarDate,
  'date-time': (value) => isCalendarDate(value.slice(0, 10)) && TIME_PATTERN.test(value.slice(10)),
  'time-zone': isTimeZone,
  email: (value) => isEmailAddress(normalizeEmail(value)),
};

const options = { formats, useDefaults: true, allowUnionTypes: true };
const jsonAjv = new Ajv({ ...options, discriminator: true });
const urlAjv = new Ajv({ ...options, coerceTypes: true });

export function compileJsonValidator(schema) {
  return jsonAjv.compile(schema);
}

/** Path and query parameters arrive as strings, so this validator coerces them. */
export function compileUrlValidator(schema) {
  return urlAjv.compile(schema);
}
