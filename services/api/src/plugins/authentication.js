import fastifyPlugin from 'fastify-plugin';
import { ConflictError, ForbiddenError } from '../errors.js';
import { authenticateSession } from '../services/sessions.js';

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

/**
 * Sets `request.user` from the bearer token. A route's `config` changes the requirement:
 * - `isPublic`: no session is needed.
 * - `isStaffOnly`: the user's role must be 'staff'.
 * - `isOnboardingOptional`: a method other than GET is allowed before onboarding.
 */
export default fastifyPlugin(async (app) => {
  app.decorateRequest('user', null);

  app.addHook('onRequest', async (request) => {
    const { isPublic, isStaffOnly, isOnboardingOptional } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const user = await authenticateSession(app.db, getBearerToken(request));
    if (isStaffOnly && user.role !== 'staff') {
      throw new ForbiddenError('STAFF_ONLY', `Role ${user.role} may not call this route`);
    }
    if (user.displayName === null && request.method !== 'GET' && !isOnboardingOptional) {
      throw new ConflictError('ONBOARDING_REQUIRED', 'POST /onboarding must be called first');
    }
    request.user = user;
  });
});
