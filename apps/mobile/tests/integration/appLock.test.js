import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressButton,
  renderApp,
} from '../support/renderApp';

beforeEach(() => {
  AppState.currentState = 'active';
});

function setAppState(appState) {
  AppState.currentState = appState;
  return changeAppState(appState);
}

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Locked' });
}

async function setLockSwitch(value) {
  fireEvent(getLockSwitch(), 'valueChange', value);
  await advanceTime(0);
}

/** Enables the lock. Later authentication fails unless the test mocks a success. */
async function renderWithLockEnabled() {
  const services = await renderApp({ screen: 'PrivacySettings' });
  await setLockSwitch(true);
  services.biometrics.authenticate.mockReset().mockResolvedValue(false);
  return services;
}

async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
}

test('the app does not lock by default', async () => {
  await renderApp();

  await setAppState('background');

  expect(queryLockScreen()).toBeNull();
});

test('a failed authentication leaves the lock disabled', async () => {
  const { biometrics } = await renderApp({ screen: 'PrivacySettings' });
  biometrics.authenticate.mockResolvedValue(false);
  await setLockSwitch(true);

  await setAppState('background');

  expect(queryLockScreen()).toBeNull();
});

test('enabling the lock without a passcode asks for one', async () => {
  const { biometrics } = await renderApp({ screen: 'PrivacySettings' });
  biometrics.isAvailable.mockResolvedValue(false);

  await setLockSwitch(true);

  expect(screen.getByRole('alert')).toHaveTextContent(/Set a passcode/);
});

test('enabling the lock hides the app in the app switcher', async () => {
  const { screenPrivacy } = await renderWithLockEnabled();

  expect(screenPrivacy.enable).toHaveBeenCalledTimes(1);
});

test('disabling the lock shows the app in the app switcher again', async () => {
  const { screenPrivacy } = await renderWithLockEnabled();

  await setLockSwitch(false);

  expect(screenPrivacy.disable).toHaveBeenCalledTimes(1);
});

test('the app launches locked', async () => {
  const services = await renderWithLockEnabled();
  screen.unmount();

  await launchApp(services);

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('the app locks as soon as it enters the background', async () => {
  await renderWithLockEnabled();

  await setAppState('background');

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('an interruption that only makes the app inactive does not lock it', async () => {
  await renderWithLockEnabled();

  await setAppState('inactive');

  expect(queryLockScreen()).toBeNull();
});

test('authenticating on return unlocks the app', async () => {
  const { biometrics } = await renderWithLockEnabled();
  await setAppState('background');
  biometrics.authenticate.mockResolvedValue(true);

  await setAppState('active');

  expect(queryLockScreen()).toBeNull();
});

test('Unlock prompts again after a cancelled prompt', async () => {
  const { biometrics } = await renderWithLockEnabled();
  await reopenApp();
  biometrics.authenticate.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(queryLockScreen()).toBeNull();
});

test('a cancelled prompt that had backgrounded the app does not reopen', async () => {
  const { biometrics } = await renderWithLockEnabled();
  let resolvePrompt;
  biometrics.authenticate.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  await reopenApp();

  await setAppState('background');
  await act(async () => resolvePrompt(false));
  await setAppState('active');

  expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
});

test('the app unlocks when the phone’s passcode has been removed', async () => {
  const { biometrics } = await renderWithLockEnabled();
  biometrics.isAvailable.mockResolvedValue(false);

  await reopenApp();

  expect(queryLockScreen()).toBeNull();
});

test('notification taps are not handled while the app is locked', async () => {
  const services = await renderWithLockEnabled();
  screen.unmount();
  services.notifications.subscribeToTaps.mockClear();

  await launchApp(services);

  expect(services.notifications.subscribeToTaps).not.toHaveBeenCalled();
});
