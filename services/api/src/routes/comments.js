import { TEXT_LIMITS } from '@daystone/domain/limits';
import {
  buildObjectSchema,
  buildTextSchema,
  noContentSchema,
  uuidSchema,
} from '../schemas/common.js';
import { commentSchema, postParamsSchema, reportBodySchema } from '../schemas/community.js';
import { buildPageSchema, sequencePageProperties } from '../schemas/pagination.js';
import { createComment, listComments } from '../services/comments.js';
import { removeOwnContent } from '../services/content.js';
import { reportComment } from '../services/reports.js';

const commentActionSchema = {
  params: buildObjectSchema({ commentId: uuidSchema }),
  response: { 204: noContentSchema },
};

export default async function registerCommentRoutes(app) {
  app.get('/posts/:postId/comments', {
    schema: {
      operationId: 'listComments',
      summary: "List a post's comments, oldest first",
      params: postParamsSchema,
      querystring: buildObjectSchema({}, sequencePageProperties),
      response: { 200: buildPageSchema(commentSchema) },
    },
    handler: ({ user, params, query }) =>
      listComments(app.db, { viewerId: user.id, ...params, ...query }),
  });

  app.post('/posts/:postId/comments', {
    schema: {
      operationId: 'createComment',
      summary: 'Comment on a post; repeating the request returns the same comment',
      params: postParamsSchema,
      body: buildObjectSchema({ id: uuidSchema, body: buildTextSchema(TEXT_LIMITS.commentBody) }),
      response: { 200: commentSchema },
    },
    handler: ({ user, params, body }) =>
      createComment(app.db, { userId: user.id, fields: { ...params, ...body } }),
  });

  app.delete('/comments/:commentId', {
    schema: {
      operationId: 'deleteComment',
      summary: "Delete one's own comment",
      ...commentActionSchema,
    },
    async handler({ user, params }, reply) {
      await removeOwnContent(app.db, { table: 'comments', id: params.commentId, userId: user.id });
      return reply.status(204).send();
    },
  });

  app.post('/comments/:commentId/reports', {
    schema: {
      operationId: 'reportComment',
      summary: 'Report a comment to staff',
      body: reportBodySchema,
      ...commentActionSchema,
    },
    async handler({ user, params, body }, reply) {
      await reportComment(app.db, { user, ...params, ...body });
      return reply.status(204).send();
    },
  });
}
