import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateTimeSchema } from '../src/schemas/common.js';
import { RECORD_TYPES } from '../src/services/sync/registry.js';
import { createMember } from './support/clients.js';
import { buildChange, buildMutation, createHabit } from './support/mutations.js';
import { buildSchemaArbitrary } from './support/schemaArbitrary.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

async function createMemberWithRecords() {
  const member = await createMember(app);
  const focusArea = { id: randomUUID(), name: 'Study', color: '#3E8E86' };
  await member.sync([buildMutation([buildChange('focusArea', focusArea)])]);
  return { member, knownIds: [await createHabit(member), focusArea.id, randomUUID()] };
}

for (const { type, dataSchema } of RECORD_TYPES) {
  test(`generated ${type} changes never fail their batch`, async () => {
    const { member, knownIds } = await createMemberWithRecords();
    const change = fc.record({
      type: fc.constant(type),
      deleted: fc.constantFrom(false, false, false, true),
      data: buildSchemaArbitrary(dataSchema, knownIds),
    });
    const samples = fc.sample(fc.tuple(change, buildSchemaArbitrary(dateTimeSchema)), {
      seed: 90,
      numRuns: 200,
    });
    const mutations = samples.map(([sample, updatedAt]) => buildMutation([sample], { updatedAt }));

    const response = await member.post('/sync', { cursor: 0, deviceId: 'phone-a', mutations });

    assert.equal(response.status, 200, response.body.message);
  });
}
