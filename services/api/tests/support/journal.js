import { buildChange, buildMutation, getUtcToday } from './mutations.js';

/** Builds a mutation that writes today's entry, unless `data` names another date. */
export function buildEntryEdit(data, overrides) {
  const change = buildChange('journalEntry', { date: getUtcToday(), mode: 'free', ...data });
  return buildMutation([change], overrides);
}
