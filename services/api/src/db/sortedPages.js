import { fetchPage } from './pagination.js';

const UUID_LENGTH = 36;

/** Selects the timestamp `column` as an integer `sortKey` in epoch milliseconds. */
export function selectTimeSortKey(db, column) {
  return db.raw('(extract(epoch from ??) * 1000)::bigint as sort_key', [column]);
}

/**
 * Runs `query`, whose rows have a `sortKey` and a UUID `id`, as one keyset page in that order. A
 * cursor is the `id` of the last row followed by its `sortKey`.
 */
export function fetchSortedPage(db, query, { cursor, limit, direction = 'asc' }) {
  const sortedQuery = db
    .from(query.as('items'))
    .orderBy('sortKey', direction)
    .orderBy('id', direction);
  if (cursor) {
    sortedQuery.whereRaw(`(sort_key, id) ${direction === 'asc' ? '>' : '<'} (:sortKey, :id)`, {
      id: cursor.slice(0, UUID_LENGTH),
      sortKey: cursor.slice(UUID_LENGTH),
    });
  }
  return fetchPage(sortedQuery, { limit, getCursor: ({ id, sortKey }) => `${id}${sortKey}` });
}
