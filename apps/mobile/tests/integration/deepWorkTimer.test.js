import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { buildFocusAreaRecord } from '../support/deepWorkRecords';
import { TODAY } from '../support/records';
import {
  advanceTime,
  changeAppState,
  launchApp,
  listPendingChanges,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';

const TOMORROW = '2027-03-11';

function selectOption(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

function setTime(timeOfDay, date = TODAY) {
  jest.setSystemTime(new Date(`${date}T${timeOfDay}`));
}

/** Unlike userEvent, this does not advance the clock before the press. */
async function pressAt(name, timeOfDay) {
  setTime(timeOfDay);
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

function renderTimer() {
  return renderApp({ records: [buildFocusAreaRecord('Business')], screen: 'DeepWork' });
}

async function startSession(timeOfDay = '09:00') {
  const services = await renderTimer();
  await selectOption('90 minutes');
  await pressAt('Start', timeOfDay);
  return services;
}

async function relaunchAt(services, timeOfDay, date) {
  screen.unmount();
  setTime(timeOfDay, date);
  await launchApp(services);
  await navigateTo('DeepWork');
}

function listSavedSessions(services) {
  return listPendingChanges(services)
    .filter(({ type }) => type === 'deepWorkSession')
    .map(({ data }) => data);
}

function listNotificationTimes({ notifications }) {
  const [, items] = notifications.replaceScheduled.mock.calls.findLast(
    ([group]) => group === 'deepWork',
  );
  return items.map(({ date }) => date.toISOString().slice(11, 16)).sort();
}

function getRingMinutesLeft() {
  const ring = screen.UNSAFE_getByType(CountdownCircleTimer);
  const [{ props }] = ring.findAll((node) => node.props.strokeDasharray);
  return Math.round(90 * (1 - props.strokeDashoffset / props.strokeDasharray));
}

test('first use creates the starter focus areas', async () => {
  const services = await renderApp({ screen: 'DeepWork' });

  expect(listPendingChanges(services).map(({ data }) => data.name)).toEqual([
    'Business',
    'Study',
    'Writing',
  ]);
});

test('a custom target sets the timer', async () => {
  await renderTimer();
  await selectOption('Custom');

  fireEvent.changeText(screen.getByLabelText('Length'), ' 35 ');
  await pressButton('Set target');

  expect(screen.getByText('35:00')).toBeOnTheScreen();
});

test('digits and ring show 65 minutes left after a relaunch 25 minutes into 90', async () => {
  await relaunchAt(await startSession(), '09:25');

  expect(screen.getByRole('timer')).toHaveTextContent(/65:00/);
  expect(getRingMinutesLeft()).toBe(65);
});

test('the ring catches up after the app was in the background', async () => {
  await startSession();
  await changeAppState('background');
  setTime('09:25');

  await changeAppState('active');

  expect(getRingMinutesLeft()).toBe(65);
});

test('the timer counts on past its target', async () => {
  await relaunchAt(await startSession(), '10:32:10');

  expect(screen.getByRole('timer')).toHaveTextContent('+02:10past your 90 minutes');
});

test('a pause at 09:10 survives a relaunch, so stopping at 09:40 saves 10 minutes', async () => {
  const services = await startSession();
  await pressAt('Pause', '09:10');
  await relaunchAt(services, '09:30');

  await pressAt('Stop', '09:40');

  expect(listSavedSessions(services)).toMatchObject([{ minutes: 10 }]);
});

test('a timer from 22:00 is one 240-minute session ending at 02:00 by morning', async () => {
  const services = await startSession('22:00');

  await relaunchAt(services, '08:00', TOMORROW);

  expect(listSavedSessions(services)).toMatchObject([
    { date: TODAY, minutes: 240, endedAt: '2027-03-11T02:00:00.000Z' },
  ]);
});

test('a session that stopped at four hours can be shortened from its notice', async () => {
  const services = await startSession('22:00');
  await relaunchAt(services, '08:00', TOMORROW);

  await pressButton('Shorten it');
  fireEvent.changeText(screen.getByLabelText('Length'), '45');
  await pressButton('Save');

  expect(listSavedSessions(services).at(-1).endedAt).toBe('2027-03-10T22:45:00.000Z');
  expect(screen.queryByText('Stopped at four hours')).not.toBeOnTheScreen();
});

test('the offer to shorten a session waits until the app is unlocked', async () => {
  const services = await startSession('22:00');
  await navigateTo('PrivacySettings');
  fireEvent(screen.getByRole('switch', { name: 'App lock' }), 'valueChange', true);
  await advanceTime(0);
  services.biometrics.authenticate.mockResolvedValue(false);
  await relaunchAt(services, '08:00', TOMORROW);
  expect(services.snackbar.show).not.toHaveBeenCalled();

  services.biometrics.authenticate.mockResolvedValue(true);
  await pressButton('Unlock');

  expect(services.snackbar.show.mock.calls).toMatchObject([[{ action: { label: 'Shorten' } }]]);
});

test('the timer stops at four hours while the app is open', async () => {
  await relaunchAt(await startSession(), '12:59:58');

  await advanceTime(3000);

  expect(screen.getByText('Stopped at four hours')).toBeOnTheScreen();
});

test('a crash between saving the session and removing the timer saves it once', async () => {
  const services = await startSession();
  jest.spyOn(services.storage, 'multiRemove').mockReturnValueOnce(new Promise(() => {}));
  await pressAt('Stop', '09:25');

  await relaunchAt(services, '18:00');

  expect(listSavedSessions(services)).toMatchObject([{ minutes: 25 }]);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('the timer keeps running when its session cannot be stored', async () => {
  const services = await startSession();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));

  await pressAt('Stop', '09:25');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('starting keeps the screen awake', async () => {
  const { keepAwake } = await startSession();

  expect(keepAwake.activate.mock.calls).toEqual([['deepWork']]);
});

test.each(['Pause', 'Stop'])('%s lets the screen sleep', async (buttonName) => {
  const { keepAwake } = await startSession();

  await pressAt(buttonName, '09:10');

  expect(keepAwake.deactivate.mock.calls).toEqual([['deepWork']]);
});

test.each(['Pause', 'Stop'])('%s cancels the notifications', async (buttonName) => {
  const services = await startSession();

  await pressAt(buttonName, '09:10');

  expect(listNotificationTimes(services)).toEqual([]);
});

test('resuming delays the target and limit notifications by the pause', async () => {
  const services = await startSession();
  await pressAt('Pause', '09:10');

  await pressAt('Resume', '09:15');

  expect(listNotificationTimes(services)).toEqual(['10:35', '13:05']);
});

test('a running timer asks for the notification permission after a first refusal', async () => {
  const { notifications } = await startSession();
  notifications.getPermission.mockResolvedValue('undetermined');

  await changeAppState('active');

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('the Dashboard card shows the running timer', async () => {
  await relaunchAt(await startSession(), '09:25');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Deep work, session in progress/ })).toHaveTextContent(
    /65:00/,
  );
});
