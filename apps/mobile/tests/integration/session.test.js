import { screen, userEvent } from '@testing-library/react-native';
import { saveCredentials } from '../../src/store/credentials';
import { respondWithError } from '../support/httpAdapter';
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

function buildSyncHandler(records = []) {
  return jest.fn(({ body }) => ({
    cursor: 2,
    hasMore: false,
    results: body.mutations.map(({ id }) => ({ id, status: 'applied' })),
    records,
  }));
}

function listSentTypes(syncHandler) {
  return syncHandler.mock.calls
    .flatMap(([{ body }]) => body.mutations)
    .map(({ changes }) => changes[0].type);
}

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

test('an expired session returns to Welcome', async () => {
  await queueCheck(401);

  expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

test('edits queued before a session expired are sent when the same user returns', async () => {
  const { services, routes } = await queueCheck(401);
  routes['POST /sync'] = buildSyncHandler();

  await relaunchAs(services, USER_ID);

  expect(listSentTypes(routes['POST /sync'])).toEqual(['habitCheck']);
});

test('another user neither sees nor uploads the edits of an expired session', async () => {
  const { services, routes } = await queueCheck(401);
  routes['POST /sync'] = buildSyncHandler([
    buildUserRecord({ id: 'user-2' }),
    buildChapterRecord(),
  ]);

  await relaunchAs(services, 'user-2');

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
  expect(listSentTypes(routes['POST /sync'])).toEqual([]);
});

test.each([408, 429, 503])('an edit is sent again after status %i', async (status) => {
  const { routes } = await queueCheck(status);
  routes['POST /sync'] = buildSyncHandler();

  await advanceTime(5000);

  expect(listSentTypes(routes['POST /sync'])).toEqual(['habitCheck']);
});

test('returning to the foreground drains the outbox without waiting for the backoff', async () => {
  const { services, routes } = await queueCheck(503);
  routes['POST /sync'] = buildSyncHandler();

  await changeAppState('active');

  expect(listPendingChanges(services)).toEqual([]);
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
