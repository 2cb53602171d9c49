import { getIkigaiSection, IKIGAI_FIELDS } from '@daystone/domain/identity';
import { MAX_PATTERNS_PER_LIST, MAX_ROLES, TEXT_LIMITS } from '@daystone/domain/limits';
import {
  allowNull,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  uuidSchema,
} from './common.js';

function buildPatternListSchema(linkField) {
  const patternSchema = buildObjectSchema(
    { id: uuidSchema, text: buildTextSchema(TEXT_LIMITS.pattern) },
    { [linkField]: { ...allowNull(uuidSchema), default: null } },
  );
  return buildArraySchema(patternSchema, { maxItems: MAX_PATTERNS_PER_LIST });
}

const roleSchema = buildObjectSchema({
  id: uuidSchema,
  name: buildTextSchema(TEXT_LIMITS.roleName),
});
const ikigaiFieldSchema = buildTextSchema(TEXT_LIMITS.ikigaiField);

const topLevelSchemas = {
  roles: buildArraySchema(roleSchema, { maxItems: MAX_ROLES }),
  why: buildTextSchema(TEXT_LIMITS.why),
  breaking: buildPatternListSchema('replacementId'),
  building: buildPatternListSchema('habitId'),
};

const valueSchemasBySection = {
  ...topLevelSchemas,
  ...Object.fromEntries(IKIGAI_FIELDS.map((field) => [getIkigaiSection(field), ikigaiFieldSchema])),
};

/** One synced record, whose `section` selects the schema of its `value`. */
export const identitySectionSchema = {
  ...buildObjectSchema({ section: buildEnumSchema(Object.keys(valueSchemasBySection)), value: {} }),
  discriminator: { propertyName: 'section' },
  oneOf: Object.entries(valueSchemasBySection).map(([section, value]) =>
    buildObjectSchema({ section: buildEnumSchema([section]), value }),
  ),
};

/** All sections together, as buildIdentity returns them. */
export const identitySchema = buildObjectSchema({
  ...topLevelSchemas,
  ikigai: buildObjectSchema(
    Object.fromEntries(IKIGAI_FIELDS.map((field) => [field, ikigaiFieldSchema])),
  ),
});
