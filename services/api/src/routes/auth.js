import { getBearerToken } from '../plugins/authentication.js';
import { emailCodeSchema, sessionSchema } from '../schemas/auth.js';
import {
  allowNull,
  buildObjectSchema,
  emailSchema,
  noContentSchema,
  stringSchema,
} from '../schemas/common.js';
import { issueAppleNonce, signInWithApple } from '../services/appleSignIn.js';
import { sendSignInCode, signInWithEmail } from '../services/emailSignIn.js';
import { revokeSession } from '../services/sessions.js';

const appleTokenSchema = { type: 'string', minLength: 1, maxLength: 4096 };

export default async function registerAuthRoutes(app) {
  const { mailer, appleAuth } = app.integrations;
  const authSecret = app.config.AUTH_SECRET;
  const signInConfig = {
    isPublic: true,
    rateLimit: { max: app.config.AUTH_RATE_LIMIT, timeWindow: '10 minutes' },
  };

  app.post('/auth/email/code', {
    config: signInConfig,
    schema: {
      operationId: 'sendSignInCode',
      summary: 'Send a sign-in code by e-mail',
      body: buildObjectSchema({ email: emailSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ body }, reply) {
      await sendSignInCode(app.db, { email: body.email, mailer, authSecret });
      return reply.status(204).send();
    },
  });

  app.post('/auth/email/verify', {
    config: signInConfig,
    schema: {
      operationId: 'signInWithEmail',
      summary: 'Exchange a sign-in code for a session',
      body: buildObjectSchema({ email: emailSchema, code: emailCodeSchema }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => signInWithEmail(app.db, { ...body, authSecret }),
  });

  app.post('/auth/apple/nonce', {
    config: signInConfig,
    schema: {
      operationId: 'issueAppleNonce',
      summary: 'Issue the single-use nonce for Sign in with Apple',
      response: { 200: buildObjectSchema({ nonce: stringSchema }) },
    },
    handler: async () => ({ nonce: await issueAppleNonce(app.db, appleAuth) }),
  });

  app.post('/auth/apple', {
    config: signInConfig,
    schema: {
      operationId: 'signInWithApple',
      summary: 'Exchange an Apple identity token for a session',
      body: buildObjectSchema(
        { identityToken: appleTokenSchema },
        { authorizationCode: allowNull(appleTokenSchema) },
      ),
      response: { 200: sessionSchema },
    },
    handler: ({ body, log }) => signInWithApple(app.db, { ...body, appleAuth, authSecret, log }),
  });

  app.delete('/auth/session', {
    config: { isOnboardingOptional: true },
    schema: {
      operationId: 'revokeSession',
      summary: 'End the current session',
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await revokeSession(app.db, getBearerToken(request));
      return reply.status(204).send();
    },
  });
}
