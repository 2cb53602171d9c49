import { buildIdentity } from '@daystone/domain/identity';
import { listIdentitySections } from '../db/identitySections.js';

/** Resolves to the user's identity. Sections that he has not written are empty. */
export async function loadIdentity(db, userId) {
  return buildIdentity(await listIdentitySections(db, userId));
}
