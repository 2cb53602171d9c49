export function listIdentitySections(db, userId) {
  return db('identity_sections').where({ userId }).select('section', 'value');
}
