/** FOR UPDATE also blocks inserts that reference the user, so no row can escape the deletion. */
export function lockUserForDeletion(trx, userId) {
  return trx('users').where({ id: userId }).forUpdate().first();
}

/** Each table that references the user cascades, or sets the reference to null. */
export async function deleteUser(trx, userId) {
  await trx('users').where({ id: userId }).delete();
}
