import { normalizeEmail } from '@daystone/domain/text';
import { findUser } from '../db/users.js';
import { NotFoundError } from '../errors.js';
import { runUserTransaction, setUserFields } from './users.js';

/** The user record takes a new sync version, so the user's phones receive the role. */
export async function grantStaffRole(db, email) {
  const user = await findUser(db, { email: normalizeEmail(email) });
  if (!user) {
    throw new NotFoundError('USER_NOT_FOUND', `No user has the address ${email}: sign up first.`);
  }
  await runUserTransaction(db, user.id, (trx, lockedUser) =>
    setUserFields(lockedUser, { role: 'staff' }),
  );
}
