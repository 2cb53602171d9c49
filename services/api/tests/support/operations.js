/** Lists the operations of an OpenAPI `document`, each with its `method` and `path`. */
export function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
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
