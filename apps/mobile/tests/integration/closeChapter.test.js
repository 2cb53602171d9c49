import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/habits';
import { respondWithError } from '../support/httpAdapter';
import { buildChapterRecord, buildHabitRecord } from '../support/records';
import {
  advanceTime,
  changeAppState,
  launchApp,
  listPendingChanges,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createSyncRoute } from '../support/syncRoute';

const DAY_89 = '2027-05-28T20:00:00';
const DAY_90 = '2027-05-29T20:00:00';
const CLOSE_ROUTE = 'POST /chapters/chapter-1/close';
const ANSWERS = { rating: 4, reflection: 'Mornings matter.', nextIntention: 'Run far' };

function createRoutes() {
  const changedRecords = [];
  return {
    'POST /sync': createSyncRoute(changedRecords),
    [CLOSE_ROUTE]: jest.fn(({ body: { rating, reflection, nextIntention } }) => {
      changedRecords.push(
        buildChapterRecord({ closedDate: '2027-05-29', rating, reflection }),
        buildChapterRecord({ number: 2, startDate: '2027-05-30', intention: nextIntention }),
      );
    }),
  };
}

async function renderCloseFlow(options) {
  const routes = createRoutes();
  const services = await renderApp({ routes, screen: 'CloseChapter', now: DAY_90, ...options });
  return { routes, services };
}

async function enterAnswers() {
  await pressButton('Reflect on it');
  await pressControl('radio', '4 stars');
  enterText('Reflection', ANSWERS.reflection);
  await pressButton('Set the next intention');
  enterText('Next intention', ANSWERS.nextIntention);
}

async function submitClosing() {
  await pressButton('Close Chapter 1');
  await advanceTime(0);
}

test('closing on day 89 warns that the chapter will not count', async () => {
  await renderCloseFlow({ now: DAY_89 });

  expect(screen.getByText('It won’t count toward your free year')).toBeOnTheScreen();
});

test('a confirmed early closing sends the confirmation with the answers', async () => {
  const { routes } = await renderCloseFlow({ now: DAY_89 });
  await pressButton('Close it early');
  await enterAnswers();

  await submitClosing();

  expect(routes[CLOSE_ROUTE]).toHaveBeenCalledWith({
    body: { ...ANSWERS, timeZone: 'UTC', isEarlyCloseConfirmed: true },
  });
});

test('closing on day 90 celebrates and advances the free year', async () => {
  await renderCloseFlow();
  await enterAnswers();

  await submitClosing();

  expect(screen.getByRole('heading', { name: 'Chapter 1 is written' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Free year: 1 of 4' })).toBeOnTheScreen();
});

test('a rating is required', async () => {
  await renderCloseFlow();
  await pressButton('Reflect on it');

  await pressButton('Set the next intention');

  expect(screen.getByText('Choose a rating to continue.')).toBeOnTheScreen();
});

test('a blank next intention is not sent', async () => {
  const { routes } = await renderCloseFlow();
  await enterAnswers();
  enterText('Next intention', '  ');

  await submitClosing();

  expect(screen.getByText('Write a few words to live this chapter by.')).toBeOnTheScreen();
  expect(routes[CLOSE_ROUTE]).not.toHaveBeenCalled();
});

test('closing is disabled offline', async () => {
  await renderCloseFlow({ isOnline: false });

  await enterAnswers();

  expect(screen.getByRole('button', { name: 'Close Chapter 1' })).toBeDisabled();
});

test('going back returns to the previous step', async () => {
  await renderCloseFlow();
  await enterAnswers();

  await pressButton('Back');

  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('Mornings matter.');
});

test('the identity review returns to the same step', async () => {
  await renderCloseFlow();
  await enterAnswers();

  await pressButton(/^Review your identity/);
  await pressButton('Finish review');

  expect(screen.getByLabelText('Next intention')).toHaveDisplayValue('Run far');
});

test('the outbox is empty before the closing is sent', async () => {
  const routes = {};
  const services = await renderApp({ records: [buildHabitRecord()], routes, now: DAY_90 });
  await navigateTo('HabitDetail', { habitId: 'habit-1' });
  await pressControl('checkbox', 'Read, today');
  await navigateTo('CloseChapter');
  await enterAnswers();
  routes['POST /sync'] = createSyncRoute();
  routes[CLOSE_ROUTE] = jest.fn(() => listPendingChanges(services));

  await submitClosing();

  expect(routes[CLOSE_ROUTE]).toHaveReturnedWith([]);
});

test('the draft survives a failure and a relaunch', async () => {
  const { routes, services } = await renderCloseFlow();
  routes[CLOSE_ROUTE] = respondWithError(500, 'INTERNAL');
  await enterAnswers();
  await submitClosing();
  await changeAppState('background');
  screen.unmount();

  await launchApp(services);
  await navigateTo('CloseChapter');
  await pressButton('Reflect on it');

  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('Mornings matter.');
});

test('signing out warns of an unfinished draft', async () => {
  const { services } = await renderCloseFlow();
  await enterAnswers();
  await advanceTime(500);
  await navigateTo('Profile');

  await pressButton('Sign out');

  expect(services.dialogs.confirm.mock.lastCall[0].title).toBe('1 change not synced yet');
});

test('a closing whose response was lost is celebrated after the next sync', async () => {
  const { routes } = await renderCloseFlow();
  const applyClosing = routes[CLOSE_ROUTE];
  routes[CLOSE_ROUTE] = (request) => {
    applyClosing(request);
    throw new Error('Connection reset');
  };
  await enterAnswers();
  await submitClosing();

  await changeAppState('active');

  expect(screen.getByRole('heading', { name: 'Chapter 1 is written' })).toBeOnTheScreen();
});

test('after a closing on another phone, the reflection can move to the journal', async () => {
  const { routes, services } = await renderCloseFlow();
  await enterAnswers();
  routes[CLOSE_ROUTE]({ body: { rating: 2, reflection: '', nextIntention: 'Rest' } });
  await changeAppState('active');
  delete routes['POST /sync'];

  await pressButton('Add it to today’s journal');
  await advanceTime(0);

  expect(listPendingChanges(services)).toMatchObject([
    { type: 'journalEntry', data: { date: '2027-05-29', body: 'Mornings matter.' } },
  ]);
});
