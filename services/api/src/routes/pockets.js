import { buildObjectSchema, latitudeSchema, longitudeSchema } from '../schemas/common.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { nearbyPocketSchema, pocketParamsSchema, pocketSchema } from '../schemas/pocket.js';
import { integerKeyPageProperties, textKeyPageProperties } from '../schemas/sortedPages.js';
import { getPocket, joinPocket, leavePocket, listPockets } from '../services/pockets.js';

const listQuerySchema = {
  ...buildObjectSchema({}, { lat: latitudeSchema, lng: longitudeSchema, ...textKeyPageProperties }),
  dependencies: {
    // With coordinates the list is sorted by distance, so its cursor holds an integer.
    lat: { required: ['lng'], properties: { cursor: integerKeyPageProperties.cursor } },
    lng: ['lat'],
  },
};

export default async function registerPocketRoutes(app) {
  app.get('/pockets', {
    schema: {
      operationId: 'listPockets',
      summary: 'List joined Pockets and those within 50 km, nearest first',
      querystring: listQuerySchema,
      response: { 200: buildPageSchema(nearbyPocketSchema) },
    },
    handler: ({ user, query }) =>
      listPockets(app.db, { ...query, userId: user.id, now: new Date() }),
  });

  app.get('/pockets/:pocketId', {
    schema: {
      operationId: 'getPocket',
      summary: 'Read a Pocket',
      params: pocketParamsSchema,
      response: { 200: pocketSchema },
    },
    handler: ({ user, params }) =>
      getPocket(app.db, { ...params, userId: user.id, now: new Date() }),
  });

  app.put('/pockets/:pocketId/membership', {
    schema: {
      operationId: 'joinPocket',
      summary: 'Join a Pocket',
      params: pocketParamsSchema,
      response: { 200: pocketSchema },
    },
    handler: ({ user, params }) => joinPocket(app.db, { ...params, user, now: new Date() }),
  });

  app.delete('/pockets/:pocketId/membership', {
    schema: {
      operationId: 'leavePocket',
      summary: 'Leave a Pocket',
      params: pocketParamsSchema,
      response: { 200: pocketSchema },
    },
    handler: ({ user, params }) =>
      leavePocket(app.db, { ...params, userId: user.id, now: new Date() }),
  });
}
