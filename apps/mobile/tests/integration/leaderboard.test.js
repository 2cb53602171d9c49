import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressAndSettle } from '../support/community';
import { USER_ID } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const LEADER_ENTRY = { rank: 1, userId: 'user-2', displayName: 'Tunde O.', xp: 240 };
const OWN_ENTRY = { rank: 112, userId: USER_ID, displayName: 'Marcus R.', xp: 130 };

function buildLeaderboard(overrides) {
  return {
    entries: [LEADER_ENTRY],
    currentUserEntry: OWN_ENTRY,
    xpBehind: 10,
    isHidden: false,
    isSuspended: false,
    ...overrides,
  };
}

async function renderLeaderboard(getLeaderboard, routes) {
  await renderApp({
    screen: 'Tabs',
    params: { screen: 'Community', params: { section: 'leaderboards' } },
    routes: { 'GET /leaderboard': getLeaderboard, ...routes },
  });
  await advanceTime(100);
}

test.each([
  [{}, '10 XP behind 111th'],
  [{ currentUserEntry: { ...OWN_ENTRY, rank: 23 }, xpBehind: 0 }, 'Same XP as 22nd'],
  [{ currentUserEntry: { ...OWN_ENTRY, rank: 1 }, xpBehind: null }, 'You’re in the lead'],
  [{ currentUserEntry: null, xpBehind: null }, 'Tick a habit to take your place'],
])('the own rank with %j reads "%s"', async (overrides, expectedStatus) => {
  await renderLeaderboard(() => buildLeaderboard(overrides));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test("the quarter is requested by the phone's local date", async () => {
  const getLeaderboard = jest.fn(() => buildLeaderboard());
  await renderLeaderboard(getLeaderboard);

  await userEvent.press(screen.getByRole('radio', { name: 'This quarter' }));
  await advanceTime(100);

  expect(getLeaderboard).toHaveBeenLastCalledWith({
    params: { period: 'quarter', date: '2027-01-01' },
  });
});

test("the Dashboard's rank row opens the leaderboard", async () => {
  await renderApp({ routes: { 'GET /leaderboard': () => buildLeaderboard() } });

  await pressAndSettle('112th on the leaderboard, 10 XP behind 111th');

  expect(screen.getByRole('button', { name: '1st, Tunde O., 240 XP' })).toBeOnTheScreen();
});

test('a member hides himself from the sheet of his own rank', async () => {
  const visibility = { isHidden: false };
  await renderLeaderboard(() => buildLeaderboard(visibility), {
    'PUT /leaderboard/visibility': ({ body }) => Object.assign(visibility, body),
  });
  await pressAndSettle(/Leaderboard settings$/);

  fireEvent(screen.getByLabelText('Hide me from leaderboards'), 'valueChange', true);

  expect(await screen.findByText('You’re hidden from the rankings')).toBeOnTheScreen();
});
