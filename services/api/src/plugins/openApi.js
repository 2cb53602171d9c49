import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { errorSchema } from '../schemas/common.js';

/** `config.documentedSchema` overrides parts of a route's schema in the OpenAPI document only. */
function documentRoute({ schema, url, route }) {
  const { isPublic, isStaffOnly, documentedSchema } = route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...documentedSchema,
      ...(isPublic && { security: [] }),
      ...(isStaffOnly && { 'x-staff-only': true }),
      response: { ...schema?.response, ...documentedSchema?.response, default: { $ref: 'Error#' } },
    },
  };
}

export default fastifyPlugin(async (app) => {
  app.addSchema({ $id: 'Error', ...errorSchema });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Daystone API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform: documentRoute,
  });
});
