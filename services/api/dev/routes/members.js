import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '@daystone/domain/text';
import { findOrInsertUser } from '../../src/db/users.js';
import { createSession } from '../../src/services/sessions.js';
import { createDemoMember } from '../demo/createDemoMember.js';
import { BENCHMARK_PROFILES, DEMO_PROFILES } from '../demo/profiles.js';

const PROFILES = { ...DEMO_PROFILES, ...BENCHMARK_PROFILES };
const options = { config: { isPublic: true } };

export default async function registerDevMemberRoutes(app) {
  app.get('/dev/members', options, async () =>
    Object.values(DEMO_PROFILES).map(({ email, description }) => ({ email, description })),
  );

  // Creates a private copy of a demo member, so that tests do not share state.
  app.post('/dev/members', options, async ({ body: { profile = 'free', ...overrides } }) => {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const user = await createDemoMember(app.db, { ...PROFILES[profile], email, ...overrides });
    return createSession(app.db, user);
  });

  app.post('/dev/sessions', options, async ({ body }) =>
    createSession(app.db, await findOrInsertUser(app.db, 'email', normalizeEmail(body.email))),
  );

  app.get('/dev/codes', options, async ({ query }) => ({
    code: app.integrations.mailer.getLastCode(normalizeEmail(query.email)),
  }));
}
