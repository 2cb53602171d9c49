import { TEXT_LIMITS } from '@daystone/domain/limits';
import { POCKET_NAME_LIMIT, POCKET_RADIUS_RANGE_KM } from '@daystone/domain/pockets';
import {
  allowNull,
  booleanSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from './common.js';

export const pocketParamsSchema = buildObjectSchema({ pocketId: uuidSchema });

export const pocketInputSchema = buildObjectSchema({
  name: buildTextSchema(POCKET_NAME_LIMIT),
  city: buildTextSchema(TEXT_LIMITS.city),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusKm: {
    type: 'integer',
    minimum: POCKET_RADIUS_RANGE_KM.min,
    maximum: POCKET_RADIUS_RANGE_KM.max,
  },
});

export const pocketSchema = buildObjectSchema({
  id: uuidSchema,
  ...pocketInputSchema.properties,
  memberCount: countSchema,
  upcomingMeetupCount: countSchema,
  isMember: booleanSchema,
});

export const nearbyPocketSchema = buildObjectSchema({
  ...pocketSchema.properties,
  distanceKm: { ...allowNull({ type: 'number' }), description: 'Null without lat and lng' },
});
