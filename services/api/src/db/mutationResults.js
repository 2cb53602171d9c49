export async function listMutationResults(db, { userId, ids }) {
  if (ids.length === 0) return [];
  return db('mutationResults').where({ userId }).whereIn('id', ids).select('id', 'status', 'code');
}

/** Records each unknown id as applied, the usual outcome, and returns those ids. */
export async function insertNewMutationIds(db, { userId, ids }) {
  if (ids.length === 0) return [];
  const rows = await db('mutationResults')
    .insert(ids.map((id) => ({ userId, id, status: 'applied' })))
    .onConflict()
    .ignore()
    .returning('id');
  return rows.map(({ id }) => id);
}

export async function updateMutationResult(db, { userId, id, status, code }) {
  await db('mutationResults').where({ userId, id }).update({ status, code });
}
