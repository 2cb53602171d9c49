import { loadDatabaseUrl } from '../src/config.js';
import { exitWithStartupError } from '../src/startup.js';
import { migrateDatabase } from './migrateDatabase.js';

try {
  const appliedMigrations = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(`Applied ${appliedMigrations.length} migrations.`);
} catch (error) {
  exitWithStartupError(error);
}
