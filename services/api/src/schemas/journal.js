import { CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { JOURNAL_MODES } from '@daystone/domain/journal';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import {
  allowNull,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  dateSchema,
  dateTimeSchema,
  stringSchema,
  uuidSchema,
} from './common.js';

const SERVER_FIELD_DESCRIPTION = 'Set by the server; a sent value is ignored';

const bodySchema = buildTextSchema(TEXT_LIMITS.journalBody);
const draftIdSchema = allowNull({ type: 'string', minLength: 1, maxLength: 64 });

export const promptSchema = buildObjectSchema({
  id: countSchema,
  dayIndex: { type: 'integer', minimum: 1, maximum: CHAPTER_LENGTH_DAYS },
  text: stringSchema,
});

export const journalEntrySchema = buildObjectSchema(
  { date: dateSchema, mode: buildEnumSchema(JOURNAL_MODES), body: bodySchema },
  {
    baseUpdatedAt: {
      ...allowNull(dateTimeSchema),
      default: null,
      description: 'The updatedAt of the version that the editor loaded; never returned',
    },
    draftId: {
      ...draftIdSchema,
      default: null,
      description: 'Shared by all edits since the editor loaded the entry; never returned',
    },
    chapterId: { ...uuidSchema, description: SERVER_FIELD_DESCRIPTION },
    promptId: { ...allowNull(countSchema), description: SERVER_FIELD_DESCRIPTION },
  },
);

export const journalConflictSchema = buildObjectSchema({
  id: uuidSchema,
  date: dateSchema,
  body: bodySchema,
  draftId: draftIdSchema,
});
