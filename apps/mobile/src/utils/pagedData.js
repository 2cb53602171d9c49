// Updaters for the cached data of usePagedQuery. `data` is undefined until the first page loads.

/** Replaces each page's items with `transformItems(items, pageIndex)`. */
export function mapPageItems(data, transformItems) {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({
        ...page,
        items: transformItems(page.items, index),
      })),
    }
  );
}

/** Drops the pages after the first `pageCount`. A refetch requests each cached page in turn. */
export function limitPages(data, pageCount) {
  return (
    data && {
      pages: data.pages.slice(0, pageCount),
      pageParams: data.pageParams.slice(0, pageCount),
    }
  );
}

export function removePageItems(data, shouldRemove) {
  return mapPageItems(data, (items) => items.filter((item) => !shouldRemove(item)));
}

/** Puts `item` first, and removes any other item with its id. */
export function prependPageItem(data, item) {
  return mapPageItems(
    removePageItems(data, ({ id }) => id === item.id),
    (items, pageIndex) => (pageIndex === 0 ? [item, ...items] : items),
  );
}
