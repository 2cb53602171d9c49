import { TEXT_LIMITS } from './limits.js';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_SEQUENCE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const COMBINING_MARK = /[\u0300-\u036F]/g;
const EMAIL_PATTERN = /^[^\s@<>()[\],;:"\\]+@[^\s@<>()[\],;:"\\.]+(\.[^\s@<>()[\],;:"\\.]+)+$/;

/** Characters that Unicode decomposition leaves unchanged but that users type as their base form. */
const BASE_FORMS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
};
const NON_BASE_FORM = new RegExp(`[${Object.keys(BASE_FORMS).join('')}]`, 'g');

export function countCodePoints(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text) {
  return text.trim() === '';
}

/** Returns 'REQUIRED', 'TOO_LONG' or null. `limit` is an entry of TEXT_LIMITS. */
export function validateText(text, limit) {
  if (limit.min > 0 && isBlank(text)) return 'REQUIRED';
  if (countCodePoints(text) > limit.max) return 'TOO_LONG';
  return null;
}

/** Removes NUL and replaces lone surrogates with U+FFFD. PostgreSQL stores neither. */
export function sanitizeText(text) {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_SEQUENCE, (sequence) => (sequence.length === 2 ? sequence : '\uFFFD'));
}

/** Trims `text` and collapses each run of white space, line breaks included, to one space. */
export function normalizeLine(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the form of `text` that searches compare: lower case, without accents. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK, '')
    .replace(NON_BASE_FORM, (character) => BASE_FORMS[character]);
}

export function normalizeEmail(email) {
  return email.trim().toLowerCase().normalize('NFC');
}

export function isEmailAddress(email) {
  return email.length <= TEXT_LIMITS.email.max && EMAIL_PATTERN.test(email);
}
