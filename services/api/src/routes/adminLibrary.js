import { deleteLibraryItem } from '../db/libraryItems.js';
import { noContentSchema } from '../schemas/common.js';
import {
  libraryItemInputSchema,
  libraryItemParamsSchema,
  libraryItemSchema,
  libraryQuerySchema,
} from '../schemas/libraryItem.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { listLibraryItems, saveLibraryItem } from '../services/library.js';

const config = { isStaffOnly: true };

export default async function registerAdminLibraryRoutes(app) {
  app.get('/admin/library', {
    config,
    schema: {
      operationId: 'listAllLibraryItems',
      summary: 'List library items with nothing withheld',
      querystring: libraryQuerySchema,
      response: { 200: buildPageSchema(libraryItemSchema) },
    },
    handler: ({ query }) => listLibraryItems(app.db, { ...query, hasFullAccess: true }),
  });

  app.put('/admin/library/:itemId', {
    config,
    schema: {
      operationId: 'saveLibraryItem',
      summary: 'Create or replace a library item',
      params: libraryItemParamsSchema,
      body: libraryItemInputSchema,
      response: { 200: libraryItemSchema },
    },
    handler: ({ params, body }) => saveLibraryItem(app.db, { ...params, input: body }),
  });

  app.delete('/admin/library/:itemId', {
    config,
    schema: {
      operationId: 'deleteLibraryItem',
      summary: 'Delete a library item',
      params: libraryItemParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ params }, reply) {
      await deleteLibraryItem(app.db, params.itemId);
      return reply.status(204).send();
    },
  });
}
