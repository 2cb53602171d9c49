import { TEXT_LIMITS } from '@daystone/domain/limits';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildObjectSchema,
  buildTextSchema,
  dateTimeSchema,
  latitudeSchema,
  longitudeSchema,
  timeZoneSchema,
} from './common.js';
import { anyDataSchema } from './sync.js';
import { displayNameSchema, userSchema } from './user.js';

const homeAreaSchema = buildObjectSchema({
  city: buildTextSchema(TEXT_LIMITS.city),
  homeLat: latitudeSchema,
  homeLng: longitudeSchema,
});

const rowsSchema = buildArraySchema(anyDataSchema);

export const profileUpdateSchema = {
  ...buildObjectSchema({}, { displayName: displayNameSchema, homeArea: allowNull(homeAreaSchema) }),
  minProperties: 1,
};

export const accountExportSchema = buildObjectSchema({
  exportedAt: dateTimeSchema,
  user: userSchema,
  timeZone: timeZoneSchema,
  identity: { ...anyDataSchema, description: 'Roles and patterns are lists of strings' },
  records: {
    type: 'object',
    additionalProperties: rowsSchema,
    description: 'The data of each synced record, by record type',
  },
  community: anyDataSchema,
  pockets: rowsSchema,
  rsvps: rowsSchema,
  subscriptions: rowsSchema,
  futureSelf: buildObjectSchema({ messages: rowsSchema, reports: rowsSchema }),
});

export const accountDeletionSchema = buildObjectSchema({
  isAppleStillLinked: {
    ...booleanSchema,
    description: 'Sign in with Apple was not revoked, so the user must remove it in iOS Settings',
  },
});
