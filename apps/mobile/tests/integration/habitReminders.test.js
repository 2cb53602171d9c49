import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderHabitDetail } from '../support/habits';
import { buildHabitRecord } from '../support/records';
import { advanceTime, changeAppState, pressButton, renderApp } from '../support/renderApp';

const HABIT = buildHabitRecord({ days: [1, 3], reminderTime: '18:00' });
const MONDAY_NOON = { now: '2027-03-08T12:00:00' };

function getNextReminder({ notifications }) {
  const [, items] = notifications.replaceScheduled.mock.calls.findLast(
    ([group]) => group === 'habits',
  );
  return items[0];
}

function setSystemPermission({ notifications }, permission) {
  notifications.getPermission.mockResolvedValue(permission);
  return changeAppState('active');
}

async function enableReminder() {
  await pressButton('Edit habit');
  fireEvent(screen.getByLabelText('Reminder'), 'valueChange', true);
  await advanceTime(0);
}

test('saving a reminder schedules it at the chosen time', async () => {
  const services = await renderHabitDetail([buildHabitRecord()], MONDAY_NOON);
  await enableReminder();
  fireEvent(screen.getByLabelText('Time'), 'change', new Date('2027-03-08T21:15:00'));

  await pressButton('Save habit');

  expect(getNextReminder(services)).toMatchObject({
    title: 'Read',
    date: new Date('2027-03-08T21:15:00'),
  });
});

test('a check on Monday makes Wednesday’s reminder the next', async () => {
  const services = await renderHabitDetail([HABIT], MONDAY_NOON);

  await pressControl('checkbox', 'Read, today');

  expect(getNextReminder(services).date).toEqual(new Date('2027-03-10T18:00:00'));
});

test('removing the check restores today’s reminder', async () => {
  const services = await renderHabitDetail([HABIT], MONDAY_NOON);
  await pressControl('checkbox', 'Read, today');

  await pressControl('checkbox', 'Read, today');

  expect(getNextReminder(services).date).toEqual(new Date('2027-03-08T18:00:00'));
});

test('archiving cancels every reminder', async () => {
  const services = await renderHabitDetail([HABIT], MONDAY_NOON);

  await pressButton(/^Archive/);

  expect(getNextReminder(services)).toBeUndefined();
});

test('the plan is renewed at midnight', async () => {
  const records = [buildHabitRecord({ reminderTime: '23:59' })];
  const services = await renderApp({ records, now: '2027-03-08T23:58:59' });

  await advanceTime(61_000);

  expect(getNextReminder(services).date).toEqual(new Date('2027-03-09T23:59:00'));
});

test('a tap on a reminder opens its habit', async () => {
  const services = await renderApp({ records: [HABIT] });
  const [emitTap] = services.notifications.subscribeToTaps.mock.lastCall;

  await act(async () => emitTap(getNextReminder(services).target));

  expect(screen.getByText('Mon, Wed · 10 XP · Reminder at 18:00')).toBeOnTheScreen();
});

test('permission is first requested when a reminder is enabled', async () => {
  const services = await renderHabitDetail([buildHabitRecord()]);
  await setSystemPermission(services, 'undetermined');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await enableReminder();

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('granting permission schedules a reminder that another phone set', async () => {
  const services = await renderHabitDetail([HABIT], MONDAY_NOON);
  await setSystemPermission(services, 'undetermined');
  services.notifications.getPermission.mockResolvedValue('granted');
  services.notifications.replaceScheduled.mockClear();

  await pressButton('Allow notifications');
  await advanceTime(0);

  expect(getNextReminder(services).date).toEqual(new Date('2027-03-08T18:00:00'));
});

test('a denied permission leads to Settings', async () => {
  const services = await renderHabitDetail([HABIT]);
  await setSystemPermission(services, 'denied');

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a scheduling failure is reported', async () => {
  const services = await renderHabitDetail([HABIT]);
  services.notifications.replaceScheduled.mockRejectedValueOnce(new Error('Scheduling failed'));

  await pressControl('checkbox', 'Read, today');

  expect(services.snackbar.show).toHaveBeenCalledWith({
    text: 'This phone couldn’t update your habit reminders.',
  });
});
