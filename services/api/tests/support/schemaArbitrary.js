import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { getUtcToday } from './mutations.js';

const AWKWARD_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD83D',
  '💪',
  "'; --",
  '%_\\',
  '?',
  '__proto__',
  '1e999',
  '-1',
  '9'.repeat(30),
  'x'.repeat(30_000),
];
const AWKWARD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324];

const STRINGS_BY_FORMAT = {
  date: [getUtcToday(), '1000-01-01', '2999-12-31'],
  'date-time': [new Date().toISOString(), '1000-01-01T00:00:00Z', '2999-12-31T23:59:59-14:00'],
  email: ['ana@example.com', 'JOSÉ@example.com'],
  'time-zone': ['UTC', 'pacific/kiritimati'],
};
const ORDINARY_STRINGS = [
  'Leeds',
  '1',
  'https://example.com/a',
  '#3E8E86',
  '18:30',
  '2999-01-01T10:00',
];

// Fastify refuses a whole body that has a `__proto__` key, before any schema applies.
const jsonValue = fc
  .jsonValue({ maxDepth: 2 })
  .filter((value) => !JSON.stringify(value).includes('"__proto__":'));

const malformedValue = fc.oneof(fc.constantFrom(...AWKWARD_STRINGS, ...AWKWARD_NUMBERS), jsonValue);

function buildPlausibleArbitrary(schema, knownIds) {
  const buildChild = (childSchema) => buildSchemaArbitrary(childSchema, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(buildChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...knownIds);

  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(mapValues(schema.properties ?? {}, buildChild), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    case 'array':
      return fc.array(buildChild(schema.items), { minLength: 1, maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? -1e12, schema.maximum ?? 1e12);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constantFrom(...(STRINGS_BY_FORMAT[schema.format] ?? listMatchingStrings(schema)));
  }
}

function listMatchingStrings({ pattern = '' }) {
  return ['a', ...ORDINARY_STRINGS.filter((value) => new RegExp(pattern, 'u').test(value))];
}

/**
 * Generates values that follow `schema` except for occasional malformed parts, so that many of them
 * pass validation and reach the handler. UUIDs are drawn from `knownIds`.
 */
export function buildSchemaArbitrary(schema, knownIds) {
  return fc.oneof(
    { weight: 7, arbitrary: buildPlausibleArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: malformedValue },
  );
}
