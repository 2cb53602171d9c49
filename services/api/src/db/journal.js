export function listPrompts(db) {
  return db('prompts').orderBy('dayIndex');
}

/** Returns a query for use as a column value, which saves a round trip. */
export function buildPromptIdQuery(db, dayIndex) {
  return db('prompts').where({ dayIndex }).select('id');
}

/** Chapters leave no gaps, so `date` belongs to the last one that had started by then. */
export function findChapterByDate(db, { userId, date }) {
  return db('chapters')
    .where({ userId })
    .where('startDate', '<=', date)
    .orderBy('number', 'desc')
    .first('id', 'startDate');
}

export function listDraftConflictIds(db, { userId, date, draftId }) {
  return db('journal_conflicts').where({ userId, date, draftId, deleted: false }).pluck('id');
}
