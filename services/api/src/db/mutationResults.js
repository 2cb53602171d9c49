export async function listMutationResults(db, { userId, ids }) {
  if (ids.length === 0) return [];
  return db('mutationResults').where({ userId }).whereIn('id', ids).select('id', 'status', 'code');
}

export async function insertMutationResults(db, { userId, results }) {
  if (results.length === 0) return;
  await db('mutationResults').insert(results.map((result) => ({ ...result, userId })));
}
