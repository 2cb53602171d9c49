import envSchema from 'env-schema';
import { omitBy } from 'es-toolkit';

const text = { type: 'string', minLength: 1 };
const httpUrl = { type: 'string', pattern: '^https?://' };
const databaseUrl = { type: 'string', pattern: '^postgres(ql)?://' };

const configSchema = {
  type: 'object',
  required: ['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'],
  properties: {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: { type: 'string', minLength: 32 },
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: text,
    HOST: { ...text, default: '0.0.0.0' },
    PORT: { type: 'integer', minimum: 0, maximum: 65_535, default: 3000 },
    TRUST_PROXY: { type: 'string', default: '' },
    MEDIA_DIRECTORY: { ...text, default: 'media' },
    LOG_LEVEL: { enum: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' },
    DATABASE_POOL_SIZE: { type: 'integer', minimum: 2, default: 10 },
    AUTH_RATE_LIMIT: { type: 'integer', minimum: 1, default: 30 },
    APPLE_BUNDLE_ID: text,
    APPLE_TEAM_ID: text,
    APPLE_KEY_ID: text,
    APPLE_PRIVATE_KEY: text,
    APP_STORE_ISSUER_ID: text,
    APP_STORE_KEY_ID: text,
    APP_STORE_PRIVATE_KEY: text,
    GOOGLE_PLAY_PACKAGE_NAME: text,
    GOOGLE_PLAY_CLIENT_EMAIL: text,
    GOOGLE_PLAY_PRIVATE_KEY: text,
    LLM_BASE_URL: httpUrl,
    LLM_MODEL: text,
    LLM_API_KEY: text,
    LLM_PROVIDER_NAME: text,
    SEARCH_BASE_URL: httpUrl,
  },
  dependencies: {
    APPLE_PRIVATE_KEY: ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID'],
    APP_STORE_PRIVATE_KEY: ['APPLE_BUNDLE_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID'],
    GOOGLE_PLAY_PRIVATE_KEY: ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_CLIENT_EMAIL'],
    LLM_BASE_URL: ['LLM_MODEL'],
  },
};

/** An empty setting counts as unset. */
export function loadConfig(environment) {
  const data = omitBy(environment, (value) => value === '');
  return envSchema({ schema: configSchema, data, env: false });
}

/** For scripts that use the database and no other setting. */
export function loadDatabaseUrl(environment) {
  const schema = {
    type: 'object',
    required: ['DATABASE_URL'],
    properties: { DATABASE_URL: databaseUrl },
  };
  return envSchema({ schema, data: environment, env: false }).DATABASE_URL;
}
