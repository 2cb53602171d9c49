// A comparison is `{ status, pastText, currentText }`, where `status` is 'added', 'removed',
// 'changed' or 'unchanged' and an absent text is ''.

import { IKIGAI_FIELDS } from './identity.js';
import { findItemByText, getItemText } from './identityLists.js';
import { isBlank, normalizeLine } from './text.js';

function getChangeStatus(pastText, currentText) {
  if (normalizeLine(pastText) === normalizeLine(currentText)) return 'unchanged';
  if (isBlank(pastText)) return 'added';
  return isBlank(currentText) ? 'removed' : 'changed';
}

function compareTexts(pastText, currentText) {
  return {
    status: getChangeStatus(pastText, currentText),
    pastText: pastText.trim(),
    currentText: currentText.trim(),
  };
}

function hasText({ pastText, currentText }) {
  return pastText !== '' || currentText !== '';
}

/** Items match by id. One that was deleted and added again has a new id, so it matches by text. */
function compareLists(pastItems, currentItems) {
  const deletedItems = pastItems.filter((past) => !currentItems.some(({ id }) => id === past.id));
  const pastMatches = currentItems.map(
    (item) =>
      pastItems.find(({ id }) => id === item.id) ?? findItemByText(deletedItems, getItemText(item)),
  );
  const currentComparisons = currentItems.map((item, index) =>
    compareTexts(pastMatches[index] ? getItemText(pastMatches[index]) : '', getItemText(item)),
  );
  const removedComparisons = deletedItems
    .filter((item) => !pastMatches.includes(item))
    .map((item) => compareTexts(getItemText(item), ''));
  return [...currentComparisons, ...removedComparisons];
}

/**
 * Returns a list of comparisons for each section, and `changeCount`. A text that is blank in both
 * identities is omitted. Ikigai comparisons also have their `field`.
 */
export function compareIdentities(past, current) {
  const sections = {
    why: [compareTexts(past.why, current.why)].filter(hasText),
    roles: compareLists(past.roles, current.roles),
    ikigai: IKIGAI_FIELDS.map((field) => ({
      field,
      ...compareTexts(past.ikigai[field], current.ikigai[field]),
    })).filter(hasText),
    breaking: compareLists(past.breaking, current.breaking),
    building: compareLists(past.building, current.building),
  };
  const changes = Object.values(sections)
    .flat()
    .filter(({ status }) => status !== 'unchanged');
  return { ...sections, changeCount: changes.length };
}
