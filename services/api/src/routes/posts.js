import { TEXT_LIMITS } from '@daystone/domain/limits';
import { deleteLike } from '../db/posts.js';
import {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  noContentSchema,
  uuidSchema,
} from '../schemas/common.js';
import { postParamsSchema, postSchema, reportBodySchema } from '../schemas/community.js';
import { buildPageSchema, sequencePageProperties } from '../schemas/pagination.js';
import { removeOwnContent } from '../services/content.js';
import { createPost, getPost, likePost, listPosts } from '../services/posts.js';
import { reportPost } from '../services/reports.js';

const postActionSchema = { params: postParamsSchema, response: { 204: noContentSchema } };

export default async function registerPostRoutes(app) {
  const mediaDirectory = app.config.MEDIA_DIRECTORY;

  app.get('/posts', {
    schema: {
      operationId: 'listPosts',
      summary: "List the feed, or one Pocket's feed, newest first",
      querystring: buildObjectSchema({}, { ...sequencePageProperties, pocketId: uuidSchema }),
      response: { 200: buildPageSchema(postSchema) },
    },
    handler: ({ user, query }) => listPosts(app.db, { viewerId: user.id, ...query }),
  });

  app.post('/posts', {
    schema: {
      operationId: 'createPost',
      summary: 'Publish a post; repeating the request returns the same post',
      body: buildObjectSchema(
        { id: uuidSchema, body: buildTextSchema(TEXT_LIMITS.postBody) },
        { pocketId: allowNull(uuidSchema), imageKey: allowNull(uuidSchema) },
      ),
      response: { 200: postSchema },
    },
    handler: ({ user, body }) => createPost(app.db, { userId: user.id, fields: body }),
  });

  app.get('/posts/:postId', {
    schema: {
      operationId: 'getPost',
      summary: 'Read a post',
      params: postParamsSchema,
      response: { 200: postSchema },
    },
    handler: ({ user, params }) => getPost(app.db, { viewerId: user.id, ...params }),
  });

  app.delete('/posts/:postId', {
    schema: { operationId: 'deletePost', summary: "Delete one's own post", ...postActionSchema },
    async handler({ user, params }, reply) {
      await removeOwnContent(app.db, {
        table: 'posts',
        id: params.postId,
        userId: user.id,
        mediaDirectory,
      });
      return reply.status(204).send();
    },
  });

  app.put('/posts/:postId/like', {
    schema: { operationId: 'likePost', summary: 'Like a post', ...postActionSchema },
    async handler({ user, params }, reply) {
      await likePost(app.db, { user, ...params });
      return reply.status(204).send();
    },
  });

  app.delete('/posts/:postId/like', {
    schema: { operationId: 'unlikePost', summary: 'Remove a like', ...postActionSchema },
    async handler({ user, params }, reply) {
      await deleteLike(app.db, { userId: user.id, ...params });
      return reply.status(204).send();
    },
  });

  app.post('/posts/:postId/reports', {
    schema: {
      operationId: 'reportPost',
      summary: 'Report a post to staff',
      body: reportBodySchema,
      ...postActionSchema,
    },
    async handler({ user, params, body }, reply) {
      await reportPost(app.db, { user, ...params, ...body });
      return reply.status(204).send();
    },
  });
}
