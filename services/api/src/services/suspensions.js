import { updateUser } from '../db/users.js';
import { ConflictError, ForbiddenError } from '../errors.js';
import { getMember } from './members.js';

/** A suspended user keeps his own data and can read the community, but cannot contribute to it. */
export function assertNotSuspended(user) {
  if (user.suspendedAt) {
    throw new ForbiddenError('SUSPENDED', `User ${user.id} is suspended from the community`);
  }
}

export async function suspendMember(db, { userId, staffId }) {
  const { role } = await getMember(db, { userId, viewerId: staffId });
  if (role === 'staff') {
    throw new ConflictError('STAFF_NOT_SUSPENDABLE', `User ${userId} has the role staff`);
  }
  await updateUser(db, userId, { suspendedAt: new Date() });
}

export function liftSuspension(db, userId) {
  return updateUser(db, userId, { suspendedAt: null });
}
