import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { connectDatabase } from './db/connection.js';
import { createIntegrations } from './integrations/index.js';
import { exitWithStartupError, startServer } from './startup.js';

try {
  const config = loadConfig(process.env);
  const db = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await startServer(await buildApp({ config, db, integrations: createIntegrations(config) }));
} catch (error) {
  exitWithStartupError(error);
}
