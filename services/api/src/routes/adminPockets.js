import { buildObjectSchema, noContentSchema } from '../schemas/common.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { pocketInputSchema, pocketParamsSchema, pocketSchema } from '../schemas/pocket.js';
import { textKeyPageProperties } from '../schemas/sortedPages.js';
import { deletePocket, listAllPockets, savePocket } from '../services/pockets.js';

const config = { isStaffOnly: true };

export default async function registerAdminPocketRoutes(app) {
  app.get('/admin/pockets', {
    config,
    schema: {
      operationId: 'listAllPockets',
      summary: 'List all Pockets by name',
      querystring: buildObjectSchema({}, textKeyPageProperties),
      response: { 200: buildPageSchema(pocketSchema) },
    },
    handler: ({ user, query }) =>
      listAllPockets(app.db, { ...query, userId: user.id, now: new Date() }),
  });

  app.put('/admin/pockets/:pocketId', {
    config,
    schema: {
      operationId: 'savePocket',
      summary: 'Create or replace a Pocket',
      params: pocketParamsSchema,
      body: pocketInputSchema,
      response: { 200: pocketSchema },
    },
    handler: ({ user, params, body }) =>
      savePocket(app.db, { ...params, input: body, userId: user.id, now: new Date() }),
  });

  app.delete('/admin/pockets/:pocketId', {
    config,
    schema: {
      operationId: 'deletePocket',
      summary: 'Delete a Pocket with its posts and cancel its upcoming meetups',
      params: pocketParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ params }, reply) {
      const mediaDirectory = app.config.MEDIA_DIRECTORY;
      await deletePocket(app.db, { ...params, mediaDirectory, now: new Date() });
      return reply.status(204).send();
    },
  });
}
