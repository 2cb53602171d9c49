import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMember } from './support/clients.js';
import { fillPath, listOperations } from './support/operations.js';
import { createTestApp } from './support/testApp.js';

const PUBLIC_PATHS = [
  '/health',
  '/auth/email/code',
  '/auth/email/verify',
  '/auth/apple/nonce',
  '/auth/apple',
];

const app = await createTestApp();
const member = await createMember(app);
const operations = listOperations(app.swagger());

async function getStatus({ method, path }, headers) {
  return (await app.inject({ method, url: fillPath(path, () => randomUUID()), headers }))
    .statusCode;
}

function isStaffOperation(operation) {
  return operation['x-staff-only'] || operation.path.startsWith('/admin');
}

for (const operation of operations.filter(({ path }) => !PUBLIC_PATHS.includes(path))) {
  test(`${operation.method} ${operation.path} needs a session`, async () => {
    assert.equal(await getStatus(operation), 401);
  });
}

for (const operation of operations.filter(isStaffOperation)) {
  test(`${operation.method} ${operation.path} needs the staff role`, async () => {
    assert.equal(await getStatus(operation, member.headers), 403);
  });
}
