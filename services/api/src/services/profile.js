import { normalizeEmail, normalizeLine } from '@daystone/domain/text';
import { ConflictError } from '../errors.js';
import { consumeEmailCode, sendEmailCode } from './emailCodes.js';
import { assertNoSlurInName } from './slurScreening.js';
import { normalizeHomeArea, runUserTransaction, serializeUser, setUserFields } from './users.js';

const UNIQUE_EMAIL_CONSTRAINT = 'users_email_unique';

function saveUserFields(db, userId, fields) {
  return runUserTransaction(db, userId, (trx, user) => {
    setUserFields(user, fields);
    return serializeUser(user);
  });
}

/** The purpose names the user, so the code can neither sign in nor change another account. */
function buildCodeScope(userId, email) {
  return { email: normalizeEmail(email), purpose: `changeEmail:${userId}` };
}

/** An undefined `displayName` or `homeArea` stays as it is. A null `homeArea` removes it. */
export function updateProfile(db, { userId, displayName, homeArea }) {
  if (displayName !== undefined) assertNoSlurInName(displayName);
  return saveUserFields(db, userId, {
    ...(displayName !== undefined && { displayName: normalizeLine(displayName) }),
    ...(homeArea !== undefined && normalizeHomeArea(homeArea ?? {})),
  });
}

/** Never reads the users table, so the response does not reveal whether `email` is taken. */
export function sendEmailChangeCode(db, { userId, email, mailer, authSecret }) {
  return sendEmailCode(db, { ...buildCodeScope(userId, email), mailer, authSecret });
}

/** Only a caller who has proved with `code` that he owns `email` learns that it is taken. */
export async function changeEmail(db, { userId, email, code, authSecret }) {
  const scope = buildCodeScope(userId, email);
  await consumeEmailCode(db, { ...scope, code, authSecret });
  try {
    return await saveUserFields(db, userId, { email: scope.email });
  } catch (error) {
    if (error.constraint !== UNIQUE_EMAIL_CONSTRAINT) throw error;
    throw new ConflictError('EMAIL_TAKEN', 'email belongs to another user');
  }
}
