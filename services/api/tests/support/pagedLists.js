/** Follows the cursors of the list at `path`, two items a page, and returns each item's `field`. */
export async function listFieldValues(member, { path, query, field }) {
  const values = [];
  let cursor;
  do {
    const search = new URLSearchParams({ ...query, limit: 2, ...(cursor && { cursor }) });
    const { body } = await member.get(`${path}?${search}`);
    values.push(...body.items.map((item) => item[field]));
    cursor = body.nextCursor;
  } while (cursor);
  return values;
}
