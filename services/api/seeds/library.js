import { buildLibrarySearchText } from '@daystone/domain/library';
import { BOOKS } from './data/books.js';

function buildCatalogueSearchUrl({ title, authors }) {
  return `https://openlibrary.org/search?${new URLSearchParams({ q: `${title} ${authors[0]}` })}`;
}

function buildRow(book) {
  return {
    title: book.title,
    authors: book.authors,
    search_text: buildLibrarySearchText(book),
    kind: 'book',
    topic: book.topic,
    description: book.description,
    premium: book.premium,
    external_url: book.externalUrl ?? buildCatalogueSearchUrl(book),
  };
}

/** Inserts each book once per database, so that later edits and deletions by staff persist. */
export async function seed(knex) {
  await knex.transaction(async (trx) => {
    const insertedRows = await trx('library_seed_keys')
      .insert(BOOKS.map(({ key }) => ({ key })))
      .onConflict()
      .ignore()
      .returning('key');
    const newKeys = new Set(insertedRows.map(({ key }) => key));
    const newBooks = BOOKS.filter(({ key }) => newKeys.has(key));

    // The library lists the newest item first, so the first book is inserted last.
    await trx.batchInsert('library_items', newBooks.map(buildRow).reverse());
  });
}
