import { normalizeLine } from '@daystone/domain/text';
import { minBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { palettes } from '../styles/colors';
import { selectSessions } from './deepWorkSessions';
import { selectTimer } from './deepWorkTimer';
import {
  selectActiveFocusAreas,
  selectFocusAreas,
  selectHabits,
  selectIsHistoryLoaded,
} from './selectors';

export const FOCUS_AREA_COLORS = palettes.light.chartSeries;

// Record keys are per user. With fixed ids, two devices that both create these write the same rows.
const STARTER_AREAS = [
  { id: '00000000-0000-4000-8000-000000000001', name: 'Business' },
  { id: '00000000-0000-4000-8000-000000000002', name: 'Study' },
  { id: '00000000-0000-4000-8000-000000000003', name: 'Writing' },
];
// Older than any edit, so that a second device's starters lose to a rename on the first.
const STARTER_UPDATED_AT = new Date(0).toISOString();

const DELETED_AREA = { name: 'Deleted area', color: palettes.light.controlOutline };

/** A session can refer to a focus area that another device has deleted. */
export function getFocusArea(focusAreas, id) {
  return focusAreas.find((focusArea) => focusArea.id === id) ?? { ...DELETED_AREA, id };
}

function selectLeastUsedColor(state) {
  const areas = selectActiveFocusAreas(state);
  return minBy(FOCUS_AREA_COLORS, (color) => areas.filter((area) => area.color === color).length);
}

/** Returns a complete focus area. It is not saved yet. */
export function buildFocusArea(state, { name, color = selectLeastUsedColor(state) }) {
  return { id: randomUUID(), name: normalizeLine(name), color, archived: false };
}

export function saveFocusArea(account, focusArea) {
  const data = { ...focusArea, name: normalizeLine(focusArea.name) };
  return account.commitMutation([{ type: 'focusArea', data }]);
}

export function deleteFocusArea(account, id) {
  return account.commitMutation([{ type: 'focusArea', deleted: true, data: { id } }]);
}

/** The last focus area is kept, so a user without any has never used the feature. */
export function selectIsFocusAreaDeletable(state, id) {
  const isReferring = ({ focusAreaId }) => focusAreaId === id;
  return (
    selectIsHistoryLoaded(state) &&
    selectFocusAreas(state).length > 1 &&
    selectTimer(state)?.focusAreaId !== id &&
    !selectHabits(state).some(isReferring) &&
    !selectSessions(state).some(isReferring)
  );
}

export async function createStarterAreasIfNone(account) {
  if (selectFocusAreas(account.store.getState()).length > 0) return;
  await account.commitMutation(
    STARTER_AREAS.map((starter, index) => ({
      type: 'focusArea',
      data: { ...starter, color: FOCUS_AREA_COLORS[index], archived: false },
    })),
    { updatedAt: STARTER_UPDATED_AT },
  );
}
