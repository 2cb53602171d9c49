import { fetchAdminOverview } from '../db/adminOverview.js';
import { buildObjectSchema, countSchema } from '../schemas/common.js';

export default async function registerAdminOverviewRoutes(app) {
  app.get('/admin/overview', {
    config: { isStaffOnly: true },
    schema: {
      operationId: 'getAdminOverview',
      summary: 'Count the open reports and the published content',
      response: {
        200: buildObjectSchema({
          reviewCaseCount: countSchema,
          replyReportCount: countSchema,
          libraryItemCount: countSchema,
          pocketCount: countSchema,
          upcomingMeetupCount: countSchema,
        }),
      },
    },
    handler: async () => fetchAdminOverview(app.db, new Date()),
  });
}
