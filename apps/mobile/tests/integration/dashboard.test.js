import { listDates } from '@daystone/domain/dates';
import { screen, userEvent } from '@testing-library/react-native';
import {
  buildChapterRecord,
  buildCheckRecords,
  buildHabitRecord,
  buildRecord,
  TODAY,
} from '../support/records';
import {
  advanceTime,
  getCurrentRoute,
  launchApp,
  listPendingChanges,
  pressButton,
  renderApp,
} from '../support/renderApp';

function pressCheckbox(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

test('checking a habit adds its XP to the total', async () => {
  await renderApp({ records: [buildHabitRecord()] });

  await pressCheckbox('Read');

  expect(await screen.findByText('10 XP')).toBeOnTheScreen();
});

test('unchecking a habit queues a tombstone', async () => {
  const services = await renderApp({
    records: [buildHabitRecord(), ...buildCheckRecords('habit-1', [TODAY])],
  });

  await pressCheckbox('Read');

  expect(listPendingChanges(services)).toEqual([
    { type: 'habitCheck', deleted: true, data: { habitId: 'habit-1', date: TODAY } },
  ]);
});

test('an offline check survives a relaunch', async () => {
  const services = await renderApp({ records: [buildHabitRecord()], isOnline: false });
  await pressCheckbox('Read');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeChecked();
});

test('pending edits are counted while the server is unreachable', async () => {
  await renderApp({ records: [buildHabitRecord()] });

  await pressCheckbox('Read');

  expect(screen.getByText('Wednesday 10 March · 1 to sync')).toBeOnTheScreen();
});

test('the last check of the day is celebrated', async () => {
  await renderApp({ records: [buildHabitRecord()] });

  await pressCheckbox('Read');

  expect(screen.getByText('Day complete')).toBeOnTheScreen();
});

test('the check that reaches 500 XP celebrates level 2', async () => {
  const checks = buildCheckRecords('habit-1', listDates('2027-01-20', '2027-03-09'));
  await renderApp({ records: [buildHabitRecord({ startDate: '2027-01-20' }), ...checks] });

  await pressCheckbox('Read');

  expect(screen.getByText('500 XP, one tick at a time.')).toBeOnTheScreen();
});

test('a habit shows its role and streak', async () => {
  const roles = buildRecord('identitySection', {
    section: 'roles',
    value: [{ id: 'role-1', name: 'Father' }],
  });
  const checks = buildCheckRecords('habit-1', ['2027-03-08', '2027-03-09']);

  await renderApp({ records: [roles, buildHabitRecord({ roleId: 'role-1' }), ...checks] });

  expect(screen.getByRole('button', { name: 'Read, Father, 2-day streak' })).toBeOnTheScreen();
});

test.each([
  ['2027-03-10', 'Day 1/90'],
  ['2026-12-11', 'Day 90/90'],
  ['2026-12-07', 'Day 90/90 · 4 days over'],
  ['2027-03-11', 'Starts tomorrow'],
])('a chapter that starts on %s reads %s', async (startDate, expectedText) => {
  await renderApp({ records: [buildChapterRecord({ startDate })] });

  expect(
    screen.getByRole('button', { name: `Chapter 1, ${expectedText}: Get fit` }),
  ).toBeOnTheScreen();
});

test('the day rolls over at midnight while the screen is open', async () => {
  await renderApp({ now: `${TODAY}T23:59:30` });

  await advanceTime(30_000);

  expect(screen.getByText('Day 11/90')).toBeOnTheScreen();
});

test('without habits it leads to the habit editor', async () => {
  await renderApp();

  await pressButton('Add your first habit');

  expect(getCurrentRoute().name).toBe('HabitEditor');
});

test('a day without scheduled habits is a rest day', async () => {
  await renderApp({ records: [buildHabitRecord({ days: [0] })] });

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
});

test('a habit missed yesterday can be checked from its card', async () => {
  const services = await renderApp({ records: [buildHabitRecord()] });

  await pressCheckbox('Read, yesterday');

  expect(listPendingChanges(services)[0].data.date).toBe('2027-03-09');
});

test('dismissing a suggestion shows the next one', async () => {
  await renderApp({ records: [buildHabitRecord()] });

  await pressButton('Dismiss');

  expect(screen.getByRole('button', { name: 'Work on my identity' })).toBeOnTheScreen();
});
