import { buildRecord } from './records';
import { listPendingChanges } from './renderApp';

export const FATHER = { id: 'role-1', name: 'Father' };
export const ATHLETE = { id: 'role-2', name: 'Athlete' };

export function buildSectionRecord(section, value) {
  return buildRecord('identitySection', { section, value });
}

/** Returns the value of the last queued change to the identity `section`, or undefined. */
export function getPendingSectionValue(services, section) {
  return listPendingChanges(services).findLast(({ data }) => data.section === section)?.data.value;
}
