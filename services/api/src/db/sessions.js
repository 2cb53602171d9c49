export async function insertSession(db, session) {
  await db('sessions').insert(session);
}

export function findSessionUser(db, { tokenHash, now }) {
  return db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash })
    .where('sessions.expiresAt', '>', now)
    .first('users.*', 'sessions.expiresAt as sessionExpiresAt');
}

export async function updateSessionExpiry(db, { tokenHash, expiresAt }) {
  await db('sessions').where({ tokenHash }).update({ expiresAt });
}

export async function deleteSession(db, tokenHash) {
  await db('sessions').where({ tokenHash }).delete();
}
