import { randomUUID } from 'node:crypto';
import { getDateInTimeZone } from '@daystone/domain/dates';
import { EVERY_DAY } from '@daystone/domain/schedule';

export function getUtcToday() {
  return getDateInTimeZone(new Date(), 'UTC');
}

export function buildMutation(changes, overrides = {}) {
  return {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    timeZone: 'UTC',
    changes,
    ...overrides,
  };
}

export function buildChange(type, data) {
  return { type, deleted: false, data };
}

export function buildDeletion(type, key) {
  return { type, deleted: true, data: key };
}

export function buildHabitData(overrides = {}) {
  return { id: randomUUID(), name: 'Read', days: EVERY_DAY, ...overrides };
}

/** Syncs a new habit for `member` and returns its id. */
export async function createHabit(member, overrides) {
  const habit = buildHabitData(overrides);
  await member.sync([buildMutation([buildChange('habit', habit)])]);
  return habit.id;
}

/** Returns the `data` of the records of `type` in a sync response, without tombstones. */
export function listRecordData(response, type) {
  return response.records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}
