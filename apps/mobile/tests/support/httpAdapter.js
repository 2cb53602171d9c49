/** Returns a route handler that answers with an API error. */
export function respondWithError(status, code) {
  return () => {
    throw Object.assign(new Error(code), { response: { status, data: { code, message: code } } });
  };
}

/**
 * Builds an axios adapter from `routes`, which maps 'METHOD /path' to a function from
 * `{ body, params }` to the response body. Any other request fails as a network error.
 */
export function createHttpAdapter(routes) {
  return async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!routes[route]) throw new Error(`No handler for ${route}`);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const data = await routes[route]({ body, params: config.params });
    return { status: 200, headers: {}, config, data };
  };
}
