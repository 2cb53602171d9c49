import { REPORT_REASON_LIMIT } from '@daystone/domain/community';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  dateTimeSchema,
  stringSchema,
  uuidSchema,
} from './common.js';

export const postParamsSchema = buildObjectSchema({ postId: uuidSchema });
export const userParamsSchema = buildObjectSchema({ userId: uuidSchema });
export const reportBodySchema = buildObjectSchema({ reason: buildTextSchema(REPORT_REASON_LIMIT) });

/** Identifies another user. Response schemas drop every property that they do not list. */
export const memberProperties = { id: uuidSchema, displayName: stringSchema };

const imageSchema = buildObjectSchema({ key: uuidSchema, width: countSchema, height: countSchema });

const contentProperties = {
  id: uuidSchema,
  body: stringSchema,
  createdAt: dateTimeSchema,
  author: {
    ...allowNull(buildObjectSchema({ ...memberProperties, level: countSchema })),
    description: 'Null after the author deleted his account',
  },
};

export const postSchema = buildObjectSchema({
  ...contentProperties,
  pocket: allowNull(buildObjectSchema({ id: uuidSchema, name: stringSchema })),
  image: allowNull(imageSchema),
  likeCount: countSchema,
  commentCount: countSchema,
  isLiked: booleanSchema,
});

export const commentSchema = buildObjectSchema({ ...contentProperties, postId: uuidSchema });

export const reviewCaseSchema = buildObjectSchema({
  ...contentProperties,
  id: { ...uuidSchema, description: 'Id of the case, not of its post or comment' },
  contentType: buildEnumSchema(['post', 'comment']),
  parentBody: { ...allowNull(stringSchema), description: 'For a comment, the body of its post' },
  image: allowNull(imageSchema),
  isHidden: booleanSchema,
  isAuthorSuspended: booleanSchema,
  reasons: buildArraySchema(stringSchema),
});
