import { DAY_MS } from '@daystone/domain/dates';
import {
  deleteSession,
  findSessionUser,
  insertSession,
  updateSessionExpiry,
} from '../db/sessions.js';
import { UnauthorizedError } from '../errors.js';
import { generateToken, hashToken } from './secrets.js';
import { serializeUser } from './users.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

function calculateExpiry() {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

export async function createSession(db, user) {
  const token = generateToken();
  await insertSession(db, {
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: calculateExpiry(),
  });
  return { token, user: serializeUser(user) };
}

/** Returns the user row for `token`. Using a session extends it, at most once a day. */
export async function authenticateSession(db, token) {
  const tokenHash = hashToken(token);
  const row = await findSessionUser(db, { tokenHash, now: new Date() });
  if (!row) {
    throw new UnauthorizedError('SESSION_INVALID', 'Bearer token is missing, expired or revoked');
  }

  const { sessionExpiresAt, ...user } = row;
  const expiresAt = calculateExpiry();
  if (expiresAt - sessionExpiresAt > RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(db, { tokenHash, expiresAt });
  }
  return user;
}

export function revokeSession(db, token) {
  return deleteSession(db, hashToken(token));
}
