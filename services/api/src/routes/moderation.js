import { listSuspendedMembers } from '../db/members.js';
import {
  buildObjectSchema,
  dateTimeSchema,
  noContentSchema,
  uuidSchema,
} from '../schemas/common.js';
import { memberProperties, reviewCaseSchema, userParamsSchema } from '../schemas/community.js';
import { buildPageSchema, pageLimitSchema, sequencePageProperties } from '../schemas/pagination.js';
import {
  listReviewQueue,
  removeReportedContent,
  restoreReportedContent,
} from '../services/reviewQueue.js';
import { liftSuspension, suspendMember } from '../services/suspensions.js';

const config = { isStaffOnly: true };

const caseActionSchema = {
  params: buildObjectSchema({ caseId: uuidSchema }),
  response: { 204: noContentSchema },
};
const suspensionActionSchema = { params: userParamsSchema, response: { 204: noContentSchema } };
const suspendedMemberSchema = buildObjectSchema({
  ...memberProperties,
  suspendedAt: dateTimeSchema,
});

export default async function registerModerationRoutes(app) {
  app.get('/admin/review-cases', {
    config,
    schema: {
      operationId: 'listReviewCases',
      summary: 'List reported posts and comments, oldest first',
      querystring: buildObjectSchema({}, sequencePageProperties),
      response: { 200: buildPageSchema(reviewCaseSchema) },
    },
    handler: ({ query }) => listReviewQueue(app.db, query),
  });

  app.post('/admin/review-cases/:caseId/restore', {
    config,
    schema: {
      operationId: 'restoreReportedContent',
      summary: 'Show reported content again and clear its reports',
      ...caseActionSchema,
    },
    async handler({ params }, reply) {
      await restoreReportedContent(app.db, params.caseId);
      return reply.status(204).send();
    },
  });

  app.post('/admin/review-cases/:caseId/remove', {
    config,
    schema: {
      operationId: 'removeReportedContent',
      summary: 'Delete reported content',
      ...caseActionSchema,
    },
    async handler({ params }, reply) {
      await removeReportedContent(app.db, {
        ...params,
        mediaDirectory: app.config.MEDIA_DIRECTORY,
      });
      return reply.status(204).send();
    },
  });

  app.get('/admin/suspensions', {
    config,
    schema: {
      operationId: 'listSuspendedMembers',
      summary: 'List the members who are suspended from the community',
      querystring: buildObjectSchema({}, { cursor: uuidSchema, limit: pageLimitSchema }),
      response: { 200: buildPageSchema(suspendedMemberSchema) },
    },
    handler: ({ query }) => listSuspendedMembers(app.db, query),
  });

  app.put('/admin/suspensions/:userId', {
    config,
    schema: {
      operationId: 'suspendMember',
      summary: 'Suspend a member from the community',
      ...suspensionActionSchema,
    },
    async handler({ user, params }, reply) {
      await suspendMember(app.db, { staffId: user.id, ...params });
      return reply.status(204).send();
    },
  });

  app.delete('/admin/suspensions/:userId', {
    config,
    schema: {
      operationId: 'liftSuspension',
      summary: 'Lift a suspension',
      ...suspensionActionSchema,
    },
    async handler({ params }, reply) {
      await liftSuspension(app.db, params.userId);
      return reply.status(204).send();
    },
  });
}
