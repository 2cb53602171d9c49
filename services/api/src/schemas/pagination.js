import { allowNull, buildArraySchema, buildObjectSchema, stringSchema } from './common.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

export const pageLimitSchema = {
  type: 'integer',
  minimum: 1,
  maximum: MAX_PAGE_SIZE,
  default: DEFAULT_PAGE_SIZE,
};

/** Optional query parameters of a list that is ordered by a `sequence` column. */
export const sequencePageProperties = {
  cursor: { type: 'string', pattern: '^[0-9]{1,15}$' },
  limit: pageLimitSchema,
};

export function buildPageSchema(itemSchema) {
  return buildObjectSchema({
    items: buildArraySchema(itemSchema),
    nextCursor: allowNull(stringSchema),
  });
}
