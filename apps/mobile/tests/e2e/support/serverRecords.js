import { randomUUID } from 'node:crypto';

function requestSync(member, { deviceId = 'other-phone', mutations = [] } = {}) {
  return member.request('POST', '/sync', { cursor: 0, deviceId, mutations });
}

/** Resolves to the `data` of the member's records of `type` in the server's first sync page. */
export async function fetchRecordData(member, type) {
  const { records } = await requestSync(member);
  return records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}

/** Sends `changes` to the API as one mutation, as another phone would. */
export function pushChanges(member, changes, { deviceId } = {}) {
  const updatedAt = new Date().toISOString();
  const mutation = { id: randomUUID(), updatedAt, timeZone: 'UTC', changes };
  return requestSync(member, { deviceId, mutations: [mutation] });
}
