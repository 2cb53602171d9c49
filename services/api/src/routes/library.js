import { isPremium } from '@daystone/domain/premium';
import {
  libraryItemParamsSchema,
  libraryItemSchema,
  libraryQuerySchema,
} from '../schemas/libraryItem.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { getLibraryItem, listLibraryItems } from '../services/library.js';

export default async function registerLibraryRoutes(app) {
  app.get('/library', {
    schema: {
      operationId: 'listLibraryItems',
      summary: 'List library items, newest first',
      querystring: libraryQuerySchema,
      response: { 200: buildPageSchema(libraryItemSchema) },
    },
    handler: ({ user, query }) =>
      listLibraryItems(app.db, { ...query, hasFullAccess: isPremium(user, new Date()) }),
  });

  app.get('/library/:itemId', {
    schema: {
      operationId: 'getLibraryItem',
      summary: 'Read a library item',
      params: libraryItemParamsSchema,
      response: { 200: libraryItemSchema },
    },
    handler: ({ user, params }) =>
      getLibraryItem(app.db, { ...params, hasFullAccess: isPremium(user, new Date()) }),
  });
}
