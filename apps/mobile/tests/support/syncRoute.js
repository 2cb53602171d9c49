/**
 * Returns a mock handler for 'POST /sync' that applies and echoes every mutation. Each response also
 * holds `records`, including those that are pushed to the array later.
 */
export function createSyncRoute(records = []) {
  return jest.fn(({ body: { cursor, mutations } }) => ({
    cursor: cursor + 1,
    hasMore: false,
    results: mutations.map(({ id }) => ({ id, status: 'applied' })),
    records: [
      ...records,
      ...mutations.flatMap(({ changes, updatedAt }) =>
        changes.map((change) => ({ ...change, updatedAt })),
      ),
    ],
  }));
}

/** Lists the changes that `syncRoute` received, oldest first. */
export function listSyncedChanges(syncRoute) {
  return syncRoute.mock.calls
    .flatMap(([{ body }]) => body.mutations)
    .flatMap(({ changes }) => changes);
}
