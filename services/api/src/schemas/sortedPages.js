import { pageLimitSchema } from './pagination.js';

const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

function buildPageProperties(sortKeyPattern) {
  return {
    cursor: { type: 'string', pattern: `^${UUID_PATTERN}${sortKeyPattern}$` },
    limit: pageLimitSchema,
  };
}

// Optional query parameters of a list that fetchSortedPage returns, by the type of its sort key.
export const integerKeyPageProperties = buildPageProperties('[0-9]{1,15}');
export const textKeyPageProperties = buildPageProperties('.{1,200}');
