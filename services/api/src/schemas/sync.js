import { MAX_MAP_ITEMS, MAX_SYNC_MUTATIONS } from '@daystone/domain/limits';
import { mapValues, pick } from 'es-toolkit';
import {
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  dateTimeSchema,
  stringSchema,
  timeZoneSchema,
  uuidSchema,
} from './common.js';

// The largest mutation changes every map item and adds the "Uncategorised" category.
export const MAX_CHANGES_PER_MUTATION = MAX_MAP_ITEMS + 1;

const identifierSchema = { type: 'string', minLength: 1, maxLength: 64 };
const cursorSchema = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

export const anyDataSchema = { type: 'object', additionalProperties: true };

/** The request only needs each mutation's id; an otherwise invalid mutation is rejected alone. */
export const unvalidatedMutationSchema = {
  type: 'object',
  required: ['id'],
  properties: { id: identifierSchema },
};

/**
 * Returns the `dataSchema` and `dataFields` of a record type whose incoming `data` may also have
 * `userId` and `ignoredProperties`. They are neither stored nor returned: the session sets the owner.
 */
export function allowIgnoredFields(schema, ignoredProperties = {}) {
  const properties = mapValues({ userId: uuidSchema, ...ignoredProperties }, (property) => ({
    ...property,
    description: 'Ignored and never returned',
  }));
  return {
    dataSchema: { ...schema, properties: { ...schema.properties, ...properties } },
    dataFields: Object.keys(schema.properties),
  };
}

/** The `data` of a tombstone: the record's key. Other properties are ignored. */
export function buildKeySchema({ dataSchema, keyFields }) {
  return {
    type: 'object',
    required: keyFields,
    properties: pick(dataSchema.properties, keyFields),
  };
}

export function buildMutationSchema(dataSchema) {
  const changeSchema = buildObjectSchema(
    { type: stringSchema, data: dataSchema },
    { deleted: booleanSchema },
  );
  return buildObjectSchema({
    id: identifierSchema,
    updatedAt: dateTimeSchema,
    timeZone: timeZoneSchema,
    changes: buildArraySchema(changeSchema, { minItems: 1, maxItems: MAX_CHANGES_PER_MUTATION }),
  });
}

export function buildSyncRequestSchema(mutationSchema) {
  return buildObjectSchema({
    cursor: cursorSchema,
    deviceId: identifierSchema,
    mutations: buildArraySchema(mutationSchema, { maxItems: MAX_SYNC_MUTATIONS }),
  });
}

export function buildSyncResponseSchema(dataSchema) {
  const resultSchema = buildObjectSchema(
    { id: stringSchema, status: buildEnumSchema(['applied', 'superseded', 'rejected']) },
    { code: stringSchema },
  );
  const recordSchema = buildObjectSchema({
    type: stringSchema,
    updatedAt: dateTimeSchema,
    deleted: booleanSchema,
    data: dataSchema,
  });
  return buildObjectSchema({
    cursor: cursorSchema,
    hasMore: booleanSchema,
    results: buildArraySchema(resultSchema),
    records: buildArraySchema(recordSchema),
  });
}
