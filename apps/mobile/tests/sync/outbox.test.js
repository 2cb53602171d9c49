import { addDays } from '@daystone/domain/dates';
import { range } from 'es-toolkit';
import { updateHabit } from '../../src/store/habits';
import { selectHabits, selectXpTotal } from '../../src/store/selectors';
import { setUpApiServer } from './support/apiServer';
import { addHabit, checkHabit, fetchXpTotal, getToday, uncheckHabit } from './support/habits';
import { openPhone } from './support/phone';

const HOUR_MS = 3_600_000;
const server = setUpApiServer();

afterEach(() => jest.restoreAllMocks());

async function openPhoneWithHabit() {
  const phone = await openPhone(server, await server.createMember());
  const habit = await addHabit(phone);
  await phone.synchronize();
  phone.requests = [];
  return { phone, habit };
}

function shiftClock(offsetMs) {
  return jest.spyOn(Date, 'now').mockReturnValue(Date.now() + offsetMs);
}

function autosaveName(phone, habit, name) {
  return phone.account.commitMutation([{ type: 'habit', data: { ...habit, name } }], {
    isAutosave: true,
  });
}

function countMutationsByRequest(phone) {
  return phone.requests.map(({ mutations }) => mutations.length);
}

test('a check made offline reaches the server after a relaunch four days later', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  const clock = shiftClock(-96 * HOUR_MS);
  await checkHabit(phone, habit);
  clock.mockRestore();

  await phone.relaunch();
  await phone.synchronize();

  expect(await fetchXpTotal(phone)).toBe(10);
});

test('an edit beats the version it was made from after the clock is set back', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  shiftClock(-HOUR_MS);

  await updateHabit(phone.account, {
    habitId: habit.id,
    fields: { name: 'Write' },
    today: getToday(),
  });
  await phone.synchronize();

  expect(selectHabits(phone.getState())[0].name).toBe('Write');
});

test('a queue of 250 mutations is split into requests of 200 and 50', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await Promise.all(range(250).map(() => checkHabit(phone, habit)));

  await phone.synchronize();

  expect(countMutationsByRequest(phone)).toEqual([200, 50]);
});

test('a queue of more than 2 MB is split by size', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  const change = { type: 'habit', data: { ...habit, name: '💪'.repeat(200_000) } };
  await Promise.all(range(3).map(() => phone.account.commitMutation([change])));

  await phone.synchronize();

  expect(countMutationsByRequest(phone)).toEqual([2, 1]);
});

test('a relaunch keeps the insertion order of more than nine mutations', async () => {
  const { phone } = await openPhoneWithHabit();
  const names = range(12).map((index) => `Habit ${index}`);
  for (const name of names) await addHabit(phone, name);

  await phone.relaunch();
  await phone.synchronize();

  expect(phone.requests[0].mutations.map(({ changes }) => changes[0].data.name)).toEqual(names);
});

test('a rejected check is rolled back', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await checkHabit(phone, habit, addDays(getToday(), -5));

  await phone.synchronize();

  expect(selectXpTotal(phone.getState())).toBe(0);
});

test('a rejected check is explained in a snackbar', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await checkHabit(phone, habit, addDays(getToday(), -5));

  await phone.synchronize();

  expect(phone.snackbar.show).toHaveBeenCalledWith({
    text: 'That tick was undone. Only today and the last two days can be ticked.',
  });
});

test('an edit that cannot be stored is rolled back', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await checkHabit(phone, habit);
  phone.storage.failAfter(0);

  await uncheckHabit(phone, habit);

  expect(selectXpTotal(phone.getState())).toBe(10);
});

test('an edit that cannot be stored is explained in a snackbar', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  phone.storage.failAfter(0);

  await checkHabit(phone, habit);

  expect(phone.snackbar.show).toHaveBeenCalledWith({
    text: 'Couldn’t save on this phone. Free up some space and try again.',
  });
});

test('an autosave replaces the unsent autosave of the same record', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await autosaveName(phone, habit, 'Wri');

  await autosaveName(phone, habit, 'Write');

  expect(phone.getState().pendingCount).toBe(1);
});

test('an autosave keeps an earlier one that was sent', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await autosaveName(phone, habit, 'Wri');
  await phone.synchronizeWithLostResponse();

  await autosaveName(phone, habit, 'Write');

  expect(phone.getState().pendingCount).toBe(2);
});

test('an autosave keeps one from an earlier launch', async () => {
  const { phone, habit } = await openPhoneWithHabit();
  await autosaveName(phone, habit, 'Wri');
  await phone.relaunch();

  await autosaveName(phone, habit, 'Write');

  expect(phone.getState().pendingCount).toBe(2);
});

test('a new phone pages through a long history to the server’s XP total', async () => {
  const member = await server.createMember({ closedChapterCount: 8, seeders: ['habits'] });

  const phone = await openPhone(server, member);

  expect(selectXpTotal(phone.getState())).toBe(member.user.xpTotal);
});
