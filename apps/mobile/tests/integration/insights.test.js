import { getWeekday, listDates } from '@daystone/domain/dates';
import { screen, userEvent } from '@testing-library/react-native';
import { buildSectionRecord, FATHER } from '../support/identity';
import {
  buildChapterRecord,
  buildCheckRecords,
  buildHabitRecord,
  buildPremiumUserRecord,
  buildRecord,
  TODAY,
} from '../support/records';
import {
  advanceTime,
  changeAppState,
  getCurrentRoute,
  pressButton,
  renderApp,
} from '../support/renderApp';

const FRIDAY = 5;
const CHECKED_DATES = listDates('2027-02-01', TODAY).filter((date) => getWeekday(date) !== FRIDAY);
const RECORDS = [
  buildPremiumUserRecord(),
  buildChapterRecord({ startDate: '2027-01-01', closedDate: '2027-01-31' }),
  buildChapterRecord({ number: 2, startDate: '2027-02-01', closedDate: '2027-02-28' }),
  buildChapterRecord({ number: 3 }),
  buildSectionRecord('roles', [FATHER]),
  buildHabitRecord({ startDate: '2027-01-01', roleId: FATHER.id }),
  ...buildCheckRecords('habit-1', CHECKED_DATES),
  buildRecord('journalEntry', { date: '2027-02-01', mode: 'free', body: 'Ran' }),
  buildRecord('journalEntry', { date: '2027-02-02', mode: 'free', body: 'Read' }),
  buildRecord('focusArea', { id: 'area-1', name: 'Study', color: '#3E8E86', archived: false }),
  buildRecord('deepWorkSession', {
    id: 'session-1',
    focusAreaId: 'area-1',
    date: '2027-02-01',
    startedAt: '2027-02-01T09:00:00.000Z',
    endedAt: '2027-02-01T09:25:00.000Z',
    pausedSeconds: 0,
    minutes: 25,
  }),
];

async function openInsights(records = RECORDS) {
  await renderApp({ records, screen: 'Insights' });
  await screen.findByRole('heading', { name: 'Completion trend' });
}

describe('for a free member', () => {
  test('the lock leads to Upgrade', async () => {
    await renderApp({ screen: 'Insights' });

    await pressButton('See Premium');

    expect(getCurrentRoute().name).toBe('Upgrade');
  });

  test('the lock opens when a sync makes him premium', async () => {
    const routes = {};
    await renderApp({ screen: 'Insights', routes });
    const records = [buildPremiumUserRecord()];
    routes['POST /sync'] = () => ({ cursor: 2, hasMore: false, results: [], records });

    await changeAppState('active');
    await advanceTime(3000);

    expect(screen.getByRole('tab', { name: 'All time' })).toBeOnTheScreen();
  });
});

test('all seven insights say so when there is not enough data', async () => {
  await openInsights([buildPremiumUserRecord()]);

  expect(screen.getAllByText('Not enough data yet')).toHaveLength(7);
});

test.each([
  'You’re keeping more of your habits, up from 43% to 88%.',
  'Friday is where your habits tend to slip.',
  'Averaging 44 XP a week is taking you toward level 2.',
  'You showed up most often as Father.',
  'You gave the most deep work to Study.',
  'You wrote on 2 of 51 days, with a best run of 2.',
  'You were more consistent in Chapter 3 than in Chapter 2.',
])('reads: %s', async (reading) => {
  await openInsights();

  expect(screen.getByText(reading)).toBeOnTheScreen();
});

test('a chart has a text summary of its values', async () => {
  await openInsights();

  expect(
    screen.getByRole('img', { name: /^Habits kept by week: 18 Jan 0%, 25 Jan 0%, 1 Feb 86%/ }),
  ).toBeOnTheScreen();
});

test('the range control limits the figures', async () => {
  await openInsights();

  await userEvent.press(screen.getByRole('tab', { name: 'Chapter' }));

  expect(screen.getByLabelText('XP earned: 90')).toBeOnTheScreen();
});

test('another chapter can be chosen for the comparison', async () => {
  await openInsights();

  await pressButton('Chapter 2, choose another');
  await pressButton('Chapter 1, Get fit');

  expect(
    screen.getByRole('img', { name: 'Habits kept: 0% in Chapter 1, 90% in Chapter 3' }),
  ).toBeOnTheScreen();
});
