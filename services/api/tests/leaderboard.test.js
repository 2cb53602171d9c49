import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createMember } from './support/clients.js';
import { createHabit } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

/** The first Monday of a quarter. */
const TODAY = '2027-01-04';

const app = await createTestApp();

beforeEach(async () => {
  mock.timers.enable({ apis: ['Date'], now: Date.parse(`${TODAY}T12:00:00Z`) });
  await app.db('leaderboardScores').delete();
});

afterEach(() => mock.timers.reset());

/** Checks a new habit one second after the previous check and returns the URL of the check. */
async function addCheck(member, date = TODAY) {
  const url = `/habits/${await createHabit(member)}/checks/${date}`;
  mock.timers.tick(1000);
  await member.put(url);
  return url;
}

async function createRankedMember(displayName, checkCount) {
  const member = await createMember(app, { displayName, chapterDay: 10 });
  for (let index = 0; index < checkCount; index += 1) await addCheck(member);
  return member;
}

async function fetchLeaderboard(member, query = 'period=week') {
  return (await member.get(`/leaderboard?${query}`)).body;
}

async function listEntries(member, query) {
  const { entries } = await fetchLeaderboard(member, query);
  return entries.map(({ rank, displayName, xp }) => `${rank} ${displayName} ${xp}`);
}

test('ranks members by XP', async () => {
  const member = await createRankedMember('Arun', 1);
  await createRankedMember('Ben', 2);

  assert.deepEqual(await listEntries(member), ['1 Ben 20', '2 Arun 10']);
});

test('the earlier reach time wins a tie', async () => {
  await createRankedMember('Ben', 1);
  const member = await createRankedMember('Arun', 1);

  assert.deepEqual(await listEntries(member), ['1 Ben 10', '2 Arun 10']);
  assert.equal((await fetchLeaderboard(member)).currentUserEntry.rank, 2);
});

test('a check followed by its removal leaves the rank unchanged', async () => {
  const member = await createRankedMember('Arun', 1);
  await createRankedMember('Ben', 1);

  await member.delete(await addCheck(member));

  assert.deepEqual(await listEntries(member), ['1 Arun 10', '2 Ben 10']);
});

test('a member whose only check was removed has no rank', async () => {
  const member = await createRankedMember('Arun', 0);

  await member.delete(await addCheck(member));

  const { entries, currentUserEntry } = await fetchLeaderboard(member);
  assert.deepEqual([entries, currentUserEntry], [[], null]);
});

test("Sunday's check counts for the quarter but not for Monday's week", async () => {
  const member = await createRankedMember('Arun', 1);

  await addCheck(member, '2027-01-03');

  assert.deepEqual(await listEntries(member, 'period=week'), ['1 Arun 10']);
  assert.deepEqual(await listEntries(member, 'period=quarter'), ['1 Arun 20']);
});

test('date selects the week of a member for whom it is still Sunday', async () => {
  const member = await createRankedMember('Arun', 2);
  await addCheck(member, '2027-01-03');

  assert.deepEqual(await listEntries(member, 'period=week&date=2027-01-03'), ['1 Arun 10']);
});

test('reports the XP to the next rank up', async () => {
  await createRankedMember('Ben', 4);
  await createRankedMember('Carl', 3);
  const member = await createRankedMember('Arun', 1);

  assert.equal((await fetchLeaderboard(member)).xpBehind, 20);
});

test('reports 0 XP to the next rank up in a tie', async () => {
  await createRankedMember('Ben', 3);
  await createRankedMember('Carl', 1);
  const member = await createRankedMember('Arun', 1);

  assert.equal((await fetchLeaderboard(member)).xpBehind, 0);
});

test('reports the rank of a member outside the top 50', async () => {
  await Promise.all(Array.from({ length: 51 }, () => createRankedMember('Ben', 1)));
  const member = await createRankedMember('Arun', 1);

  const { entries, currentUserEntry } = await fetchLeaderboard(member);

  assert.equal(entries.length, 50);
  assert.deepEqual(currentUserEntry, {
    rank: 52,
    userId: member.user.id,
    displayName: 'Arun',
    xp: 10,
  });
});

test('a hidden member takes no rank', async () => {
  const hiddenMember = await createRankedMember('Ben', 2);
  const member = await createRankedMember('Arun', 1);

  await hiddenMember.put('/leaderboard/visibility', { isHidden: true });

  assert.deepEqual(await listEntries(member), ['1 Arun 10']);
  assert.equal((await fetchLeaderboard(member)).currentUserEntry.rank, 1);
});

test('a member who is shown again keeps the XP earned while hidden', async () => {
  const member = await createRankedMember('Arun', 1);
  await member.put('/leaderboard/visibility', { isHidden: true });
  await addCheck(member);

  await member.put('/leaderboard/visibility', { isHidden: false });

  assert.deepEqual(await listEntries(member), ['1 Arun 20']);
});

test('a suspended member takes no rank', async () => {
  const staff = await createMember(app, { role: 'staff' });
  const { user } = await createRankedMember('Ben', 1);

  await staff.put(`/admin/suspensions/${user.id}`);

  assert.deepEqual(await listEntries(staff), []);
});

test('refuses an unknown period', async () => {
  assert.equal((await (await createMember(app)).get('/leaderboard?period=year')).status, 400);
});
