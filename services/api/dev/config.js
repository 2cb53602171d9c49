import { loadConfig } from '../src/config.js';
import { getDevDatabaseUrl } from './database.js';

/** Fills in the settings that production requires. `environment` overrides each of them. */
export function loadDevConfig(environment) {
  return loadConfig({
    AUTH_SECRET: 'development-secret-never-used-in-production',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Daystone <hello@example.com>',
    LOG_LEVEL: 'warn',
    AUTH_RATE_LIMIT: 10_000,
    ...environment,
    DATABASE_URL: getDevDatabaseUrl(environment),
  });
}
