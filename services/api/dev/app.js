import { join } from 'node:path';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import { buildApp } from '../src/app.js';
import { connectDatabase } from '../src/db/connection.js';
import { loadDevConfig } from './config.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createDevIntegrations } from './integrations.js';

const CORS_OPTIONS = { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 };

/** Builds the API with stand-ins, demo data, test logins and CORS for the browser preview. */
export async function buildDevApp(environment) {
  const config = loadDevConfig(environment);
  const db = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const integrations = createDevIntegrations(config, environment);
  await seedDemoData(db, { config, integrations });

  const app = await buildApp({ config, db, integrations, plugins: [[cors, CORS_OPTIONS]] });
  await app.register(autoload, { dir: join(import.meta.dirname, 'routes') });
  return app;
}
