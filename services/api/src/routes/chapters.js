import { TEXT_LIMITS } from '@daystone/domain/limits';
import { chapterSchema, intentionSchema, ratingSchema } from '../schemas/chapter.js';
import {
  booleanSchema,
  buildObjectSchema,
  buildTextSchema,
  timeZoneSchema,
  uuidSchema,
} from '../schemas/common.js';
import { userSchema } from '../schemas/user.js';
import { closeChapter, updateIntention } from '../services/chapters.js';

const paramsSchema = buildObjectSchema({ chapterId: uuidSchema });

export default async function registerChapterRoutes(app) {
  app.patch('/chapters/:chapterId', {
    schema: {
      operationId: 'updateChapterIntention',
      summary: "Change the active chapter's intention",
      params: paramsSchema,
      body: buildObjectSchema({ intention: intentionSchema }),
      response: { 200: chapterSchema },
    },
    handler: ({ user, params, body }) =>
      updateIntention(app.db, { userId: user.id, ...params, ...body }),
  });

  app.post('/chapters/:chapterId/close', {
    schema: {
      operationId: 'closeChapter',
      summary: 'Close a chapter and start the next',
      params: paramsSchema,
      body: buildObjectSchema(
        {
          reflection: buildTextSchema(TEXT_LIMITS.reflection),
          rating: ratingSchema,
          nextIntention: intentionSchema,
          timeZone: timeZoneSchema,
        },
        { isEarlyCloseConfirmed: booleanSchema },
      ),
      response: {
        200: buildObjectSchema({
          user: userSchema,
          closedChapter: chapterSchema,
          nextChapter: chapterSchema,
          grantedFreeYear: booleanSchema,
          wasAlreadyClosed: booleanSchema,
        }),
      },
    },
    handler: ({ user, params, body }) =>
      closeChapter(app.db, { userId: user.id, ...params, closing: body, now: new Date() }),
  });
}
