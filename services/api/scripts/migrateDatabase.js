import knex from 'knex';
import knexConfig from '../knexfile.js';

/** Applies pending migrations, then the production seeds, which are idempotent. */
export async function migrateDatabase(databaseUrl) {
  const db = knex({ ...knexConfig, connection: databaseUrl });
  try {
    const [, appliedMigrations] = await db.migrate.latest();
    await db.seed.run();
    return appliedMigrations;
  } finally {
    await db.destroy();
  }
}
