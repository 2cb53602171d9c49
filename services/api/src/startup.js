import closeWithGrace from 'close-with-grace';
import { deleteExpiredRows } from './db/expiredRows.js';
import { removeAbandonedImages } from './services/media.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

const UNREACHABLE_HINT = 'PostgreSQL is unreachable: start it, or correct DATABASE_URL.';
const HINTS_BY_ERROR_CODE = {
  ECONNREFUSED: UNREACHABLE_HINT,
  ENOENT: UNREACHABLE_HINT,
  ENOTFOUND: UNREACHABLE_HINT,
  28000:
    'Create the role with `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL.',
  '28P01': 'Correct the user name and password in DATABASE_URL.',
  '3D000': 'Create the database with `createdb`, or correct DATABASE_URL.',
  42501: 'Grant the role this permission; creating a database needs `ALTER ROLE … CREATEDB`.',
  '42P01': 'Run `npm run migrate` first.',
  EADDRINUSE: 'Stop the other process, or set PORT.',
};

/** Returns one line with the cause of `error` and, for a known cause, the fix. */
export function describeStartupError(error) {
  const cause = error.message || error.code;
  const hint = HINTS_BY_ERROR_CODE[error.code];
  return hint ? `${hint} (${cause})` : cause;
}

export function exitWithStartupError(error) {
  process.stderr.write(`${describeStartupError(error)}\n`);
  process.exit(1);
}

async function runCleanup({ db, config }) {
  await deleteExpiredRows(db);
  await removeAbandonedImages(db, config.MEDIA_DIRECTORY);
}

/** Listens until SIGINT or SIGTERM, then finishes open requests and closes the database pool. */
export async function startServer(app) {
  const { config, db, log } = app;
  await runCleanup(app);
  const cleanupTimer = setInterval(() => {
    runCleanup(app).catch((err) => log.error({ err }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);

  await app.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'Shutting down after an uncaught error');
    clearInterval(cleanupTimer);
    await app.close();
    await db.destroy();
  });
}
