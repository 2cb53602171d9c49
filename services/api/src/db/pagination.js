/** Runs the ordered and filtered Knex `query` as one keyset page: `{ items, nextCursor }`. */
export async function fetchPage(query, { limit, getCursor = ({ sequence }) => String(sequence) }) {
  const rows = await query.limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? getCursor(items.at(-1)) : null };
}
