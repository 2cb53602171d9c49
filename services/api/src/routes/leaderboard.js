import { getDateInTimeZone } from '@daystone/domain/dates';
import { LEADERBOARD_PERIODS } from '@daystone/domain/leaderboard';
import { updateUser } from '../db/users.js';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  countSchema,
  dateSchema,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from '../schemas/common.js';
import { getLeaderboard } from '../services/leaderboards.js';

const entrySchema = buildObjectSchema({
  rank: countSchema,
  userId: uuidSchema,
  displayName: stringSchema,
  xp: countSchema,
});

const leaderboardSchema = buildObjectSchema({
  entries: buildArraySchema(entrySchema),
  currentUserEntry: {
    ...allowNull(entrySchema),
    description: 'Null when the user has no XP in the period, is hidden or is suspended',
  },
  xpBehind: { ...allowNull(countSchema), description: "The user's distance to the next rank up" },
  isHidden: booleanSchema,
  isSuspended: booleanSchema,
});

export default async function registerLeaderboardRoutes(app) {
  app.get('/leaderboard', {
    schema: {
      operationId: 'getLeaderboard',
      summary: "Read a period's top scores and the user's own rank",
      querystring: buildObjectSchema(
        { period: buildEnumSchema(LEADERBOARD_PERIODS) },
        {
          date: {
            ...dateSchema,
            description: 'Any date in the period; defaults to today in the onboarding time zone',
          },
        },
      ),
      response: { 200: leaderboardSchema },
    },
    handler({ user, query }) {
      const { period, date = getDateInTimeZone(new Date(), user.timeZone) } = query;
      return getLeaderboard(app.db, { user, period, date });
    },
  });

  app.put('/leaderboard/visibility', {
    schema: {
      operationId: 'setLeaderboardVisibility',
      summary: 'Hide the user from leaderboards, or show him again',
      body: buildObjectSchema({ isHidden: booleanSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ user, body }, reply) {
      await updateUser(app.db, user.id, { hiddenFromLeaderboards: body.isHidden });
      return reply.status(204).send();
    },
  });
}
