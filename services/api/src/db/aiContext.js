export function findActiveChapter(db, userId) {
  return db('chapters')
    .where({ userId, status: 'active' })
    .first('number', 'intention', 'startDate');
}

/** Each habit has a `firstCheckDate`, which is null when it has never been checked. */
export function listActiveHabits(db, userId) {
  const firstCheckDate = db('habitChecks')
    .where({ userId, habitId: db.ref('habits.id') })
    .min('date');
  return db('habits')
    .where({ userId, deleted: false, archived: false })
    .orderBy('sortOrder')
    .select('id', 'name', 'paused', 'scheduleHistory', { firstCheckDate });
}

/** Lists `{ habitId, dates }` for the checks of `habitIds` from `startDate` on. */
export function listCheckedDates(db, { userId, habitIds, startDate }) {
  return db('habitChecks')
    .where({ userId, deleted: false })
    .where('date', '>=', startDate)
    .whereIn('habitId', habitIds)
    .groupBy('habitId')
    .select('habitId', db.raw('json_agg(date) as dates'));
}

/** Lists the newest entries that have text, each cut to `maxLength` code points. */
export function listRecentEntries(db, { userId, limit, maxLength }) {
  return db('journalEntries')
    .where({ userId })
    .where('body', '~', '\\S')
    .orderBy('date', 'desc')
    .limit(limit)
    .select('date', db.raw('left(body, ?) as text', [maxLength]));
}
