// Knex modifiers that limit a query to the content that the user `viewerId` may read.

/**
 * Excludes hidden rows of `table` ('posts' or 'comments'), those of suspended authors, and those of
 * authors who have blocked the viewer or were blocked by him.
 */
export function whereContentVisible(query, table, viewerId) {
  query.where(`${table}.hidden`, false).whereRaw(
    `(:authorId: is null or :authorId: not in (
       select id from users where suspended_at is not null
       union all select blocked_id from blocks where blocker_id = :viewerId
       union all select blocker_id from blocks where blocked_id = :viewerId))`,
    { authorId: `${table}.authorId`, viewerId },
  );
}

export function wherePostVisible(query, viewerId) {
  query.modify(whereContentVisible, 'posts', viewerId).whereRaw(
    `(posts.pocket_id is null
      or posts.pocket_id in (select pocket_id from pocket_members where user_id = :viewerId))`,
    { viewerId },
  );
}
