export function findUsage(db, userId) {
  return db('aiUsage').where({ userId }).first();
}

export async function upsertUsage(db, usage) {
  await db('aiUsage').insert(usage).onConflict('userId').merge();
}

export function listReservations(db, { userId, now }) {
  return db('aiReservations').where({ userId }).where('expiresAt', '>', now);
}

export async function upsertReservation(db, reservation) {
  await db('aiReservations').insert(reservation).onConflict(['userId', 'messageId']).merge();
}

/** Also deletes the user's expired reservations, which a killed process leaves behind. */
export async function deleteReservation(db, { userId, messageId, now }) {
  await db('aiReservations')
    .where({ userId })
    .where((query) => query.where({ messageId }).orWhere('expiresAt', '<=', now))
    .delete();
}
