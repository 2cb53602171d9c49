// Queries that apply to both kinds of content. `table` is 'posts' or 'comments'.

/** A Knex modifier. It selects only the author columns that other users may see. */
export function selectWithAuthor(query, table) {
  query
    .leftJoin('users as authors', 'authors.id', `${table}.authorId`)
    .select(`${table}.*`, { authorName: 'authors.displayName', authorXpTotal: 'authors.xpTotal' });
}

export function findContent(db, { table, id }) {
  return db(table).where({ id }).first();
}

/** Returns whether the row was inserted, which it is not when its id exists. */
export async function insertContent(db, { table, row }) {
  const insertedRows = await db(table).insert(row).onConflict('id').ignore().returning('id');
  return insertedRows.length > 0;
}

export async function updateContent(db, { table, id, fields }) {
  await db(table).where({ id }).update(fields);
}

/** Returns the deleted row, or undefined when there is none. */
export async function deleteContent(db, { table, id }) {
  const [row] = await db(table).where({ id }).delete().returning('*');
  return row;
}
