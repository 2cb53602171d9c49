import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createMember } from './support/clients.js';
import { listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const SCRIPT_PATH = join(import.meta.dirname, '../scripts/grantStaff.js');

const app = await createTestApp();

function runScript(...scriptArguments) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...scriptArguments], {
    env: { ...process.env, DATABASE_URL: app.config.DATABASE_URL },
  });
}

test('the granted role reaches the phone in its next sync', async () => {
  const member = await createMember(app, { email: 'sam@example.com' });
  const { cursor } = await member.sync();

  await runScript(' Sam@Example.com ');

  const [user] = listRecordData(await member.sync([], { cursor }), 'user');
  assert.equal(user.role, 'staff');
});

test('fails for an unknown address', async () => {
  await assert.rejects(runScript('nobody@example.com'), {
    code: 1,
    stderr: 'No user has the address nobody@example.com: sign up first.\n',
  });
});

test('prints its usage without an address', async () => {
  await assert.rejects(runScript(), { code: 1, stderr: 'Usage: npm run grant-staff -- <email>\n' });
});
