import {
  isHttpsUrl,
  isIsbn,
  LIBRARY_KINDS,
  LIBRARY_TEXT_LIMITS,
  LIBRARY_TOPICS,
  MAX_AUTHORS,
  parseAuthors,
} from '@daystone/domain/library';
import { isBlank, validateText } from '@daystone/domain/text';
import { formatAuthors } from '../library/libraryDisplay';

const NEW_ITEM = {
  title: '',
  authors: [],
  kind: LIBRARY_KINDS[0],
  topic: LIBRARY_TOPICS[0],
  description: '',
  premium: false,
};

export function buildLibraryItemValues(item = NEW_ITEM) {
  return {
    title: item.title,
    authors: formatAuthors(item),
    kind: item.kind,
    topic: item.topic,
    description: item.description,
    premium: item.premium,
    isbn: item.isbn ?? '',
    coverUrl: item.coverUrl ?? '',
    externalUrl: item.externalUrl ?? '',
  };
}

export function buildLibraryItemBody(values) {
  return {
    ...values,
    authors: parseAuthors(values.authors),
    isbn: values.isbn.trim() || null,
    coverUrl: values.coverUrl.trim() || null,
    externalUrl: values.externalUrl.trim() || null,
  };
}

export function getAuthorsError(text) {
  const authors = parseAuthors(text);
  if (authors.length === 0) return 'Name at least one author.';
  if (authors.length > MAX_AUTHORS) return `Name up to ${MAX_AUTHORS} authors.`;
  if (authors.some((name) => validateText(name, LIBRARY_TEXT_LIMITS.author))) {
    return `Keep each name to ${LIBRARY_TEXT_LIMITS.author.max} characters.`;
  }
  return null;
}

export function getUrlError(text) {
  return isBlank(text) || isHttpsUrl(text.trim())
    ? null
    : 'Use a full address that starts with https://';
}

export function getIsbnError(text) {
  return isBlank(text) || isIsbn(text) ? null : 'That isn’t a valid ISBN. Check each digit.';
}
