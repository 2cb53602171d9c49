export const stringSchema = { type: 'string' };
export const booleanSchema = { type: 'boolean' };
export const uuidSchema = { type: 'string', format: 'uuid' };
export const dateSchema = { type: 'string', format: 'date' };
export const dateTimeSchema = { type: 'string', format: 'date-time' };
export const timeOfDaySchema = { type: 'string', pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' };
export const emailSchema = { type: 'string', format: 'email' };
export const timeZoneSchema = { type: 'string', maxLength: 64, format: 'time-zone' };
export const latitudeSchema = { type: 'number', minimum: -90, maximum: 90 };
export const longitudeSchema = { type: 'number', minimum: -180, maximum: 180 };
export const noContentSchema = { type: 'null', description: 'No content' };

/** A non-negative value that fits PostgreSQL's `integer`. */
export const countSchema = { type: 'integer', minimum: 0, maximum: 2_147_483_647 };

/** Builds an object schema that allows no other properties than the given ones. */
export function buildObjectSchema(requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
    additionalProperties: false,
  };
}

export function buildArraySchema(items, constraints = {}) {
  return { type: 'array', items, ...constraints };
}

export function buildEnumSchema(values) {
  return { type: 'string', enum: values };
}

/** `limit` is an entry of TEXT_LIMITS. Ajv counts code points, as the app does. */
export function buildTextSchema(limit) {
  const schema = { type: 'string', maxLength: limit.max };
  return limit.min > 0 ? { ...schema, minLength: limit.min, pattern: '\\S' } : schema;
}

export function allowNull(schema) {
  const nullableSchema = { ...schema, type: [schema.type, 'null'] };
  return schema.enum ? { ...nullableSchema, enum: [...schema.enum, null] } : nullableSchema;
}

export const errorSchema = buildObjectSchema({ code: stringSchema, message: stringSchema });
