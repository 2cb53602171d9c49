import { normalizeLine } from '@daystone/domain/text';
import { minBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { palettes } from '../styles/colors';
import { selectActiveFocusAreas } from './selectors';

export const FOCUS_AREA_COLORS = palettes.light.chartSeries;

export function selectLeastUsedColor(state) {
  const areas = selectActiveFocusAreas(state);
  return minBy(FOCUS_AREA_COLORS, (color) => areas.filter((area) => area.color === color).length);
}

/** Returns a complete focus area. It is not saved yet. */
export function buildFocusArea(state, { name, color = selectLeastUsedColor(state) }) {
  return { id: randomUUID(), name: normalizeLine(name), color, archived: false };
}
