import { screen } from '@testing-library/react-native';
import {
  buildOtherHabitRecords,
  enterText,
  pressControl,
  renderHabitDetail,
} from '../support/habits';
import { buildCheckRecords, buildHabitRecord, buildRecord } from '../support/records';
import { listPendingChanges, pressButton, renderApp } from '../support/renderApp';

function renderEditor({ records, params } = {}) {
  return renderApp({ records, screen: 'HabitEditor', params });
}

async function saveWithNewFocusArea(name) {
  enterText('Name', 'Stretch');
  await pressControl('radio', 'New focus area');
  enterText('Focus area name', name);
  await pressButton('Save habit');
}

test('saves each field of a new habit', async () => {
  const roles = buildRecord('identitySection', {
    section: 'roles',
    value: [{ id: 'role-1', name: 'Athlete' }],
  });
  const services = await renderEditor({ records: [roles] });
  enterText('Name', '  Long   run 🏃 ');
  await pressControl('tab', 'Weekends');
  await pressControl('checkbox', 'Wednesday');
  await pressControl('radio', 'Athlete');
  await pressControl('radio', 'Walker icon');

  await pressButton('Save habit');

  expect(listPendingChanges(services)).toMatchObject([
    {
      type: 'habit',
      data: { name: 'Long run 🏃', days: [0, 3, 6], roleId: 'role-1', icon: 'walk' },
    },
  ]);
});

test.each([
  ['a blank name', '   ', 'Give this habit a name.'],
  ['a name of 41 characters', 'a'.repeat(41), 'Too long by 1 character.'],
])('refuses %s', async (description, name, expectedMessage) => {
  const services = await renderEditor();
  enterText('Name', name);

  await pressButton('Save habit');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listPendingChanges(services)).toEqual([]);
});

test('refuses a habit without days', async () => {
  await renderEditor({
    records: [buildHabitRecord({ days: [1] })],
    params: { habitId: 'habit-1' },
  });
  await pressControl('checkbox', 'Monday');

  await pressButton('Save habit');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('creates a typed focus area before the habit that refers to it', async () => {
  const services = await renderEditor();

  await saveWithNewFocusArea('Health');

  const [areaChange, habitChange] = listPendingChanges(services);
  expect(areaChange).toMatchObject({ type: 'focusArea', data: { name: 'Health' } });
  expect(habitChange.data.focusAreaId).toBe(areaChange.data.id);
});

test('reuses a focus area whose name differs only in case and accents', async () => {
  const area = buildRecord('focusArea', {
    id: 'area-1',
    name: 'Café',
    color: '#E08A2B',
    archived: false,
  });
  const services = await renderEditor({ records: [area] });

  await saveWithNewFocusArea(' cafe ');

  expect(listPendingChanges(services)).toMatchObject([
    { type: 'habit', data: { focusAreaId: 'area-1' } },
  ]);
});

test('links the pattern that the habit was made from', async () => {
  const pattern = { id: 'pattern-1', text: 'Walk daily', habitId: null };
  const services = await renderEditor({
    records: [buildRecord('identitySection', { section: 'building', value: [pattern] })],
    params: { initialValues: { name: 'Walk daily' }, patternId: 'pattern-1' },
  });

  await pressButton('Save habit');

  const [habitChange, patternChange] = listPendingChanges(services);
  expect(patternChange.data.value).toEqual([{ ...pattern, habitId: habitChange.data.id }]);
});

test('a change to daily scores past days by their earlier schedule', async () => {
  const dates = ['01', '03', '05', '08', '10', '12'].map((day) => `2027-03-${day}`);
  const records = [buildHabitRecord({ days: [1, 3, 5] }), ...buildCheckRecords('habit-1', dates)];
  await renderHabitDetail(records, { now: '2027-03-15T09:00:00' });
  await pressButton('Edit habit');
  await pressControl('tab', 'Every day');

  await pressButton('Save habit');
  expect(await screen.findByLabelText('6 day streak')).toBeOnTheScreen();

  await pressControl('checkbox', 'Read, today');
  expect(screen.getByLabelText('7 day streak')).toBeOnTheScreen();
});

test('keeps the form open when the phone cannot store the habit', async () => {
  const services = await renderEditor();
  enterText('Name', 'Stretch');
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  await pressButton('Save habit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
  expect(listPendingChanges(services)).toEqual([]);
});

test('keeps typed text when the user declines to discard it', async () => {
  const services = await renderEditor();
  services.dialogs.confirm.mockResolvedValue(false);
  enterText('Name', 'Stretch');

  await pressButton('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
});

test('shows the habit limit before it is reached', async () => {
  await renderEditor({ records: buildOtherHabitRecords(18) });

  expect(screen.getByText('You have 18 of 20 habits. There’s room for 2 more.')).toBeOnTheScreen();
});

test('offers no form at the habit limit', async () => {
  await renderEditor({ records: buildOtherHabitRecords(20) });

  expect(screen.getByRole('heading', { name: '20 habits is the limit' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
