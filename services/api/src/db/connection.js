import { camelCase, mapKeys, memoize, snakeCase } from 'es-toolkit';
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 30_000;

pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toColumnName = memoize((identifier) => (identifier === '*' ? '*' : snakeCase(identifier)));
const toPropertyName = memoize(camelCase);

function convertRows(rows) {
  return rows.map((row) =>
    row?.constructor === Object ? mapKeys(row, (_, column) => toPropertyName(column)) : row,
  );
}

function convertResult(result) {
  if (Array.isArray(result)) return convertRows(result);
  if (result?.command) return { ...result, rows: convertRows(result.rows) };
  return convertRows([result])[0];
}

/**
 * Returns a Knex instance whose builder takes camelCase identifiers. Result rows have camelCase
 * keys, those of `db.raw` too. The contents of JSON columns are left unchanged.
 */
export function connectDatabase(databaseUrl, poolSize = 2) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      keepAlive: true,
      // Releases the user lock of an API host that died during a transaction.
      idle_in_transaction_session_timeout: LOCK_TIMEOUT_MS,
      lock_timeout: LOCK_TIMEOUT_MS,
    },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, which can be personal text, out of error messages and logs.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toColumnName(identifier)),
    postProcessResponse: convertResult,
  });
}
