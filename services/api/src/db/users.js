export function findUser(db, criteria) {
  return db('users').where(criteria).first();
}

/** NO KEY UPDATE serializes writers without blocking inserts that reference the user. */
export function lockUser(trx, userId) {
  return trx('users').where({ id: userId }).forNoKeyUpdate().first();
}

export async function updateUser(db, userId, fields) {
  await db('users').where({ id: userId }).update(fields);
}

/** Returns the user whose unique column `field` equals `value`, inserting the row if necessary. */
export async function findOrInsertUser(db, field, value) {
  const [user] = await db('users')
    .insert({ [field]: value })
    .onConflict(field)
    .merge()
    .returning('*');
  return user;
}
