import { deleteReplyReport } from '../db/aiReports.js';
import { buildObjectSchema, noContentSchema, uuidSchema } from '../schemas/common.js';
import { replyReportSchema, reportReasonSchema } from '../schemas/futureSelf.js';
import { buildPageSchema, sequencePageProperties } from '../schemas/pagination.js';
import { listReplyReports, reportReply } from '../services/futureSelf/history.js';

export default async function registerFutureSelfReportRoutes(app) {
  app.put('/future-self/exchanges/:exchangeId/report', {
    schema: {
      operationId: 'reportReply',
      summary: 'Share one reply with staff',
      params: buildObjectSchema({ exchangeId: uuidSchema }),
      body: buildObjectSchema({ reason: reportReasonSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ user, params, body }, reply) {
      await reportReply(app.db, { userId: user.id, ...params, ...body });
      return reply.status(204).send();
    },
  });

  app.get('/admin/future-self/reports', {
    config: { isStaffOnly: true },
    schema: {
      operationId: 'listReplyReports',
      summary: 'List reported replies, oldest first',
      querystring: buildObjectSchema({}, sequencePageProperties),
      response: { 200: buildPageSchema(replyReportSchema) },
    },
    handler: ({ query }) => listReplyReports(app.db, query),
  });

  app.delete('/admin/future-self/reports/:reportId', {
    config: { isStaffOnly: true },
    schema: {
      operationId: 'deleteReplyReport',
      summary: 'Close a report and delete its copy of the reply',
      params: buildObjectSchema({ reportId: uuidSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ params }, reply) {
      await deleteReplyReport(app.db, params.reportId);
      return reply.status(204).send();
    },
  });
}
