import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildCheckRange,
  buildOtherHabitRecords,
  pressControl,
  renderHabitDetail,
  renderHabitsTab,
} from '../support/habits';
import { buildCheckRecords, buildHabitRecord, buildRecord, TODAY } from '../support/records';
import {
  changeAppState,
  getCurrentRoute,
  listPendingChanges,
  pressButton,
  renderApp,
} from '../support/renderApp';

describe('Habits tab', () => {
  test('checking yesterday repairs the streak', async () => {
    await renderHabitsTab([buildHabitRecord(), ...buildCheckRange('2027-03-05', '2027-03-08')]);

    await pressControl('checkbox', 'Read, Tuesday');

    expect(screen.getByRole('button', { name: 'Read, 5-day streak' })).toBeOnTheScreen();
  });

  test('the last check of the day is celebrated', async () => {
    await renderHabitsTab([buildHabitRecord()]);

    await pressControl('checkbox', 'Read, today');

    expect(await screen.findByText('Day complete')).toBeOnTheScreen();
  });

  test('reaching 500 XP celebrates the level', async () => {
    await renderHabitsTab([buildHabitRecord(), ...buildCheckRange('2027-01-20', '2027-03-09')]);

    await pressControl('checkbox', 'Read, today');

    expect(await screen.findByText('500 XP, one tick at a time.')).toBeOnTheScreen();
  });

  test('resuming the next morning shows an empty checkbox and the same streak', async () => {
    const records = [buildHabitRecord(), ...buildCheckRange('2027-03-08', '2027-03-12')];
    await renderHabitsTab(records, { now: '2027-03-12T23:50:00' });
    await changeAppState('background');

    jest.setSystemTime(new Date('2027-03-13T07:00:00'));
    await changeAppState('active');

    expect(screen.getByRole('checkbox', { name: 'Read, today' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Read, 5-day streak' })).toBeOnTheScreen();
  });

  test('an unscheduled date has no checkbox', async () => {
    await renderHabitsTab([buildHabitRecord({ days: [1, 3, 5] })]);

    expect(screen.getByRole('img', { name: 'Read, Tuesday, not due' })).toBeOnTheScreen();
  });

  test('a rest day points out a missed date that is still open', async () => {
    await renderHabitsTab([buildHabitRecord({ days: [2] })]);

    expect(screen.getByRole('heading', { name: 'A rest day' })).toBeOnTheScreen();
    expect(screen.getByText('Tuesday is still open')).toBeOnTheScreen();
  });

  test('a suggestion in the empty state adds that habit', async () => {
    await renderHabitsTab([]);

    await pressButton('Add Read 10 pages, Every day');

    expect(screen.getByRole('checkbox', { name: 'Read 10 pages, today' })).not.toBeChecked();
  });

  test('resuming a habit continues the streak from before the pause', async () => {
    const scheduleHistory = [
      ...buildHabitRecord().data.scheduleHistory,
      { startDate: '2027-03-05', days: [] },
    ];
    const habit = buildHabitRecord({ paused: true, scheduleHistory });
    await renderHabitsTab([habit, ...buildCheckRange('2027-03-01', '2027-03-04')]);

    await pressButton('Resume Read');

    expect(screen.getByRole('button', { name: 'Read, 4-day streak' })).toBeOnTheScreen();
  });

  test('reordering writes only the habits that moved', async () => {
    const services = await renderHabitsTab([
      buildHabitRecord(),
      buildHabitRecord({ id: 'habit-2', name: 'Train', sortOrder: 1 }),
      buildHabitRecord({ id: 'habit-3', name: 'Plan', sortOrder: 2 }),
    ]);
    await pressButton('Manage habits');
    await pressButton(/^Reorder habits/);
    const handle = await screen.findByLabelText('Reorder Plan');

    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(listPendingChanges(services)).toMatchObject([
      { data: { name: 'Plan', sortOrder: 1 } },
      { data: { name: 'Train', sortOrder: 2 } },
    ]);
  });
});

describe('habit detail', () => {
  const HISTORY = [
    buildHabitRecord(),
    ...buildCheckRange('2027-03-01', '2027-03-04'),
    ...buildCheckRange('2027-03-09', TODAY),
  ];

  test('shows the current streak, the best streak and the completion rate', async () => {
    await renderHabitDetail(HISTORY);

    expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 best streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('60% this chapter')).toBeOnTheScreen();
  });

  test('a check on an unscheduled date earns XP and leaves the streak', async () => {
    await renderHabitDetail([
      buildHabitRecord({ days: [1] }),
      ...buildCheckRecords('habit-1', ['2027-03-08']),
    ]);

    await pressControl('checkbox', 'Read, today, not due');

    expect(screen.getByRole('checkbox', { name: 'Read, today, not due' })).toHaveTextContent(
      /\+10 XP/,
    );
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  test('the heat map pages back to the creation of the habit', async () => {
    await renderHabitDetail([
      buildHabitRecord({ startDate: '2026-11-20' }),
      ...buildCheckRange('2026-11-20', '2026-11-26'),
    ]);

    await pressButton('Earlier weeks');

    expect(
      screen.getByRole('img', { name: 'Kept on 7 of 10 days, 17 Aug to 29 Nov 2026' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  });

  test('names the weekday that slips', async () => {
    const missedFridays = ['2027-02-19', '2027-03-05'];
    const checks = buildCheckRange('2027-02-08', TODAY).filter(
      ({ data }) => !missedFridays.includes(data.date),
    );

    await renderHabitDetail([buildHabitRecord({ startDate: '2027-02-08' }), ...checks]);

    expect(screen.getByText('Friday is where this one slips.')).toBeOnTheScreen();
  });

  test('the row with the role and pattern opens the role', async () => {
    await renderHabitDetail([
      buildHabitRecord({ roleId: 'role-1' }),
      buildRecord('identitySection', {
        section: 'roles',
        value: [{ id: 'role-1', name: 'Father' }],
      }),
      buildRecord('identitySection', {
        section: 'building',
        value: [{ id: 'pattern-1', text: 'Attention', habitId: 'habit-1' }],
      }),
    ]);

    await pressButton('Counts toward Father, Building: Attention');

    expect(getCurrentRoute()).toMatchObject({ name: 'RoleDetail', params: { roleId: 'role-1' } });
  });

  test('pausing after today’s check keeps that check in the streak', async () => {
    await renderHabitDetail(HISTORY);

    await pressButton(/^Pause/);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
  });

  test('undoing an archive restores the habit exactly', async () => {
    const services = await renderHabitDetail(HISTORY);
    await pressButton(/^Archive/);
    const [{ action }] = services.snackbar.show.mock.lastCall;

    await act(async () => action.onPress());

    const [archiving, restoring] = listPendingChanges(services);
    expect(archiving.data.archived).toBe(true);
    expect(restoring.data).toEqual(buildHabitRecord().data);
  });

  test('a habit with checks cannot be deleted', async () => {
    await renderHabitDetail(HISTORY);

    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('deleting a habit without checks queues a tombstone', async () => {
    const services = await renderHabitDetail([buildHabitRecord()]);

    await pressButton(/^Delete/);

    expect(listPendingChanges(services)).toEqual([
      { type: 'habit', deleted: true, data: { id: 'habit-1' } },
    ]);
  });

  test('a habit that no longer exists leads to the Habits tab', async () => {
    await renderHabitDetail([]);

    await pressButton('See my habits');

    expect(getCurrentRoute().name).toBe('Habits');
  });
});

describe('archived habits', () => {
  const ARCHIVED_HABIT = buildHabitRecord({
    archived: true,
    days: [3],
    scheduleHistory: [{ startDate: '2027-03-01', days: [] }],
  });

  test('restoring schedules the habit from today', async () => {
    const services = await renderApp({ records: [ARCHIVED_HABIT], screen: 'ArchivedHabits' });

    await pressButton('Restore Read');

    const [{ data }] = listPendingChanges(services);
    expect(data.scheduleHistory.at(-1)).toEqual({ startDate: TODAY, days: [3] });
  });

  test('restoring is refused at 20 active habits', async () => {
    const records = [ARCHIVED_HABIT, ...buildOtherHabitRecords(20)];
    const services = await renderApp({ records, screen: 'ArchivedHabits' });

    await pressButton('Restore Read');

    expect(services.snackbar.show).toHaveBeenCalledWith({
      text: 'You have 20 habits. Archive one to make room.',
    });
    expect(listPendingChanges(services)).toEqual([]);
  });
});
