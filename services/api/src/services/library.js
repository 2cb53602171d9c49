import {
  buildLibrarySearchText,
  isHttpsUrl,
  isIsbn,
  normalizeIsbn,
} from '@daystone/domain/library';
import { foldText, normalizeLine } from '@daystone/domain/text';
import { fetchLibraryItemPage, findLibraryItem, upsertLibraryItem } from '../db/libraryItems.js';
import { BadRequestError, NotFoundError } from '../errors.js';

/** Withholds the description and link of a premium item unless `hasFullAccess`. */
function serializeLibraryItem(item, hasFullAccess) {
  if (hasFullAccess || !item.premium) return { ...item, isLocked: false };
  return { ...item, isLocked: true, description: null, externalUrl: null };
}

function parseHttpsUrl(url, fieldName) {
  if (url === null) return null;
  if (!isHttpsUrl(url.trim()) || !URL.canParse(url)) {
    throw new BadRequestError('INVALID_URL', `${fieldName} must be an https URL`);
  }
  // Android matches a URL scheme by case.
  return url.trim().replace(/^https/i, 'https');
}

function parseIsbn(isbn) {
  if (isbn === null) return null;
  if (!isIsbn(isbn)) throw new BadRequestError('INVALID_ISBN', `isbn ${isbn} is not a valid ISBN`);
  return normalizeIsbn(isbn);
}

export async function listLibraryItems(db, { hasFullAccess, search = '', ...options }) {
  const searchTerms = foldText(search).match(/\S+/g) ?? [];
  const page = await fetchLibraryItemPage(db, { ...options, searchTerms });
  return { ...page, items: page.items.map((item) => serializeLibraryItem(item, hasFullAccess)) };
}

export async function getLibraryItem(db, { itemId, hasFullAccess }) {
  const item = await findLibraryItem(db, itemId);
  if (!item) {
    throw new NotFoundError('LIBRARY_ITEM_NOT_FOUND', `Library item ${itemId} does not exist`);
  }
  return serializeLibraryItem(item, hasFullAccess);
}

export async function saveLibraryItem(db, { itemId, input }) {
  const title = normalizeLine(input.title);
  const authors = input.authors.map(normalizeLine);
  const item = await upsertLibraryItem(db, {
    id: itemId,
    title,
    authors,
    searchText: buildLibrarySearchText({ title, authors }),
    kind: input.kind,
    topic: input.topic,
    description: input.description.trim(),
    premium: input.premium,
    isbn: parseIsbn(input.isbn),
    coverUrl: parseHttpsUrl(input.coverUrl, 'coverUrl'),
    externalUrl: parseHttpsUrl(input.externalUrl, 'externalUrl'),
  });
  return { ...item, isLocked: false };
}
