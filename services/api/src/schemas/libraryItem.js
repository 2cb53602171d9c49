import {
  LIBRARY_KINDS,
  LIBRARY_TEXT_LIMITS,
  LIBRARY_TOPICS,
  MAX_AUTHORS,
} from '@daystone/domain/library';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  stringSchema,
  uuidSchema,
} from './common.js';
import { sequencePageProperties } from './pagination.js';

const topicSchema = buildEnumSchema(LIBRARY_TOPICS);
const urlSchema = allowNull(buildTextSchema(LIBRARY_TEXT_LIMITS.url));

export const libraryItemParamsSchema = buildObjectSchema({ itemId: uuidSchema });

export const libraryQuerySchema = buildObjectSchema(
  {},
  {
    search: buildTextSchema(LIBRARY_TEXT_LIMITS.search),
    topic: topicSchema,
    ...sequencePageProperties,
  },
);

export const libraryItemInputSchema = buildObjectSchema({
  title: buildTextSchema(LIBRARY_TEXT_LIMITS.title),
  authors: buildArraySchema(buildTextSchema(LIBRARY_TEXT_LIMITS.author), {
    minItems: 1,
    maxItems: MAX_AUTHORS,
  }),
  kind: buildEnumSchema(LIBRARY_KINDS),
  topic: topicSchema,
  description: buildTextSchema(LIBRARY_TEXT_LIMITS.description),
  premium: booleanSchema,
  isbn: allowNull(buildTextSchema(LIBRARY_TEXT_LIMITS.isbn)),
  coverUrl: urlSchema,
  externalUrl: urlSchema,
});

export const libraryItemSchema = buildObjectSchema({
  id: uuidSchema,
  sequence: { ...countSchema, description: 'Ascends in the order of publication' },
  ...libraryItemInputSchema.properties,
  description: allowNull(stringSchema),
  isLocked: { ...booleanSchema, description: 'When true, description and externalUrl are null' },
});
