import { ServiceUnavailableError } from '../errors.js';
import { buildEnumSchema, buildObjectSchema } from '../schemas/common.js';

export default async function registerHealthRoutes(app) {
  app.get('/health', {
    config: { isPublic: true },
    schema: {
      operationId: 'getHealth',
      summary: 'Report whether the database answers',
      response: { 200: buildObjectSchema({ status: buildEnumSchema(['ok']) }) },
    },
    async handler() {
      await app.db.raw('select 1').catch((cause) => {
        throw new ServiceUnavailableError('DATABASE_UNAVAILABLE', 'Database query failed', {
          cause,
        });
      });
      return { status: 'ok' };
    },
  });
}
