import { buildIdentity } from '@daystone/domain/identity';
import { buildItem, isListFull, sortItemsByIds } from '@daystone/domain/identityLists';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getRejectedDraftName } from '../sync/recordTypes';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectRecord, selectRecords } from './selectors';

const buildCachedIdentity = memoizeByIdentity(buildIdentity);

export function selectIdentity(state) {
  return buildCachedIdentity(selectRecords(state, 'identitySection'));
}

/** Returns undefined for a section that has never been written. */
export function selectSectionValue(state, section) {
  return selectRecord(state, 'identitySection', { section })?.data.value;
}

function buildSectionChange(section, value) {
  return { type: 'identitySection', data: { section, value } };
}

function buildItemChange(state, { section, itemId, fields }) {
  const items = selectIdentity(state)[section];
  const value = items.map((item) => (item.id === itemId ? { ...item, ...fields } : item));
  return buildSectionChange(section, value);
}

function getItems(account, section) {
  return selectIdentity(account.store.getState())[section];
}

/** An unchanged value is not written, because its newer `updatedAt` could beat a real edit. */
async function commitIfChanged(account, change, options) {
  const { section, value } = change.data;
  if (isEqual(value, selectSectionValue(account.store.getState(), section))) return true;
  return account.commitMutation([change], options);
}

/** Returns the name of the local value that holds `{ value }` for an unsaved edit of `section`. */
export function getSectionDraftName(section) {
  return getRejectedDraftName(buildSectionChange(section));
}

/** Counts the sections with an edit that exists only as a draft on this phone. */
export function selectIdentityDraftCount({ localValues }) {
  const prefix = getSectionDraftName('');
  return Object.keys(localValues).filter((name) => name.startsWith(prefix)).length;
}

/** Returns the change that links the building pattern `patternId` to the habit `habitId`. */
export function buildPatternLinkChange(state, { patternId, habitId }) {
  return buildItemChange(state, { section: 'building', itemId: patternId, fields: { habitId } });
}

export function saveSection(account, { section, value }, options) {
  return commitIfChanged(account, buildSectionChange(section, value), options);
}

export function addItem(account, { section, text }) {
  const item = buildItem(section, { id: randomUUID(), text });
  return saveSection(account, { section, value: [...getItems(account, section), item] });
}

export function updateItem(account, { section, itemId, fields }, options) {
  const change = buildItemChange(account.store.getState(), { section, itemId, fields });
  return commitIfChanged(account, change, options);
}

export function reorderItems(account, { section, orderedIds }) {
  const value = sortItemsByIds(getItems(account, section), orderedIds);
  return saveSection(account, { section, value });
}

/** Links to the item are kept, so they apply again after restoreItem. */
export function removeItem(account, { section, itemId }) {
  const value = getItems(account, section).filter(({ id }) => id !== itemId);
  return saveSection(account, { section, value });
}

/** Inserts a removed `item` at `index`. Returns false when the list has become full. */
export function restoreItem(account, { section, item, index }) {
  const items = getItems(account, section).filter(({ id }) => id !== item.id);
  if (isListFull(section, items)) return false;
  saveSection(account, { section, value: [...items.slice(0, index), item, ...items.slice(index)] });
  return true;
}

/** Adds a building pattern and makes it the replacement of the breaking pattern `patternId`. */
export function addReplacement(account, { patternId, text }) {
  const replacement = buildItem('building', { id: randomUUID(), text });
  const fields = { replacementId: replacement.id };
  return account.commitMutation([
    buildSectionChange('building', [...getItems(account, 'building'), replacement]),
    buildItemChange(account.store.getState(), { section: 'breaking', itemId: patternId, fields }),
  ]);
}
