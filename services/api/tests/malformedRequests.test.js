import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadDevConfig } from '../dev/config.js';
import { seedDemoData } from '../dev/demo/seedDemoData.js';
import { createDevIntegrations } from '../dev/integrations.js';
import { createMemoryMailer } from '../dev/standIns/mailer.js';
import { createMember } from './support/clients.js';
import { fillPath, listOperations } from './support/operations.js';
import { buildSchemaArbitrary } from './support/schemaArbitrary.js';
import { createTestApp } from './support/testApp.js';

const SHARED_TABLES = ['users', 'posts', 'comments', 'pockets', 'meetups', 'libraryItems'];
const UNPARSEABLE_BODIES = {
  'truncated JSON': { payload: '{"a":', expectedStatus: 400 },
  'deeply nested JSON': { payload: '['.repeat(20_000) + ']'.repeat(20_000), expectedStatus: 400 },
  'a 3 MB body': { payload: JSON.stringify({ text: 'x'.repeat(3_000_000) }), expectedStatus: 413 },
};

const integrations = {
  ...createDevIntegrations(loadDevConfig({}), {}),
  mailer: createMemoryMailer(() => {}),
};
const app = await createTestApp({ integrations });
await seedDemoData(app.db, { config: app.config, integrations });

const operations = listOperations(app.swagger());
const sharedRows = await Promise.all(SHARED_TABLES.map((table) => app.db(table).first('id')));
const knownIds = [randomUUID(), ...sharedRows.map(({ id }) => id)];

function getBodySchema({ requestBody }) {
  return requestBody?.content['application/json']?.schema;
}

function convertToUrlText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function buildRequestArbitrary(operation) {
  const { path, parameters = [] } = operation;
  const parameterArbitraries = parameters.map(({ name, schema }) => [
    name,
    buildSchemaArbitrary(schema, knownIds).map(convertToUrlText),
  ]);
  const requiredKeys = parameters.filter(({ required }) => required).map(({ name }) => name);
  const isQueryEntry = ([name]) => !path.includes(`{${name}}`);

  return fc.record({
    url: fc.record(Object.fromEntries(parameterArbitraries), { requiredKeys }).map((values) => {
      const query = new URLSearchParams(Object.entries(values).filter(isQueryEntry));
      return `${fillPath(path, (name) => values[name])}?${query}`;
    }),
    payload: buildSchemaArbitrary(getBodySchema(operation) ?? { type: 'object' }, knownIds).map(
      (body) => JSON.stringify(body),
    ),
  });
}

async function getStatus({ method }, member, { url, payload }) {
  const headers = { ...member.headers, 'content-type': 'application/json' };
  return (await app.inject({ method, url, headers, payload })).statusCode;
}

for (const operation of operations) {
  test(`${operation.method} ${operation.path} answers generated input without a 5xx`, async () => {
    const member = await createMember(app, { role: 'staff', isPremium: true });

    const property = fc.asyncProperty(buildRequestArbitrary(operation), async (request) => {
      assert.ok((await getStatus(operation, member, request)) < 500);
    });

    await fc.assert(property, { seed: 90, numRuns: 60, endOnFailure: true });
  });
}

for (const [description, { payload, expectedStatus }] of Object.entries(UNPARSEABLE_BODIES)) {
  test(`every route with a JSON body refuses ${description}`, async () => {
    const member = await createMember(app, { role: 'staff' });
    const requests = operations.filter(getBodySchema).map((operation) =>
      getStatus(operation, member, {
        url: fillPath(operation.path, () => randomUUID()),
        payload,
      }),
    );

    const statuses = await Promise.all(requests);

    assert.deepEqual(new Set(statuses), new Set([expectedStatus]));
  });
}
