import { normalizeEmail } from '@daystone/domain/text';
import { consumeAppleNonce, insertAppleNonce } from '../db/appleNonces.js';
import { findOrInsertUser, findUser, updateUser } from '../db/users.js';
import { ConflictError, ServiceUnavailableError, UnauthorizedError } from '../errors.js';
import { encryptText, generateToken } from './secrets.js';
import { createSession } from './sessions.js';
import { runUserTransaction, setUserFields } from './users.js';

const NONCE_LIFETIME_MS = 10 * 60_000;

function assertConfigured(appleAuth) {
  if (!appleAuth) {
    throw new ServiceUnavailableError('APPLE_UNAVAILABLE', 'APPLE_PRIVATE_KEY is not configured');
  }
}

async function verifyIdentity(db, { appleAuth, identityToken }) {
  const identity = await appleAuth.verifyIdentityToken(identityToken).catch((cause) => {
    throw new ServiceUnavailableError('APPLE_UNAVAILABLE', 'Apple JWKS request failed', { cause });
  });
  if (!identity) {
    throw new UnauthorizedError('APPLE_TOKEN_INVALID', 'identityToken failed verification');
  }
  if (!(await consumeAppleNonce(db, { nonce: identity.nonce, now: new Date() }))) {
    throw new UnauthorizedError('APPLE_TOKEN_INVALID', 'nonce is unknown, used or expired');
  }
  return identity;
}

/** Finds the account by Apple's subject, then by verified address; otherwise creates one. */
async function resolveUser(db, { subject, verifiedEmail }) {
  const linkedUser = await findUser(db, { authId: subject });
  if (linkedUser) return linkedUser;
  if (!verifiedEmail) return findOrInsertUser(db, 'authId', subject);

  const { id } = await findOrInsertUser(db, 'email', normalizeEmail(verifiedEmail));
  return runUserTransaction(db, id, (trx, user) => {
    if (user.authId !== null && user.authId !== subject) {
      throw new ConflictError('APPLE_ACCOUNT_MISMATCH', 'email is linked to another Apple subject');
    }
    setUserFields(user, { authId: subject });
    return user;
  });
}

/** The refresh token only serves revocation on account deletion, so a failure is not fatal. */
async function storeRefreshToken(db, { appleAuth, userId, authorizationCode, authSecret, log }) {
  try {
    const refreshToken = await appleAuth.fetchRefreshToken(authorizationCode);
    await updateUser(db, userId, {
      appleRefreshToken: await encryptText(refreshToken, authSecret),
    });
  } catch (err) {
    log.warn({ err }, 'Apple authorization code exchange failed');
  }
}

export async function issueAppleNonce(db, appleAuth) {
  assertConfigured(appleAuth);
  const nonce = generateToken();
  await insertAppleNonce(db, { nonce, expiresAt: new Date(Date.now() + NONCE_LIFETIME_MS) });
  return nonce;
}

export async function signInWithApple(
  db,
  { appleAuth, identityToken, authorizationCode, authSecret, log },
) {
  assertConfigured(appleAuth);
  const identity = await verifyIdentity(db, { appleAuth, identityToken });
  const user = await resolveUser(db, identity);
  if (authorizationCode) {
    await storeRefreshToken(db, { appleAuth, userId: user.id, authorizationCode, authSecret, log });
  }
  return createSession(db, user);
}
