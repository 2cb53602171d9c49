import { MAX_CHAPTER_RATING, MIN_CHAPTER_RATING } from '@daystone/domain/chapters';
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
import { identitySchema } from './identity.js';

export const intentionSchema = buildTextSchema(TEXT_LIMITS.intention);

export const ratingSchema = {
  type: 'integer',
  minimum: MIN_CHAPTER_RATING,
  maximum: MAX_CHAPTER_RATING,
};

export const chapterSchema = buildObjectSchema({
  id: uuidSchema,
  number: countSchema,
  intention: stringSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  status: buildEnumSchema(['active', 'closed']),
  reflection: allowNull(stringSchema),
  rating: allowNull(ratingSchema),
  closedDate: allowNull(dateSchema),
  closedAt: allowNull(dateTimeSchema),
  identitySnapshot: allowNull(identitySchema),
});
