// Rules for the identity sections whose value is a list: 'roles', 'breaking' and 'building'.

import { MAX_PATTERNS_PER_LIST, MAX_ROLES, TEXT_LIMITS } from './limits.js';
import { normalizeLine, sanitizeText, validateText } from './text.js';

const PATTERN_RULES = {
  textField: 'text',
  textLimit: TEXT_LIMITS.pattern,
  maxItemCount: MAX_PATTERNS_PER_LIST,
};

export const LIST_RULES = {
  roles: { textField: 'name', textLimit: TEXT_LIMITS.roleName, maxItemCount: MAX_ROLES },
  breaking: { ...PATTERN_RULES, defaultFields: { replacementId: null } },
  building: { ...PATTERN_RULES, defaultFields: { habitId: null } },
};

export function getItemText(item) {
  return item.name ?? item.text;
}

export function normalizeItemText(text) {
  return normalizeLine(sanitizeText(text));
}

export function buildItem(section, { id, text }) {
  const { textField, defaultFields } = LIST_RULES[section];
  return { id, [textField]: normalizeItemText(text), ...defaultFields };
}

export function isListFull(section, items) {
  return items.length >= LIST_RULES[section].maxItemCount;
}

/** Returns the item whose text equals `text`, ignoring case and spacing. */
export function findItemByText(items, text) {
  const lowerCaseText = normalizeItemText(text).toLowerCase();
  return items.find((item) => getItemText(item).toLowerCase() === lowerCaseText);
}

/** Returns 'REQUIRED', 'TOO_LONG', 'DUPLICATE' or null. */
export function validateItemText(text, { section, otherItems }) {
  const errorCode = validateText(normalizeItemText(text), LIST_RULES[section].textLimit);
  return errorCode ?? (findItemByText(otherItems, text) ? 'DUPLICATE' : null);
}

/** Sorts `items` into the order of `orderedIds`. Items that it does not list go last. */
export function sortItemsByIds(items, orderedIds) {
  return [
    ...orderedIds.flatMap((orderedId) => items.filter(({ id }) => id === orderedId)),
    ...items.filter(({ id }) => !orderedIds.includes(id)),
  ];
}
