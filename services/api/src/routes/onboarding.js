import { chapterSchema, intentionSchema } from '../schemas/chapter.js';
import { buildObjectSchema, timeZoneSchema } from '../schemas/common.js';
import { displayNameSchema, homeAreaProperties, userSchema } from '../schemas/user.js';
import { completeOnboarding } from '../services/onboarding.js';

export default async function registerOnboardingRoutes(app) {
  app.post('/onboarding', {
    config: { isOnboardingOptional: true },
    schema: {
      operationId: 'completeOnboarding',
      summary: 'Save the profile and start Chapter 1',
      body: buildObjectSchema(
        { displayName: displayNameSchema, intention: intentionSchema, timeZone: timeZoneSchema },
        homeAreaProperties,
      ),
      response: { 200: buildObjectSchema({ user: userSchema, chapter: chapterSchema }) },
    },
    handler: ({ user, body }) =>
      completeOnboarding(app.db, { userId: user.id, profile: body, now: new Date() }),
  });
}
