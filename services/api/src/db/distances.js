const EARTH_RADIUS_METRES = 6_371_000;

// Rounded down, so that a latitude range derived from it is never too narrow.
const KM_PER_LATITUDE_DEGREE = 111;

/**
 * Builds the great-circle distance in whole metres from `origin` to `lat` and `lng` of `table`. It
 * uses the law of cosines, because the squares in the haversine formula can raise an underflow error.
 */
export function buildDistanceMetres(db, { table, origin }) {
  const cosine = `sind(:lat) * sind(:table:.lat)
    + cosd(:lat) * cosd(:table:.lat) * cosd(:table:.lng - :lng)`;
  const distance = `${EARTH_RADIUS_METRES} * acos(greatest(-1, least(${cosine}, 1)))`;
  return db.raw(`cast(${distance} as integer)`, { table, ...origin });
}

/** Builds the condition that a row of `table` is within `radiusKm` of `origin`. */
export function buildWithinRadius(db, { table, origin, radiusKm }) {
  // The latitude range lets an index narrow the rows. Unlike longitude, it never wraps around.
  const latitudeSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  return db.raw('(??.lat between ? and ? and ? <= ?)', [
    table,
    origin.lat - latitudeSpan,
    origin.lat + latitudeSpan,
    buildDistanceMetres(db, { table, origin }),
    radiusKm * 1000,
  ]);
}
