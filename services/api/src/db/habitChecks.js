/**
 * Returns what validating a check needs, in one round trip: `{ xp, firstChapterStartDate,
 * dateCheckCount }`. Returns undefined when the user has no habit `habitId`.
 */
export async function findCheckContext(db, { userId, habitId, date }) {
  const { rows } = await db.raw(
    `select xp,
       (select start_date from chapters where user_id = :userId and number = 1)
         as first_chapter_start_date,
       (select count(*) from habit_checks where user_id = :userId and date = :date and not deleted)
         as date_check_count
     from habits where user_id = :userId and id = :habitId and not deleted`,
    { userId, habitId, date },
  );
  return rows[0];
}
