export function listChapters(db, userId) {
  return db('chapters').where({ userId }).orderBy('number');
}
