import { join } from 'node:path';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { buildLoggerOptions } from './logging.js';
import authentication from './plugins/authentication.js';
import errorHandler, { sendError } from './plugins/errorHandler.js';
import openApi from './plugins/openApi.js';
import subscriptionRefresh from './plugins/subscriptionRefresh.js';
import validation from './plugins/validation.js';

const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const SOCKET_MESSAGE_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/**
 * Builds the API without listening. The caller owns `db` and closes it. `plugins` are
 * `[plugin, options]` pairs whose hooks run before authentication.
 */
export async function buildApp({ config, db, integrations, logStream, plugins = [] }) {
  const app = Fastify({
    logger: buildLoggerOptions({ level: config.LOG_LEVEL, stream: logStream }),
    trustProxy: config.TRUST_PROXY || false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  app.decorate('config', config);
  // Fastify binds a decorator that is a function, which would drop Knex's properties.
  app.decorate('db', { getter: () => db });
  app.decorate('integrations', integrations);

  for (const [plugin, options] of plugins) await app.register(plugin, options);
  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES } });
  await app.register(errorHandler);
  await app.register(validation);
  await app.register(authentication);
  await app.register(subscriptionRefresh);
  await app.register(openApi);
  await app.register(autoload, { dir: join(import.meta.dirname, 'routes') });

  return app;
}
