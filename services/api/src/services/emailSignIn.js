import { normalizeEmail } from '@daystone/domain/text';
import { findOrInsertUser } from '../db/users.js';
import { consumeEmailCode, sendEmailCode } from './emailCodes.js';
import { createSession } from './sessions.js';

const PURPOSE = 'signIn';

/** Never reads the users table, so neither the response nor its timing reveals an account. */
export function sendSignInCode(db, { email, mailer, authSecret }) {
  return sendEmailCode(db, { email: normalizeEmail(email), purpose: PURPOSE, mailer, authSecret });
}

export async function signInWithEmail(db, { email, code, authSecret }) {
  const normalizedEmail = normalizeEmail(email);
  await consumeEmailCode(db, { email: normalizedEmail, purpose: PURPOSE, code, authSecret });
  return createSession(db, await findOrInsertUser(db, 'email', normalizedEmail));
}
