const PUBLIC_COLUMNS = ['id', 'reply', 'sources', 'reason', 'createdAt'];

/** A second report of one exchange replaces the reason of the first. */
export async function upsertReplyReport(db, { sources, ...report }) {
  await db('aiReports')
    .insert({ ...report, sources: JSON.stringify(sources) })
    .onConflict(['userId', 'exchangeId'])
    .merge(['reason']);
}

/** Returns a query for all users' reports after `cursor`, oldest first, without their authors. */
export function buildReplyReportQuery(db, cursor = 0) {
  return db('aiReports')
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .select('sequence', ...PUBLIC_COLUMNS);
}

export function listUserReplyReports(db, userId) {
  return db('aiReports').where({ userId }).orderBy('sequence').select(PUBLIC_COLUMNS);
}

export async function deleteReplyReport(db, id) {
  await db('aiReports').where({ id }).delete();
}
