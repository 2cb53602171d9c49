/** Lists the operations of the app's OpenAPI document, each with its `method` and `path`. */
export function listOperations(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

export function fillPath(path, getParameter) {
  return path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(getParameter(name)));
}
