import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrateDatabase } from '../scripts/migrateDatabase.js';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Debian accepts the OS user only on its socket; Homebrew accepts it on localhost. */
export function getDevDatabaseUrl(environment) {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/daystone_dev${query}`;
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function queryServer(databaseUrl, sql, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const lookupSql = 'select 1 from pg_database where datname = $1';
  const { rowCount } = await queryServer(databaseUrl, lookupSql, [name]);
  if (rowCount === 0)
    await queryServer(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  await migrateDatabase(databaseUrl);
}

/** Creates a migrated database with a random name on the development server. */
export async function createTemporaryDatabase() {
  const name = `daystone_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(process.env), name);
  await prepareDatabase(databaseUrl);
  return {
    databaseUrl,
    dropDatabase: () => queryServer(databaseUrl, `drop database ${name} with (force)`),
  };
}
