/**
 * Serializers list what may be logged. URLs (coordinates, search terms) and the extra fields of
 * database errors (row contents) can hold personal data, so they are left out.
 */
export function buildLoggerOptions({ level, stream }) {
  return {
    level,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        stack: error.stack,
        causeCode: error.cause?.code ?? error.cause?.name,
      }),
    },
  };
}
