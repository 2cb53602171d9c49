import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { loadDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase } from '../../dev/database.js';
import { createMemoryMailer } from '../../dev/standIns/mailer.js';
import { buildApp } from '../../src/app.js';
import { connectDatabase } from '../../src/db/connection.js';
import { createIntegrations } from '../../src/integrations/index.js';
import { exitWithStartupError } from '../../src/startup.js';

/**
 * Builds the production API on a new database, which is dropped after the file's tests. Call it at
 * the top level of a test file. Tests stay independent by creating their own users.
 */
export async function createTestApp({ environment, integrations, logStream } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase().catch(exitWithStartupError);
  const config = loadDevConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'daystone-media-')),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const db = connectDatabase(databaseUrl, config.DATABASE_POOL_SIZE);
  const app = await buildApp({
    config,
    db,
    integrations: {
      ...createIntegrations(config),
      mailer: createMemoryMailer(() => {}),
      ...integrations,
    },
    logStream,
  });
  await app.ready();

  after(async () => {
    await app.close();
    await db.destroy();
    await dropDatabase();
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
  });
  return app;
}
