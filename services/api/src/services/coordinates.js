import { roundCoordinate } from '@daystone/domain/geo';
import { isNil, round } from 'es-toolkit';

/** Six decimals locate a point to about ten centimetres. */
const STORED_DECIMAL_COUNT = 6;

/** Returns the rounded point that distances are measured from, or null without coordinates. */
export function buildOrigin({ lat, lng }) {
  return isNil(lat) ? null : { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}

/** Returns the columns for the position of a Pocket or a venue. */
export function normalizePosition({ lat, lng }) {
  return { lat: round(lat, STORED_DECIMAL_COUNT), lng: round(lng, STORED_DECIMAL_COUNT) };
}
