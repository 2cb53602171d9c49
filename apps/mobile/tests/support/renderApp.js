import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openAccount } from '../../src/store/account';
import { saveCredentials } from '../../src/store/credentials';
import { createHttpAdapter } from './httpAdapter';
import { buildChapterRecord, buildUserRecord, TODAY, USER_ID } from './records';
import { createTestServices } from './services';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Signs in and stores `records` as a first sync does. A user and a chapter are added if absent. */
async function storeAccount(services, records) {
  const defaults = [buildUserRecord(), buildChapterRecord()].filter(
    ({ type }) => !records.some((record) => record.type === type),
  );
  const response = { cursor: 1, hasMore: false, results: [], records: [...defaults, ...records] };
  const httpAdapter = createHttpAdapter({ 'POST /sync': () => response });
  const credentials = { userId: USER_ID, token: 'token-1' };

  await saveCredentials(services, credentials);
  await (await openAccount({ ...services, httpAdapter }, credentials)).synchronize();
}

/** Advances the fake clock and lets timers, promises and renders complete. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function navigateTo(screenName, params) {
  act(() => navigationRef.navigate(screenName, params));
  await advanceTime(0);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function changeAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}

/** Lists the changes that are queued in the phone's stored outbox, oldest first. */
export function listPendingChanges({ storage }) {
  return [...storage.values]
    .filter(([key]) => key.includes('/outbox/'))
    .flatMap(([, json]) => JSON.parse(json).changes);
}

/** Launches the app on the storage that `services` already holds. Unmount an earlier launch first. */
export async function launchApp(services) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/**
 * Launches the whole app under a fake clock and resolves to its mocked services. Requests that
 * `routes` does not handle fail, so edits stay pending unless it handles 'POST /sync'.
 */
export async function renderApp({
  records = [],
  routes = {},
  services: overrides,
  screen: screenName,
  params,
  now = `${TODAY}T09:00:00`,
  isSignedIn = true,
  isOnline = true,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = { ...createTestServices({ routes, isOnline }), ...overrides };
  if (isSignedIn) await storeAccount(services, records);
  await launchApp(services);
  if (screenName) await navigateTo(screenName, params);
  return services;
}

export function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}
