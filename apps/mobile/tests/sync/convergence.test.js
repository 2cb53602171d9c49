import { addDays } from '@daystone/domain/dates';
import { delay } from 'es-toolkit';
import * as fc from 'fast-check';
import { setHabitCheck } from '../../src/store/habits';
import { selectXpTotal } from '../../src/store/selectors';
import { setUpApiServer } from './support/apiServer';
import { addHabit, fetchXpTotal, getToday } from './support/habits';
import { openPhone } from './support/phone';

const PROPERTY_TIMEOUT_MS = 180_000;
const server = setUpApiServer();

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'setCheck',
    'setCheck',
    'setCheck',
    'synchronize',
    'loseResponse',
    'crashInSync',
    'crashInEdit',
  ),
  phoneIndex: fc.nat(1),
  habitIndex: fc.nat(1),
  ageInDays: fc.nat(1),
  isChecked: fc.boolean(),
  writeCount: fc.nat(6),
});

async function setCheck({ phone, habits, expectedChecks }, { habitIndex, ageInDays, isChecked }) {
  // Distinct timestamps make the last edit the expected winner.
  await delay(3);
  const habit = habits[habitIndex];
  const date = addDays(getToday(), -ageInDays);
  const isStored = await setHabitCheck(phone.account, { habit, date, isChecked });
  if (isStored) expectedChecks[isChecked ? 'add' : 'delete'](`${habit.id} ${date}`);
}

const OPERATIONS = {
  setCheck,
  synchronize: ({ phone }) => phone.synchronize(),
  loseResponse: ({ phone }) => phone.synchronizeWithLostResponse(),

  async crashInSync({ phone }, { writeCount }) {
    phone.storage.failAfter(writeCount);
    await Promise.allSettled([phone.synchronize()]);
    await phone.relaunch();
  },

  async crashInEdit(context, operation) {
    context.phone.storage.failAfter(operation.writeCount % 2);
    await setCheck(context, operation);
    await context.phone.relaunch();
  },
};

function describePhone(phone) {
  const state = phone.getState();
  const checks = Object.entries(state.checksByHabit).flatMap(([habitId, checkedDates]) =>
    [...checkedDates.keys()].map((date) => `${habitId} ${date}`),
  );
  return { checks: checks.sort(), xpTotal: selectXpTotal(state) };
}

async function expectConvergence(operations) {
  const member = await server.createMember();
  const firstPhone = await openPhone(server, member);
  const habits = [await addHabit(firstPhone, 'Read'), await addHabit(firstPhone, 'Train')];
  await firstPhone.synchronize();
  const phones = [firstPhone, await openPhone(server, member)];
  const expectedChecks = new Set();

  for (const operation of operations) {
    const context = { phone: phones[operation.phoneIndex], habits, expectedChecks };
    await OPERATIONS[operation.name](context, operation);
  }
  for (const phone of [...phones, firstPhone]) await phone.synchronize();

  const expected = { checks: [...expectedChecks].sort(), xpTotal: expectedChecks.size * 10 };
  expect(phones.map(describePhone)).toEqual([expected, expected]);
  expect(await fetchXpTotal(firstPhone)).toBe(expected.xpTotal);
}

test(
  'two phones converge on the last stored edits despite lost responses and crashes',
  async () => {
    const operations = fc.array(operationArbitrary, { minLength: 10, maxLength: 30 });
    await fc.assert(fc.asyncProperty(operations, expectConvergence), { seed: 90, numRuns: 40 });
  },
  PROPERTY_TIMEOUT_MS,
);
