export async function insertAppleNonce(db, { nonce, expiresAt }) {
  await db('appleNonces').insert({ nonce, expiresAt });
}

/** Deletes `nonce` and returns whether it existed and was unexpired. */
export async function consumeAppleNonce(db, { nonce, now }) {
  return (await db('appleNonces').where({ nonce }).where('expiresAt', '>', now).delete()) > 0;
}
