import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCitySearchIndex, findNearestCity, searchCities } from '../src/cities.js';

// Columns: name, region, country, abbreviations, latitude and longitude in hundredths of a degree.
const ROWS = [
  ['São Paulo', 'São Paulo', 'Brazil', 'BR', -2355, -4664],
  ['New York City', 'New York', 'United States', 'NY USA', 4071, -7401],
  ['Łódź', 'Łódź Voivodeship', 'Poland', 'PL', 5177, 1947],
  ['Portland', 'Oregon', 'United States', 'OR USA', 4552, -12268],
  ['Leeds', 'England', 'United Kingdom', 'ENG UK', 5380, -155],
  ['Stoke-on-Trent', 'England', 'United Kingdom', 'ENG UK', 5300, -219],
  ['St. Louis', 'Missouri', 'United States', 'MO USA', 3863, -9020],
  ['York', 'England', 'United Kingdom', 'ENG UK', 5396, -108],
  ['Suva', 'Central', 'Fiji', 'FJ', -1814, 17844],
  ['Portland', 'Maine', 'United States', 'ME USA', 4366, -7026],
  ['Coeur d’Alene', 'Idaho', 'United States', 'ID USA', 4768, -11678],
];

function readColumn(columnIndex) {
  return ROWS.map((row) => row[columnIndex]);
}

const table = {
  regions: { names: readColumn(1), countries: readColumn(2), abbreviations: readColumn(3) },
  cities: {
    names: readColumn(0),
    regionIndexes: [...ROWS.keys()],
    latHundredths: readColumn(4),
    lngHundredths: readColumn(5),
  },
};
const searchIndex = buildCitySearchIndex(table);

function listMatches(query, limit = 5) {
  return searchCities(searchIndex, query, limit).map(({ name, region }) => `${name}, ${region}`);
}

test('a match carries its region, country and coordinates', () => {
  assert.deepEqual(searchCities(searchIndex, 'Lee', 5), [
    { name: 'Leeds', region: 'England', country: 'United Kingdom', lat: 53.8, lng: -1.55 },
  ]);
});

for (const [difference, query, expected] of [
  ['case and stray white space', '  LEEDS\n', 'Leeds, England'],
  ['accents', 'sao paulo', 'São Paulo, São Paulo'],
  ['stroked letters', 'lodz', 'Łódź, Łódź Voivodeship'],
  ['hyphens', 'stoke on trent', 'Stoke-on-Trent, England'],
  ['apostrophes', 'coeur dalene', 'Coeur d’Alene, Idaho'],
  ['the abbreviation of Saint', 'Saint Louis', 'St. Louis, Missouri'],
]) {
  test(`search ignores ${difference}`, () => {
    assert.deepEqual(listMatches(query), [expected]);
  });
}

test('namesakes are ordered by population', () => {
  assert.deepEqual(listMatches('portland'), ['Portland, Oregon', 'Portland, Maine']);
});

test('a region name selects one namesake', () => {
  assert.deepEqual(listMatches('portland maine'), ['Portland, Maine']);
});

test('a region abbreviation selects one namesake', () => {
  assert.deepEqual(listMatches('Portland, ME'), ['Portland, Maine']);
});

test('a whole-name match precedes a larger partial match', () => {
  assert.deepEqual(listMatches('york'), ['York, England', 'New York City, New York']);
});

test('a country alone matches no city', () => {
  assert.deepEqual(listMatches('Brazil'), []);
});

test('a query of punctuation matches no city', () => {
  assert.deepEqual(listMatches(' (.) '), []);
});

test('results stop at the limit', () => {
  assert.deepEqual(listMatches('s', 2), ['São Paulo, São Paulo', 'Stoke-on-Trent, England']);
});

test('findNearestCity returns the closest city', () => {
  assert.equal(findNearestCity(table, { lat: 53.9, lng: -1.69 }).name, 'Leeds');
});

test('findNearestCity measures across the antimeridian', () => {
  assert.equal(findNearestCity(table, { lat: -18, lng: -179.9 }).name, 'Suva');
});
