import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { saveCredentials } from '../../src/store/credentials';
import { respondWithError } from '../support/httpAdapter';
import { listPendingEdits, renderEditor, typeText } from '../support/journalEditor';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildChapterRecord, buildHabitRecord, buildUserRecord, USER_ID } from '../support/records';
import {
  advanceTime,
  changeAppState,
  launchApp,
  listPendingChanges,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createSyncRoute, listSyncedChanges } from '../support/syncRoute';

/** Checks a habit while the server answers each sync with `status`. */
async function queueCheck(status) {
  const routes = {};
  const services = await renderApp({ records: [buildHabitRecord()], routes });
  routes['POST /sync'] = respondWithError(status, 'REFUSED');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Read' }));
  await advanceTime(0);
  return { services, routes };
}

async function relaunchAs(services, userId) {
  screen.unmount();
  await saveCredentials(services, { userId, token: 'token-2' });
  await launchApp(services);
}

async function autosaveEntry(autosaveCount) {
  for (const index of range(autosaveCount)) {
    typeText(`Version ${index + 1}`);
    await advanceTime(3000);
  }
}

test('an expired session returns to Welcome', async () => {
  await queueCheck(401);

  expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

test('edits queued before a session expired are sent when the same user returns', async () => {
  const { services, routes } = await queueCheck(401);
  routes['POST /sync'] = createSyncRoute();

  await relaunchAs(services, USER_ID);

  expect(listSyncedChanges(routes['POST /sync'])).toMatchObject([{ type: 'habitCheck' }]);
});

test('another user neither sees nor uploads the edits of an expired session', async () => {
  const { services, routes } = await queueCheck(401);
  routes['POST /sync'] = createSyncRoute([buildUserRecord({ id: 'user-2' }), buildChapterRecord()]);

  await relaunchAs(services, 'user-2');

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
  expect(listSyncedChanges(routes['POST /sync'])).toEqual([]);
});

test.each([408, 429, 503])('an edit is sent again after status %i', async (status) => {
  const { routes } = await queueCheck(status);
  routes['POST /sync'] = createSyncRoute();

  await advanceTime(5000);

  expect(listSyncedChanges(routes['POST /sync'])).toMatchObject([{ type: 'habitCheck' }]);
});

test('returning to the foreground drains the outbox without waiting for the backoff', async () => {
  const { services, routes } = await queueCheck(503);
  routes['POST /sync'] = createSyncRoute();

  await changeAppState('active');

  expect(listPendingChanges(services)).toEqual([]);
});

test('offline autosaves of one entry are queued as one change', async () => {
  const services = await renderEditor({ isOnline: false });

  await autosaveEntry(5);

  expect(listPendingEdits(services)).toMatchObject([{ body: 'Version 5' }]);
});

test('an autosave does not shorten the backoff of a failing sync', async () => {
  const syncRoute = jest.fn(respondWithError(503, 'UNAVAILABLE'));
  await renderEditor({ routes: { 'POST /sync': syncRoute } });
  syncRoute.mockClear();

  typeText('Ran');
  await changeAppState('background');

  expect(syncRoute).not.toHaveBeenCalled();
});

test('a closed chapter whose successor has not arrived does not restart onboarding', async () => {
  await renderApp({ records: [buildChapterRecord({ closedDate: '2027-03-09' })] });

  expect(screen.getByText(/^Can’t reach Daystone/)).toBeOnTheScreen();
});

test('a queued mutation whose key is listed without a value does not stop the launch', async () => {
  const storage = createMemoryStorage([[`user/${USER_ID}/outbox/1`, null]]);

  await renderApp({ services: { storage } });

  expect(screen.getByText('Day 10/90')).toBeOnTheScreen();
});

test('a token that survived a reinstall is not used', async () => {
  const services = await renderApp();
  screen.unmount();

  await launchApp({ ...services, storage: createMemoryStorage() });

  expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

test('a failed read at launch can be tried again', async () => {
  const services = await renderApp();
  screen.unmount();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Injected failure'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launchApp(services);

  await pressButton('Try again');

  expect(await screen.findByText('Day 10/90')).toBeOnTheScreen();
});
