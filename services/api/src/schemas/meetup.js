import { MEETUP_CAPACITY_RANGE, MEETUP_TEXT_LIMITS } from '@daystone/domain/meetups';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  dateSchema,
  dateTimeSchema,
  latitudeSchema,
  longitudeSchema,
  stringSchema,
  timeOfDaySchema,
  timeZoneSchema,
  uuidSchema,
} from './common.js';
import { memberProperties } from './community.js';

export const meetupParamsSchema = buildObjectSchema({ meetupId: uuidSchema });

export const rsvpStatusSchema = buildEnumSchema(['going', 'not']);

export const attendeeSchema = buildObjectSchema(memberProperties);

export const meetupInputSchema = buildObjectSchema({
  pocketId: uuidSchema,
  title: buildTextSchema(MEETUP_TEXT_LIMITS.title),
  description: buildTextSchema(MEETUP_TEXT_LIMITS.description),
  localDate: { ...dateSchema, description: 'Start date in timeZone' },
  localTime: { ...timeOfDaySchema, description: 'Start time in timeZone' },
  timeZone: timeZoneSchema,
  venueName: buildTextSchema(MEETUP_TEXT_LIMITS.venueName),
  venueAddress: buildTextSchema(MEETUP_TEXT_LIMITS.venueAddress),
  lat: latitudeSchema,
  lng: longitudeSchema,
  capacity: {
    type: 'integer',
    minimum: MEETUP_CAPACITY_RANGE.min,
    maximum: MEETUP_CAPACITY_RANGE.max,
  },
});

export const meetupSchema = buildObjectSchema({
  id: uuidSchema,
  ...meetupInputSchema.properties,
  pocketId: { ...allowNull(uuidSchema), description: 'Null once the Pocket is deleted' },
  pocketName: allowNull(stringSchema),
  startsAt: dateTimeSchema,
  utcOffsetMinutes: { type: 'integer', description: 'Offset of timeZone at startsAt' },
  status: buildEnumSchema(['open', 'full', 'started', 'cancelled']),
  attendeeCount: countSchema,
  rsvpStatus: allowNull(rsvpStatusSchema),
});

export const meetupDetailSchema = buildObjectSchema({
  ...meetupSchema.properties,
  attendeePreview: buildArraySchema(attendeeSchema),
  isDeletable: booleanSchema,
});
