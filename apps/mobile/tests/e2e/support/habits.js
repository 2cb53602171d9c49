import { randomUUID } from 'node:crypto';
import { createEmptyMember } from './fixtures';

function syncMutations(member, mutations) {
  return member.request('POST', '/sync', { cursor: 0, deviceId: randomUUID(), mutations });
}

/** Lists the `data` of the member's records of `type` in the first page of a sync. */
export async function fetchRecords(member, type) {
  const { records } = await syncMutations(member, []);
  return records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}

function uploadHabits(member, habits) {
  const changes = habits.map((habit, sortOrder) => ({
    type: 'habit',
    deleted: false,
    data: { id: randomUUID(), days: [0, 1, 2, 3, 4, 5, 6], sortOrder, ...habit },
  }));
  const updatedAt = new Date().toISOString();
  return syncMutations(member, [{ id: randomUUID(), updatedAt, timeZone: 'UTC', changes }]);
}

export async function launchHabitsTab(phone, member) {
  await phone.launch(member);
  await phone.openTab('Habits');
}

/** Opens the Habits tab of a new member with `habits`, daily by default, and resolves to him. */
export async function launchWithHabits(phone, habits) {
  const member = await createEmptyMember();
  await uploadHabits(member, habits);
  await launchHabitsTab(phone, member);
  return member;
}

export function openHabit({ page }, namePrefix) {
  return page.getByRole('button', { name: new RegExp(`^${namePrefix}`) }).click();
}
