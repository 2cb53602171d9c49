import { foldText, isBlank, normalizeLine } from './text.js';

export const LIBRARY_TOPICS = ['discipline', 'purpose', 'focus', 'family', 'health', 'money'];
export const LIBRARY_KINDS = ['book', 'article', 'podcast', 'video'];

export const LIBRARY_TEXT_LIMITS = {
  title: { min: 1, max: 120 },
  author: { min: 1, max: 60 },
  description: { min: 1, max: 2000 },
  isbn: { min: 0, max: 30 },
  url: { min: 0, max: 500 },
  search: { min: 0, max: 200 },
};

export const MAX_AUTHORS = 6;

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d{1,5})?([/?#]\S*)?$/i;

export function isHttpsUrl(text) {
  return HTTPS_URL_PATTERN.test(text);
}

/** Returns the host of an absolute `url` without a leading 'www.'. */
export function getSiteName(url) {
  return url.split(/[/?#]/)[2].replace(/^www\./, '');
}

/** Splits a comma-separated list of names. */
export function parseAuthors(text) {
  return text
    .split(',')
    .filter((name) => !isBlank(name))
    .map(normalizeLine);
}

export function normalizeIsbn(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

function sumWeightedDigits(isbn, getWeight) {
  const digits = [...isbn].map((character) => (character === 'X' ? 10 : Number(character)));
  return digits.reduce((sum, digit, index) => sum + digit * getWeight(index), 0);
}

/** Returns whether `text` is an ISBN-10 or ISBN-13 with a correct check digit. */
export function isIsbn(text) {
  const isbn = normalizeIsbn(text);
  if (/^\d{9}[\dX]$/.test(isbn)) return sumWeightedDigits(isbn, (index) => 10 - index) % 11 === 0;
  if (/^\d{13}$/.test(isbn))
    return sumWeightedDigits(isbn, (index) => (index % 2 === 0 ? 1 : 3)) % 10 === 0;
  return false;
}

/** Returns the text of a library item that searches are matched against. */
export function buildLibrarySearchText({ title, authors }) {
  return foldText([title, ...authors].join(' '));
}
