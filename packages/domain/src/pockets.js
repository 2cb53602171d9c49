/** A Pocket is nearby when its centre is within this distance. */
export const NEARBY_RADIUS_KM = 50;

export const POCKET_NAME_LIMIT = { min: 1, max: 40 };

/** Bounds of `Pocket.radiusKm`, the area that a Pocket serves. */
export const POCKET_RADIUS_RANGE_KM = { min: 1, max: NEARBY_RADIUS_KM };

export function isPocketNearby({ distanceKm }) {
  return distanceKm !== null && distanceKm <= NEARBY_RADIUS_KM;
}
