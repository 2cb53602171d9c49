/** Returns the item `id` from the cached pages of any list under `queryKey`, or undefined. */
export function findListedItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((item) => item.id === id);
}
