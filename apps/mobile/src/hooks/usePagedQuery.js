import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * Reads a list whose `fetchPage(cursor)` resolves to `{ items, nextCursor }`. `items` is undefined
 * until the first page is known; show QueryFallback for `query` meanwhile.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...queryOptions,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { query, items: query.data?.pages.flatMap(({ items }) => items), loadNextPage };
}
