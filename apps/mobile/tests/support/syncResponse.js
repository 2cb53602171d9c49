/** Returns a handler for 'POST /sync' that applies every mutation and also returns `records`. */
export function respondWithRecords(records) {
  return ({ body: { cursor, mutations } }) => ({
    cursor: cursor + 1,
    hasMore: false,
    results: mutations.map(({ id }) => ({ id, status: 'applied' })),
    records: [
      ...records,
      ...mutations.flatMap(({ changes, updatedAt }) =>
        changes.map((change) => ({ ...change, updatedAt })),
      ),
    ],
  });
}
