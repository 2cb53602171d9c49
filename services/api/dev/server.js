import { exitWithStartupError, startServer } from '../src/startup.js';
import { buildDevApp } from './app.js';
import { getDevDatabaseUrl, prepareDatabase } from './database.js';

try {
  await prepareDatabase(getDevDatabaseUrl(process.env));
  const app = await buildDevApp(process.env);
  await startServer(app);
  console.log(`Daystone API: http://localhost:${app.config.PORT}`);
} catch (error) {
  exitWithStartupError(error);
}
