import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { limitPages } from '../utils/pagedData';

/**
 * Reads a list whose `fetchPage(cursor)` resolves to `{ items, nextCursor }`. `items` is undefined
 * until the first page is known; show QueryFallback for `query` meanwhile.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...queryOptions,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function reloadFirstPage() {
    queryClient.setQueryData(queryOptions.queryKey, (data) => limitPages(data, 1));
    return query.refetch();
  }

  const items = query.data?.pages.flatMap((page) => page.items);
  return { query, items, loadNextPage, reloadFirstPage };
}
