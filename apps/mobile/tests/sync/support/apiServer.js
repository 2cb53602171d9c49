import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createApiClient } from '../../../src/api/client';

export const API_DIRECTORY = join(__dirname, '../../../../../services/api');

/** Runs the dev API on a temporary database for the tests of one file. Call it at the top level. */
export function setUpApiServer() {
  let child;

  const server = {
    /** Resolves to `{ token, user }` on day 10 of Chapter 1. `overrides` are demo profile fields. */
    createMember(overrides) {
      const profile = {
        timeZone: 'UTC',
        closedChapterCount: 0,
        chapterDay: 10,
        seeders: [],
        ...overrides,
      };
      return createApiClient({ apiUrl: server.apiUrl, httpAdapter: 'fetch' }).post(
        '/dev/members',
        profile,
      );
    },
  };

  beforeAll(async () => {
    child = fork(join(API_DIRECTORY, 'dev/temporaryServer.js'), {
      env: { ...process.env, PORT: '0' },
    });
    const [{ apiUrl, databaseUrl }] = await once(child, 'message');
    Object.assign(server, { apiUrl, databaseUrl });
  });

  afterAll(async () => {
    child.kill();
    await once(child, 'exit');
  });

  return server;
}
