import {
  allowNull,
  booleanSchema,
  buildObjectSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from '../schemas/common.js';
import {
  attendeeSchema,
  meetupDetailSchema,
  meetupParamsSchema,
  meetupSchema,
  rsvpStatusSchema,
} from '../schemas/meetup.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { integerKeyPageProperties } from '../schemas/sortedPages.js';
import {
  getMeetup,
  getNextMeetup,
  listAttendees,
  listMeetups,
  setRsvp,
} from '../services/meetups.js';

const MAX_RADIUS_KM = 20_000;

const listQuerySchema = {
  ...buildObjectSchema(
    {},
    {
      pocketId: uuidSchema,
      lat: latitudeSchema,
      lng: longitudeSchema,
      radiusKm: { type: 'integer', minimum: 1, maximum: MAX_RADIUS_KM },
      isGoing: { ...booleanSchema, description: 'Only the meetups that the user attends' },
      ...integerKeyPageProperties,
    },
  ),
  dependencies: { radiusKm: ['lat', 'lng'], lat: ['radiusKm'], lng: ['radiusKm'] },
};

export default async function registerMeetupRoutes(app) {
  app.get('/meetups', {
    schema: {
      operationId: 'listMeetups',
      summary: 'List upcoming meetups, soonest first; cancelled ones only for their attendees',
      querystring: listQuerySchema,
      response: { 200: buildPageSchema(meetupSchema) },
    },
    handler: ({ user, query }) =>
      listMeetups(app.db, { ...query, userId: user.id, now: new Date() }),
  });

  app.get('/meetups/next', {
    schema: {
      operationId: 'getNextMeetup',
      summary: "Read the user's next meetup, or else an open one in his Pockets or home area",
      response: { 200: buildObjectSchema({ meetup: allowNull(meetupSchema) }) },
    },
    handler: async ({ user }) => ({
      meetup: await getNextMeetup(app.db, { user, now: new Date() }),
    }),
  });

  app.get('/meetups/:meetupId', {
    schema: {
      operationId: 'getMeetup',
      summary: 'Read a meetup',
      params: meetupParamsSchema,
      response: { 200: meetupDetailSchema },
    },
    handler: ({ user, params }) => getMeetup(app.db, { ...params, user, now: new Date() }),
  });

  app.get('/meetups/:meetupId/attendees', {
    schema: {
      operationId: 'listAttendees',
      summary: 'List the attendees of a meetup',
      params: meetupParamsSchema,
      querystring: buildObjectSchema({}, integerKeyPageProperties),
      response: { 200: buildPageSchema(attendeeSchema) },
    },
    handler: ({ user, params, query }) => listAttendees(app.db, { ...params, ...query, user }),
  });

  app.put('/meetups/:meetupId/rsvp', {
    schema: {
      operationId: 'setRsvp',
      summary: "Set the user's RSVP",
      params: meetupParamsSchema,
      body: buildObjectSchema({ status: rsvpStatusSchema }),
      response: { 200: meetupDetailSchema },
    },
    handler: ({ user, params, body }) =>
      setRsvp(app.db, { ...params, ...body, user, now: new Date() }),
  });
}
