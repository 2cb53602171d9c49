import { TEXT_LIMITS } from '@daystone/domain/limits';
import {
  allowNull,
  booleanSchema,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  dateTimeSchema,
  latitudeSchema,
  longitudeSchema,
  stringSchema,
  uuidSchema,
} from './common.js';

export const displayNameSchema = buildTextSchema(TEXT_LIMITS.displayName);

export const homeAreaProperties = {
  city: allowNull(buildTextSchema(TEXT_LIMITS.city)),
  homeLat: allowNull(latitudeSchema),
  homeLng: allowNull(longitudeSchema),
};

/** The signed-in user's own record. It holds private fields, so never use it for another user. */
export const userSchema = buildObjectSchema({
  id: uuidSchema,
  email: allowNull(stringSchema),
  displayName: { ...allowNull(stringSchema), description: 'Null until onboarding is complete' },
  role: buildEnumSchema(['member', 'staff']),
  ...homeAreaProperties,
  xpTotal: countSchema,
  plan: buildEnumSchema(['free', 'premium']),
  premiumUntil: allowNull(dateTimeSchema),
  subscriptionExpiresAt: allowNull(dateTimeSchema),
  freeYearGranted: booleanSchema,
  hasAppleSignIn: booleanSchema,
  createdAt: dateTimeSchema,
});
