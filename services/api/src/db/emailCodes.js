/** Returns the row for `emailHash` under a row lock, inserting an empty one if necessary. */
export async function lockEmailCode(trx, emailHash) {
  const [row] = await trx('emailCodes')
    .insert({ emailHash })
    .onConflict('emailHash')
    .merge()
    .returning('*');
  return row;
}

export async function updateEmailCode(db, criteria, fields) {
  await db('emailCodes').where(criteria).update(fields);
}

/** Clears an undelivered code. It no longer counts as sent, unless it has been guessed at. */
export async function revokeEmailCode(db, { emailHash, codeHash }) {
  const sendCount = db.raw('case when attempt_count = 0 then send_count - 1 else send_count end');
  await updateEmailCode(db, { emailHash, codeHash }, { codeHash: null, sendCount });
}

/**
 * Counts one attempt at the unexpired code for `emailHash` and returns its row, if there is one.
 * The single UPDATE gives each concurrent attempt its own `attemptCount`.
 */
export async function recordCodeAttempt(db, { emailHash, now }) {
  const [row] = await db('emailCodes')
    .where({ emailHash })
    .whereNotNull('codeHash')
    .where('expiresAt', '>', now)
    .increment('attemptCount')
    .returning('*');
  return row;
}

/** Returns whether a row matched. */
export async function deleteEmailCode(db, { emailHash, codeHash }) {
  return (await db('emailCodes').where({ emailHash, codeHash }).delete()) > 0;
}
