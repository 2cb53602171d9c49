import { buildCitySearchIndex } from '@daystone/domain/cities';
import { once, uniq } from 'es-toolkit';

/** Required on first use, so that launching the app does not evaluate the table. */
export function loadCityTable() {
  return require('../../../assets/cities.json');
}

export const loadCitySearchIndex = once(() => buildCitySearchIndex(loadCityTable()));

/** Returns, for example, 'Oregon, United States'. */
export function formatCityRegion({ region, country }) {
  return uniq([region, country]).filter(Boolean).join(', ');
}
