import {
  accountDeletionSchema,
  accountExportSchema,
  profileUpdateSchema,
} from '../schemas/account.js';
import { emailCodeSchema } from '../schemas/auth.js';
import {
  booleanSchema,
  buildObjectSchema,
  emailSchema,
  noContentSchema,
} from '../schemas/common.js';
import { userSchema } from '../schemas/user.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { exportAccount } from '../services/accountExport.js';
import { changeEmail, sendEmailChangeCode, updateProfile } from '../services/profile.js';
import { serializeUser } from '../services/users.js';

export default async function registerMeRoutes(app) {
  const { mailer, appleAuth } = app.integrations;
  const authSecret = app.config.AUTH_SECRET;
  const emailCodeConfig = {
    rateLimit: { max: app.config.AUTH_RATE_LIMIT, timeWindow: '10 minutes' },
  };

  app.get('/me', {
    schema: {
      operationId: 'getCurrentUser',
      summary: 'Read the signed-in user',
      response: { 200: userSchema },
    },
    handler: async ({ user }) => serializeUser(user),
  });

  app.patch('/me', {
    schema: {
      operationId: 'updateProfile',
      summary: 'Change the display name or the home area',
      body: profileUpdateSchema,
      response: { 200: userSchema },
    },
    handler: ({ user, body }) => updateProfile(app.db, { ...body, userId: user.id }),
  });

  app.post('/me/email/code', {
    config: emailCodeConfig,
    schema: {
      operationId: 'sendEmailChangeCode',
      summary: 'Send a confirmation code to a new e-mail address',
      body: buildObjectSchema({ email: emailSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ user, body }, reply) {
      await sendEmailChangeCode(app.db, { ...body, userId: user.id, mailer, authSecret });
      return reply.status(204).send();
    },
  });

  app.put('/me/email', {
    config: emailCodeConfig,
    schema: {
      operationId: 'changeEmail',
      summary: 'Change the e-mail address, given the code that was sent to it',
      body: buildObjectSchema({ email: emailSchema, code: emailCodeSchema }),
      response: { 200: userSchema },
    },
    handler: ({ user, body }) => changeEmail(app.db, { ...body, userId: user.id, authSecret }),
  });

  app.get('/me/export', {
    // Documented only: JSON.stringify is faster than a compiled serializer for free-form rows.
    config: { documentedSchema: { response: { 200: accountExportSchema } } },
    schema: { operationId: 'exportAccount', summary: 'Read all of the user’s data' },
    handler: ({ user }) => exportAccount(app.db, user),
  });

  app.delete('/me', {
    config: { isOnboardingOptional: true },
    schema: {
      operationId: 'deleteAccount',
      summary: 'Delete the account, and anonymize or delete its posts and comments',
      querystring: buildObjectSchema(
        {},
        { shouldDeletePosts: { ...booleanSchema, default: false } },
      ),
      response: { 200: accountDeletionSchema },
    },
    handler: ({ user, query, log }) =>
      deleteAccount(app.db, {
        userId: user.id,
        shouldDeletePosts: query.shouldDeletePosts,
        mediaDirectory: app.config.MEDIA_DIRECTORY,
        appleAuth,
        authSecret,
        log,
      }),
  });
}
