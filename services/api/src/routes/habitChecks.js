import {
  buildEnumSchema,
  buildObjectSchema,
  countSchema,
  dateSchema,
  timeZoneSchema,
  uuidSchema,
} from '../schemas/common.js';
import { setHabitCheck } from '../services/habitChecks.js';

const checkRouteSchema = {
  params: buildObjectSchema({ habitId: uuidSchema, date: dateSchema }),
  querystring: buildObjectSchema(
    {},
    { timeZone: { ...timeZoneSchema, description: 'Defaults to the one given at onboarding' } },
  ),
  response: {
    200: buildObjectSchema({
      status: buildEnumSchema(['applied', 'superseded']),
      xpTotal: countSchema,
    }),
  },
};

export default async function registerHabitCheckRoutes(app) {
  app.put('/habits/:habitId/checks/:date', {
    schema: { operationId: 'createHabitCheck', summary: 'Check a habit', ...checkRouteSchema },
    handler: ({ user, params, query }) =>
      setHabitCheck(app.db, { userId: user.id, ...params, ...query, isChecked: true }),
  });

  app.delete('/habits/:habitId/checks/:date', {
    schema: { operationId: 'deleteHabitCheck', summary: 'Remove a check', ...checkRouteSchema },
    handler: ({ user, params, query }) =>
      setHabitCheck(app.db, { userId: user.id, ...params, ...query, isChecked: false }),
  });
}
