import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildFocusAreaRecord, buildSessionRecord } from '../support/deepWorkRecords';
import { buildPremiumUserRecord } from '../support/records';
import { advanceTime, listPendingChanges, pressButton, renderApp } from '../support/renderApp';

const RECORDS = [
  ...['Business', 'Study', 'Writing'].map((name) => buildFocusAreaRecord(name)),
  buildSessionRecord(),
  buildSessionRecord({ focusAreaId: 'study', date: '2027-03-09', minutes: 25 }),
  buildSessionRecord({ focusAreaId: 'study', date: '2027-03-02', minutes: 50 }),
];

async function renderHistory(extraRecords = []) {
  const services = await renderApp({ records: [...RECORDS, ...extraRecords], screen: 'DeepWork' });
  await userEvent.press(screen.getByRole('tab', { name: 'History' }));
  // FlashList renders again in the frames after it mounts.
  await advanceTime(100);
  return services;
}

function renderAreaEditor(focusAreaId) {
  return renderApp({ records: RECORDS, screen: 'FocusAreaEditor', params: { focusAreaId } });
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('chart', () => {
  test('shows a free member the shares of this week', async () => {
    await renderHistory();

    expect(screen.getByLabelText('Business, 1h 15m, 75%')).toBeOnTheScreen();
  });

  test.each([
    ['button', 'Previous week'],
    ['radio', 'Chapter, Premium'],
  ])('is locked for a free member after the %s "%s"', async (role, name) => {
    await renderHistory();

    await userEvent.press(screen.getByRole(role, { name }));

    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Study, .*%$/)).not.toBeOnTheScreen();
  });

  test.each([
    ['button', 'Previous week', 'Study, 50m, 100%'],
    ['radio', 'Chapter', 'Study, 1h 15m, 50%'],
  ])('shows a premium member the shares after the %s "%s"', async (role, name, expectedLabel) => {
    await renderHistory([buildPremiumUserRecord()]);

    await userEvent.press(screen.getByRole(role, { name }));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('keeps the time of an archived focus area', async () => {
    await renderHistory([buildFocusAreaRecord('Study', { archived: true })]);

    expect(screen.getByLabelText('Study, 25m, 25%')).toBeOnTheScreen();
  });

  test('keeps the time of a focus area that another device deleted', async () => {
    await renderHistory([buildSessionRecord({ focusAreaId: 'missing', minutes: 100 })]);

    expect(screen.getByLabelText('Deleted area, 1h 40m, 50%')).toBeOnTheScreen();
  });
});

describe('session editor', () => {
  test('dates a session that crosses midnight by its start', async () => {
    const services = await renderHistory();
    await pressButton('Add a session');

    fireEvent(screen.getByLabelText('Start time'), 'change', new Date('2027-03-08T23:30:00'));
    fillField('Length', '60');
    await pressButton('Save');

    expect(listPendingChanges(services)).toMatchObject([
      { data: { date: '2027-03-08', endedAt: '2027-03-09T00:30:00.000Z', minutes: 60 } },
    ]);
  });

  test('ends a new session now until its start is set', async () => {
    await renderApp({ records: RECORDS, screen: 'SessionEditor' });

    fillField('Length', '90');

    expect(screen.getByText('07:30 to 09:00')).toBeOnTheScreen();
  });

  test('refuses a session that ends in the future', async () => {
    await renderApp({ records: RECORDS, screen: 'SessionEditor' });

    fireEvent(screen.getByLabelText('Start time'), 'change', new Date('2027-03-10T08:50:00'));
    await pressButton('Save');

    expect(screen.getByText(/^That would end in the future/)).toBeOnTheScreen();
  });

  test.each(['0', '241', '2.5'])('refuses a length of %s', async (text) => {
    await renderApp({ records: RECORDS, screen: 'SessionEditor' });

    fillField('Length', text);
    await pressButton('Save');

    expect(screen.getByText('Enter whole minutes, from 1 to 240.')).toBeOnTheScreen();
  });

  test('moves a session to another focus area', async () => {
    await renderHistory();
    await pressButton('Business, 06:00 to 07:15, 1h 15m');

    await userEvent.press(screen.getByRole('radio', { name: 'Study' }));
    await pressButton('Save');

    expect(screen.getByLabelText('Study, 1h 40m, 100%')).toBeOnTheScreen();
  });

  test('deletes a session', async () => {
    await renderHistory();
    await pressButton('Business, 06:00 to 07:15, 1h 15m');

    await pressButton('Delete session');

    expect(screen.getByLabelText('Study, 25m, 100%')).toBeOnTheScreen();
  });
});

describe('focus areas', () => {
  test('adds an area with its name and colour', async () => {
    const services = await renderAreaEditor();

    fillField('Name', '  Wood  work ');
    await userEvent.press(screen.getByRole('radio', { name: 'Purple' }));
    await pressButton('Save');

    expect(listPendingChanges(services)).toMatchObject([
      { data: { name: 'Wood work', color: '#8B6BB1' } },
    ]);
  });

  test('refuses a name that is in use, whatever its case', async () => {
    await renderAreaEditor();

    fillField('Name', 'STUDY ');
    await pressButton('Save');

    expect(screen.getByText('You already have an area with this name.')).toBeOnTheScreen();
  });

  test('archives an area', async () => {
    const services = await renderAreaEditor('study');

    await pressButton(/^Archive/);

    expect(listPendingChanges(services)).toMatchObject([{ data: { id: 'study', archived: true } }]);
  });

  test('deletes an unused area', async () => {
    const services = await renderAreaEditor('writing');

    await pressButton('Delete area');

    expect(listPendingChanges(services)).toEqual([
      { type: 'focusArea', deleted: true, data: { id: 'writing' } },
    ]);
  });

  test('does not offer to delete an area with sessions', async () => {
    await renderAreaEditor('study');

    expect(screen.queryByRole('button', { name: 'Delete area' })).not.toBeOnTheScreen();
  });

  test('allows no more than 20 active areas', async () => {
    await renderApp({
      records: range(20).map((index) => buildFocusAreaRecord(`Area ${index}`)),
      screen: 'FocusAreas',
    });

    expect(screen.getByRole('button', { name: 'New area' })).toBeDisabled();
  });
});
