import { buildEnumSchema, buildObjectSchema, noContentSchema } from '../schemas/common.js';
import {
  meetupDetailSchema,
  meetupInputSchema,
  meetupParamsSchema,
  meetupSchema,
} from '../schemas/meetup.js';
import { buildPageSchema } from '../schemas/pagination.js';
import { integerKeyPageProperties } from '../schemas/sortedPages.js';
import { cancelMeetup, deleteMeetup, listAllMeetups, saveMeetup } from '../services/meetupAdmin.js';

const config = { isStaffOnly: true };
const periodSchema = { ...buildEnumSchema(['upcoming', 'past']), default: 'upcoming' };

export default async function registerAdminMeetupRoutes(app) {
  app.get('/admin/meetups', {
    config,
    schema: {
      operationId: 'listAllMeetups',
      summary: 'List upcoming or past meetups, cancelled ones included',
      querystring: buildObjectSchema({}, { period: periodSchema, ...integerKeyPageProperties }),
      response: { 200: buildPageSchema(meetupSchema) },
    },
    handler: ({ user, query }) =>
      listAllMeetups(app.db, { ...query, userId: user.id, now: new Date() }),
  });

  app.put('/admin/meetups/:meetupId', {
    config,
    schema: {
      operationId: 'saveMeetup',
      summary: 'Create or replace an upcoming meetup',
      params: meetupParamsSchema,
      body: meetupInputSchema,
      response: { 200: meetupDetailSchema },
    },
    handler: ({ user, params, body }) =>
      saveMeetup(app.db, { ...params, input: body, user, now: new Date() }),
  });

  app.post('/admin/meetups/:meetupId/cancel', {
    config,
    schema: {
      operationId: 'cancelMeetup',
      summary: 'Cancel an upcoming meetup',
      params: meetupParamsSchema,
      response: { 200: meetupDetailSchema },
    },
    handler: ({ user, params }) => cancelMeetup(app.db, { ...params, user, now: new Date() }),
  });

  app.delete('/admin/meetups/:meetupId', {
    config,
    schema: {
      operationId: 'deleteMeetup',
      summary: 'Delete a meetup that is over or has no attendees',
      params: meetupParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler({ user, params }, reply) {
      await deleteMeetup(app.db, { ...params, userId: user.id, now: new Date() });
      return reply.status(204).send();
    },
  });
}
