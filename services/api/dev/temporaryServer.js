// Runs the dev API on a database and media directory that are deleted on exit. End-to-end tests,
// screenshots and benchmarks start it.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exitWithStartupError, startServer } from '../src/startup.js';
import { buildDevApp } from './app.js';
import { createTemporaryDatabase } from './database.js';
import { startScriptedEndpoint } from './scriptedModel/endpoint.js';

try {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'daystone-media-'));
  const modelEndpoint = await startScriptedEndpoint();
  const app = await buildDevApp({
    ...modelEndpoint.environment,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: process.env.PORT ?? 0,
  });
  app.get('/dev/model-requests', { config: { isPublic: true } }, async () =>
    modelEndpoint.listRequests(),
  );
  app.addHook('onClose', async () => {
    await modelEndpoint.close();
    await app.db.destroy();
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true });
  });
  await startServer(app);
  process.send?.({ apiUrl: app.listeningOrigin, databaseUrl });
} catch (error) {
  exitWithStartupError(error);
}
