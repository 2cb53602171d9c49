import { screen } from '@testing-library/react-native';
import { buildCheckRange, enterText, pressControl } from '../support/habits';
import { buildChapterRecord, buildHabitRecord, buildRecord, TODAY } from '../support/records';
import { changeAppState, getCurrentRoute, pressButton, renderApp } from '../support/renderApp';
import { createSyncRoute } from '../support/syncRoute';

const ACTIVITY = [
  buildHabitRecord(),
  ...buildCheckRange('2027-03-01', '2027-03-06'),
  buildRecord('journalEntry', { date: '2027-03-04', mode: 'free', body: 'Ran before work.' }),
  buildRecord('focusArea', { id: 'area-1', name: 'Writing', color: '#E08A2B', archived: false }),
  buildRecord('deepWorkSession', {
    id: 'session-1',
    focusAreaId: 'area-1',
    date: '2027-03-04',
    startedAt: '2027-03-04T09:00:00.000Z',
    endedAt: '2027-03-04T10:30:00.000Z',
    pausedSeconds: 0,
    minutes: 90,
  }),
];

const CLOSED_TODAY = [
  buildChapterRecord({ startDate: '2026-12-01', closedDate: '2027-02-28' }),
  buildChapterRecord({ number: 2, closedDate: TODAY }),
  buildChapterRecord({ number: 3, startDate: '2027-03-11' }),
];

function renderChapters(options) {
  return renderApp({ screen: 'Chapters', ...options });
}

describe('Chapters', () => {
  test('shows the figures of the current chapter', async () => {
    await renderChapters({ records: ACTIVITY });

    expect(screen.getByLabelText('67% habits kept')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('1h 30m deep work')).toBeOnTheScreen();
  });

  test('advances the day on resume', async () => {
    await renderChapters({ now: '2027-03-12T23:50:00' });
    await changeAppState('background');

    jest.setSystemTime(new Date('2027-03-13T07:00:00'));
    await changeAppState('active');

    expect(screen.getByText('Day 13/90')).toBeOnTheScreen();
  });

  test('invites closing on day 94', async () => {
    await renderChapters({ now: '2027-06-02T09:00:00' });

    expect(screen.getByText('Day 90/90 · 4 days over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close chapter' })).toBeEnabled();
  });

  test('a chapter that starts tomorrow cannot be closed', async () => {
    await renderChapters({ records: CLOSED_TODAY });

    expect(screen.getByText('Starts tomorrow')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Close chapter/ })).toBeNull();
  });

  test('only full chapters count toward the free year', async () => {
    await renderChapters({ records: CLOSED_TODAY });

    expect(screen.getByRole('progressbar', { name: 'Free year: 1 of 4' })).toBeOnTheScreen();
  });

  test('a past chapter opens as a story', async () => {
    await renderChapters({ records: CLOSED_TODAY });

    await pressButton('Read this chapter, Chapter 1');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ChapterStory',
      params: { chapterId: 'chapter-1' },
    });
  });
});

describe('day by day', () => {
  test('a selected day shows its habits, entry and deep work', async () => {
    await renderChapters({ records: ACTIVITY });
    await pressButton('Chapter 1 day by day');

    await pressControl('radio', 'Day 4, Thursday 4 March, 1 of 1 kept');

    expect(screen.getByText('1 of 1 · 10 XP')).toBeOnTheScreen();
    expect(screen.getByText('Ran before work.')).toBeOnTheScreen();
    expect(screen.getByText('09:00 to 10:30')).toBeOnTheScreen();
  });

  test('a day before the check window has no checkbox', async () => {
    await renderChapters({ records: ACTIVITY });
    await pressButton('Chapter 1 day by day');

    await pressControl('radio', /^Day 7,/);

    expect(screen.getByText('Not ticked')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('paging back from day 94 selects day 90', async () => {
    await renderChapters({ now: '2027-06-02T09:00:00' });
    await pressButton('Chapter 1 day by day');

    await pressButton('Earlier days');

    expect(screen.getByRole('radio', { name: /^Day 90, Saturday 29 May/ })).toBeChecked();
  });
});

describe('intention', () => {
  async function editIntention(options) {
    await renderChapters(options);
    await pressButton('Edit intention');
    enterText('Intention', 'Sleep well');
  }

  test('a saved intention shows on the chapter', async () => {
    const changedRecords = [];
    const routes = {
      'POST /sync': createSyncRoute(changedRecords),
      'PATCH /chapters/chapter-1': ({ body }) => changedRecords.push(buildChapterRecord(body)),
    };
    await editIntention({ routes });

    await pressButton('Save intention');

    expect(await screen.findByRole('heading', { name: 'Sleep well' })).toBeOnTheScreen();
  });

  test('a failed save keeps the text and gives the cause', async () => {
    await editIntention();

    await pressButton('Save intention');

    expect(await screen.findByText(/^Can’t reach Daystone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Intention')).toHaveDisplayValue('Sleep well');
  });

  test('saving is disabled offline, with the reason', async () => {
    await editIntention({ isOnline: false });

    expect(screen.getByText('Offline. This edit needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save intention' })).toBeDisabled();
  });
});
