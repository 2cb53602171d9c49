import { UNCATEGORISED } from '@daystone/domain/partnerMap';

export async function countMapItems(db, userId) {
  const { rows } = await db.raw(
    `select (select count(*) from map_categories
             where user_id = :userId and not deleted and id <> :uncategorisedId)
          + (select count(*) from map_circles where user_id = :userId and not deleted) as count`,
    { userId, uncategorisedId: UNCATEGORISED.id },
  );
  return rows[0].count;
}

/** Lists `{ id, deleted }` for the category and its ancestors, nearest first, tombstones included. */
export async function listCategoryPath(db, { userId, categoryId }) {
  const { rows } = await db.raw(
    `with recursive path as (
       select id, parent_id, deleted, 0 as distance from map_categories
       where user_id = :userId and id = :categoryId
       union all
       select parent.id, parent.parent_id, parent.deleted, distance + 1
       from path join map_categories as parent on parent.user_id = :userId and parent.id = path.parent_id
     )
     select id, deleted from path order by distance`,
    { userId, categoryId },
  );
  return rows;
}

/** Lists `{ id, updatedAt }` for the rows of `table` that match `criteria` and are not tombstones. */
export function listMapItems(db, { table, userId, criteria }) {
  return db(table)
    .where({ ...criteria, userId, deleted: false })
    .select('id', 'updatedAt');
}
