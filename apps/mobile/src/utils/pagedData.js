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

export function removePageItems(data, shouldRemove) {
  return mapPageItems(data, (items) => items.filter((item) => !shouldRemove(item)));
}
