import { screen } from '@testing-library/react-native';
import fixture from '../fixtures/storage-1.0.0.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { pressButton, renderApp } from '../support/renderApp';

/** Launches on the phone storage of release 1.0.0, which holds a pending check and a pending entry. */
function openReleaseStorage(options) {
  const entries = Object.entries(fixture.storage).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const credentials = JSON.stringify({ userId: fixture.userId, token: 'token-1' });
  const services = {
    storage: createMemoryStorage([...entries, ['installMarker', 'true']]),
    secureStorage: createMemoryStorage([['credentials', credentials]]),
  };
  return renderApp({ isSignedIn: false, now: '2027-01-09T20:00:00', services, ...options });
}

test('confirmed and pending checks add up to the XP total', async () => {
  await openReleaseStorage();

  expect(screen.getByText('90 XP')).toBeOnTheScreen();
});

test('a habit keeps its role and streak', async () => {
  await openReleaseStorage();

  expect(
    screen.getByRole('button', { name: 'Plan tomorrow, Builder, 3-day streak' }),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-01-08', 'Café with Dad 💪'],
  ['2027-01-09', 'Not synced yet'],
])('the journal entry of %s opens', async (date, expectedBody) => {
  await openReleaseStorage({ screen: 'JournalEditor', params: { date } });

  expect(screen.getByDisplayValue(expectedBody)).toBeOnTheScreen();
});

test('the deep-work session counts', async () => {
  await openReleaseStorage({ screen: 'WeeklyReview' });

  expect(screen.getByLabelText('25m deep work')).toBeOnTheScreen();
});

test('the map shows its circle', async () => {
  await openReleaseStorage({ screen: 'PartnerMap' });

  await pressButton(/outline/i);

  expect(screen.getByText('Dad')).toBeOnTheScreen();
});

test('the pending edits are sent in order', async () => {
  const syncHandler = jest.fn().mockRejectedValue(new Error('Offline'));

  await openReleaseStorage({ routes: { 'POST /sync': syncHandler } });

  const [[{ body }]] = syncHandler.mock.calls;
  expect(body.mutations.map(({ changes }) => changes[0].type)).toEqual([
    'habitCheck',
    'journalEntry',
  ]);
});
