/** Resolves to the `data` of the member's records of `type` in the server's first sync page. */
export async function fetchRecordData(member, type) {
  const { records } = await member.request('POST', '/sync', {
    cursor: 0,
    deviceId: 'test',
    mutations: [],
  });
  return records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}
