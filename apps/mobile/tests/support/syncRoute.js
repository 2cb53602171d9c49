/** Returns a sync route that applies each mutation and sends what was pushed to `records`. */
export function createSyncRoute(records) {
  return jest.fn(({ body }) => ({
    cursor: 1,
    hasMore: false,
    results: body.mutations.map(({ id }) => ({ id, status: 'applied' })),
    records: records.splice(0),
  }));
}
