export async function deleteExpiredCredentials(db) {
  const now = new Date();
  await db('sessions').where('expiresAt', '<', now).delete();
  await db('appleNonces').where('expiresAt', '<', now).delete();
  await db('emailCodes').where('expiresAt', '<', now).where('windowEndsAt', '<', now).delete();
}
