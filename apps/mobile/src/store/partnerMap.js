import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectRecords } from './selectors';

const VIEWPORT_KEY = 'partnerMap/viewport';

const sortById = memoizeByIdentity((items) => sortBy(items, ['id']));

export function selectMapCategories(state) {
  return sortById(selectRecords(state, 'mapCategory'));
}

export function selectMapCircles(state) {
  return sortById(selectRecords(state, 'mapCircle'));
}

export function selectMapViewport(state) {
  return state.localValues[VIEWPORT_KEY];
}

/** With a null `viewport`, the canvas next opens fitted to the screen. */
export function saveMapViewport(account, viewport) {
  return account.setLocalValue(VIEWPORT_KEY, viewport);
}

/** `templates` are `{ name, x, y, circles }`, and `circles` are `{ label, x, y }`. */
export function createStarterMap(account, templates) {
  const changes = templates.flatMap(({ circles, ...fields }, index) => {
    const id = randomUUID();
    const data = {
      ...fields,
      id,
      parentId: null,
      collapsed: false,
      sortOrder: index,
      colorIndex: index,
    };
    return [
      { type: 'mapCategory', data },
      ...circles.map((circle) => ({
        type: 'mapCircle',
        data: { ...circle, id: randomUUID(), categoryId: id },
      })),
    ];
  });
  return account.commitMutation(changes);
}
