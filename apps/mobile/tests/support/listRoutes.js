/** Returns a mock route handler that answers with `items` as the only page of a list. */
export function mockListRoute(items) {
  return jest.fn(() => ({ items, nextCursor: null }));
}

/** Returns the `{ body, params }` of the latest request to the mock route `handler`. */
export function getLastRequest(handler) {
  return handler.mock.lastCall[0];
}
