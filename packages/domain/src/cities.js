// A city table holds parallel arrays, which compile to far less bytecode than one object per city:
// - regions: names, countries, abbreviations
// - cities, by descending population: names, regionIndexes, latHundredths, lngHundredths

import { calculateDistanceKm } from './geo.js';
import { foldText } from './text.js';

/**
 * Returns the searchable form of each of `texts`: a space precedes every word, and "Saint" has both
 * its spellings. They are folded as one string, because each normalization is a native call.
 */
function buildSearchKeys(texts) {
  return foldText(texts.map((text) => ` ${text}`).join('\n'))
    .replace(/['`ʻʼ]/g, '')
    .replace(/[ .,()/–-]+/g, ' ')
    .replace(/ (st|saint) /g, ' st saint ')
    .split('\n');
}

function readCity({ cities, regions }, cityIndex) {
  const regionIndex = cities.regionIndexes[cityIndex];
  return {
    name: cities.names[cityIndex],
    region: regions.names[regionIndex],
    country: regions.countries[regionIndex],
    lat: cities.latHundredths[cityIndex] / 100,
    lng: cities.lngHundredths[cityIndex] / 100,
  };
}

export function buildCitySearchIndex(table) {
  const { names, countries, abbreviations } = table.regions;
  return {
    table,
    nameKeys: buildSearchKeys(table.cities.names),
    regionKeys: buildSearchKeys(
      names.map((name, index) => `${name} ${countries[index]} ${abbreviations[index]}`),
    ),
  };
}

/**
 * Returns up to `limit` cities. The first word of `query` must start a word of the name, and each
 * other word one of the name, region or country. Whole-name matches come first, then larger cities.
 */
export function searchCities({ table, nameKeys, regionKeys }, query, limit) {
  const queryKey = buildSearchKeys([query.replace(/\s/g, ' ')])[0].trimEnd();
  const [firstWord, ...otherWords] = queryKey.match(/ \S+/g) ?? [];
  if (!firstWord) return [];

  const wholeMatches = [];
  const partialMatches = [];
  nameKeys.forEach((nameKey, cityIndex) => {
    if (!nameKey.includes(firstWord)) return;
    const fullKey = nameKey + regionKeys[table.cities.regionIndexes[cityIndex]];
    if (!otherWords.every((word) => fullKey.includes(word))) return;
    if (`${queryKey} `.startsWith(`${nameKey} `)) wholeMatches.push(cityIndex);
    else partialMatches.push(cityIndex);
  });

  return [...wholeMatches, ...partialMatches]
    .slice(0, limit)
    .map((cityIndex) => readCity(table, cityIndex));
}

export function findNearestCity(table, position) {
  let nearest = { city: null, distanceKm: Infinity };
  for (let cityIndex = 0; cityIndex < table.cities.names.length; cityIndex += 1) {
    const city = readCity(table, cityIndex);
    const distanceKm = calculateDistanceKm(position, city);
    if (distanceKm < nearest.distanceKm) nearest = { city, distanceKm };
  }
  return nearest.city;
}
