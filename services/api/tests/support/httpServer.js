import { after } from 'node:test';
import Fastify from 'fastify';

/** Starts a loopback server that stands in for an outside service and returns its base URL. */
export async function startHttpServer(registerRoutes) {
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  registerRoutes(server);
  after(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}
