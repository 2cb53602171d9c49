import { fetchPage } from './pagination.js';

export function findLibraryItem(db, itemId) {
  return db('libraryItems').where({ id: itemId }).first();
}

/** Pages through the items whose `searchText` contains all `searchTerms`, newest first. */
export function fetchLibraryItemPage(db, { searchTerms, topic, cursor, limit }) {
  const query = db('libraryItems').orderBy('sequence', 'desc');
  for (const term of searchTerms) query.whereRaw('strpos(search_text, ?) > 0', [term]);
  if (topic) query.where({ topic });
  if (cursor) query.whereRaw('sequence < cast(? as bigint)', [cursor]);
  return fetchPage(query, { limit });
}

export async function upsertLibraryItem(db, item) {
  const [row] = await db('libraryItems').insert(item).onConflict('id').merge().returning('*');
  return row;
}

export async function deleteLibraryItem(db, itemId) {
  await db('libraryItems').where({ id: itemId }).delete();
}
