import { randomUUID } from 'node:crypto';
import { createDemoMember } from '../../dev/demo/createDemoMember.js';
import { DEMO_PROFILES } from '../../dev/demo/profiles.js';
import { createSession } from '../../src/services/sessions.js';

/** Returns HTTP methods that resolve to `{ status, body }`, authenticated by `token` if given. */
export function createClient(app, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  async function sendRequest(method, url, payload) {
    const response = await app.inject({ method, url, headers, payload });
    return { status: response.statusCode, body: response.body ? response.json() : undefined };
  }

  return {
    headers,
    get: (url) => sendRequest('GET', url),
    post: (url, payload) => sendRequest('POST', url, payload),
    put: (url, payload) => sendRequest('PUT', url, payload),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url, payload) => sendRequest('DELETE', url, payload),

    /** Resolves to the body of the response. */
    async sync(mutations = [], { cursor = 0, deviceId = 'phone-a' } = {}) {
      return (await sendRequest('POST', '/sync', { cursor, deviceId, mutations })).body;
    },
  };
}

/**
 * Creates a user on day 1 of Chapter 1 (UTC) with no other records, and returns a client with his
 * `user` and `token`. `overrides` are demo profile fields; `displayName: null` skips onboarding.
 */
export async function createMember(app, overrides = {}) {
  const user = await createDemoMember(app.db, {
    ...DEMO_PROFILES.free,
    email: `${randomUUID()}@example.com`,
    timeZone: 'UTC',
    closedChapterCount: 0,
    chapterDay: 1,
    seeders: [],
    ...overrides,
  });
  const session = await createSession(app.db, user);
  return { ...session, ...createClient(app, session.token) };
}
