import { listDates } from '@daystone/domain/dates';
import { screen } from '@testing-library/react-native';
import { buildCheckRecords, buildHabitRecord, buildRecord, TODAY } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const RECORDS = [
  buildRecord('identitySection', { section: 'roles', value: [{ id: 'role-1', name: 'Father' }] }),
  buildHabitRecord({ roleId: 'role-1' }),
  buildHabitRecord({ id: 'habit-2', name: 'Train' }),
  ...buildCheckRecords('habit-1', listDates('2027-03-05', TODAY)),
  ...buildCheckRecords('habit-2', ['2027-03-08']),
];

test('shows the same completion as the Dashboard row that opens it', async () => {
  await renderApp({ records: RECORDS });

  await pressButton('80% of habits kept, 80 points up on last week');

  expect(screen.getByRole('progressbar', { name: 'Habits kept' })).toHaveAccessibilityValue({
    now: 80,
  });
});

test.each([
  ['the XP of the week', '40 XP earned'],
  ['the strongest habit', 'Strongest: Read. Kept 3 of 3 days'],
  ['the weakest habit', 'Weakest: Train. Kept 1 of 2 days'],
  ['the roles served', 'Father, Showed up 3 times'],
  ['the next milestone', '7-day streak: 1 day to go'],
])('shows %s', async (description, expectedLabel) => {
  await renderApp({ records: RECORDS, screen: 'WeeklyReview' });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('steps back to the previous week', async () => {
  await renderApp({ records: RECORDS, screen: 'WeeklyReview' });

  await pressButton('Previous week');

  expect(screen.getByLabelText('30 XP earned')).toBeOnTheScreen();
});

test('stops at the week in which Chapter 1 started', async () => {
  await renderApp({ records: RECORDS, screen: 'WeeklyReview' });

  await pressButton('Previous week');

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('leads to every milestone', async () => {
  await renderApp({ records: RECORDS, screen: 'WeeklyReview' });

  await pressButton('All milestones');

  expect(screen.getByLabelText('Level 2: 430 XP to go')).toBeOnTheScreen();
});
