import { join } from 'node:path';

export default {
  client: 'pg',
  connection: process.env.DATABASE_URL,
  migrations: {
    directory: join(import.meta.dirname, 'migrations'),
    stub: join(import.meta.dirname, 'scripts/migration.stub'),
  },
  seeds: { directory: join(import.meta.dirname, 'seeds') },
};
