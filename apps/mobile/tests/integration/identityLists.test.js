import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ATHLETE, buildSectionRecord, FATHER, getPendingSectionValue } from '../support/identity';
import { buildCheckRecords, buildHabitRecord, TODAY } from '../support/records';
import {
  advanceTime,
  getCurrentRoute,
  listPendingChanges,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';

const SNOOZE = { id: 'pattern-1', text: 'Snoozing', replacementId: null };
const LISTEN = { id: 'pattern-2', text: 'Listen first', habitId: null };
const RECORDS = [
  buildSectionRecord('roles', [FATHER, ATHLETE]),
  buildSectionRecord('breaking', [SNOOZE]),
  buildSectionRecord('building', [LISTEN]),
  buildHabitRecord({ roleId: FATHER.id }),
  ...buildCheckRecords('habit-1', ['2027-03-09', TODAY]),
];
const FATHER_ROW_LABEL = 'Father, Showed up 2 times this chapter, 20% kept';

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressCheckbox(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

function listPendingRoleNames(services) {
  return getPendingSectionValue(services, 'roles').map(({ name }) => name);
}

/** Opens the Identity tab and presses the button named `buttonName`. */
async function openFromIdentity(buttonName, routes) {
  const services = await renderApp({ records: RECORDS, screen: 'Identity', routes });
  await pressButton(buttonName);
  return services;
}

describe('the list of roles', () => {
  test('adds a suggestion', async () => {
    const services = await openFromIdentity('Edit Roles');

    await pressButton('Add Friend');

    expect(listPendingRoleNames(services)).toEqual(['Father', 'Athlete', 'Friend']);
  });

  test('adds a typed role on Done', async () => {
    const services = await openFromIdentity('Edit Roles');

    typeText('New role', ' Football  coach ');
    await pressButton('Done');

    expect(listPendingRoleNames(services)).toEqual(['Father', 'Athlete', 'Football coach']);
  });

  test('keeps a typed role when the editor is closed', async () => {
    await openFromIdentity('Edit Roles');
    typeText('New role', 'Coach');
    await pressButton('Close');

    await navigateTo('RoleListEditor');

    expect(screen.getByLabelText('New role')).toHaveDisplayValue('Coach');
  });

  test('refuses a duplicate', async () => {
    await openFromIdentity('Edit Roles');

    typeText('New role', 'father');
    await pressButton('Add role');

    expect(screen.getByText('You already have that role.')).toBeOnTheScreen();
  });

  test('states the limit instead of offering a 21st role', async () => {
    const roles = range(20).map((index) => ({ id: `role-${index}`, name: `Role ${index}` }));

    await renderApp({ records: [buildSectionRecord('roles', roles)], screen: 'RoleListEditor' });

    expect(screen.getByText(/holds up to 20/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add /)).toBeNull();
  });

  test('moves a role up', async () => {
    const services = await openFromIdentity('Edit Roles');

    fireEvent(screen.getByLabelText('Reorder Athlete'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime(0);

    expect(listPendingRoleNames(services)).toEqual(['Athlete', 'Father']);
  });

  test('deletes a role without changing its habits', async () => {
    const services = await openFromIdentity('Edit Roles');

    await pressButton('Delete Father');

    expect(listPendingChanges(services).map(({ data }) => data)).toEqual([
      { section: 'roles', value: [ATHLETE] },
    ]);
  });

  test('restores a deleted role with its id and position on Undo', async () => {
    const services = await openFromIdentity('Edit Roles');
    await pressButton('Delete Father');
    const [{ action }] = services.snackbar.show.mock.lastCall;

    await act(async () => action.onPress());

    expect(getPendingSectionValue(services, 'roles')).toEqual([FATHER, ATHLETE]);
  });

  test('shows a list that the server rejected', async () => {
    const rejectMutations = ({ body }) => ({
      cursor: 1,
      hasMore: false,
      results: body.mutations.map(({ id }) => ({ id, status: 'rejected', code: 'CLOCK_AHEAD' })),
      records: [],
    });
    await openFromIdentity('Edit Roles', { 'POST /sync': rejectMutations });

    await pressButton('Add Friend');
    await advanceTime(3000);

    expect(
      screen.getByText('This version wasn’t saved: Father, Athlete, Friend.'),
    ).toBeOnTheScreen();
  });
});

describe('a role', () => {
  async function openFatherEditor() {
    const services = await openFromIdentity(FATHER_ROW_LABEL);
    await pressButton('Edit');
    return services;
  }

  test('shows its weekly trend', async () => {
    await openFromIdentity(FATHER_ROW_LABEL);

    expect(screen.getByRole('img', { name: /1 Mar 0%, 8 Mar 67%$/ })).toBeOnTheScreen();
  });

  test('keeps its habits when renamed', async () => {
    await openFatherEditor();

    typeText('Name', 'Dad');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read, Every day, 2-day streak' })).toBeOnTheScreen();
  });

  test('returns to its name when the field is cleared', async () => {
    const services = await openFatherEditor();
    typeText('Name', 'Fat');
    await advanceTime(1000);

    typeText('Name', '');
    await pressButton('Done');

    expect(listPendingRoleNames(services)).toEqual(['Father', 'Athlete']);
  });

  test('closes its detail when deleted', async () => {
    await openFatherEditor();

    await pressButton('Delete role');

    expect(getCurrentRoute().name).toBe('Identity');
  });

  test('takes over the ticks of a habit that is linked to it', async () => {
    await openFromIdentity('Athlete, link a habit');

    await pressCheckbox('Read, Counts toward Father');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Athlete, Showed up 2 times/ })).toBeOnTheScreen();
  });
});

describe('a pattern', () => {
  test('is added to the selected list', async () => {
    const services = await openFromIdentity('Edit Patterns I’m breaking');
    await userEvent.press(screen.getByRole('tab', { name: 'Building' }));

    await pressButton('Add Say what I mean');

    expect(getPendingSectionValue(services, 'building')).toEqual([
      LISTEN,
      { id: expect.any(String), text: 'Say what I mean', habitId: null },
    ]);
  });

  test('keeps a replacement that is chosen while its text is being edited', async () => {
    await openFromIdentity('Snoozing');

    typeText('I’m breaking', 'Interrupting');
    await pressCheckbox('Listen first');
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Interrupting, Instead: Listen first' }),
    ).toBeOnTheScreen();
  });

  test('can name a new replacement', async () => {
    await openFromIdentity('Snoozing');

    typeText('New pattern to build', 'Up at six');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Snoozing, Instead: Up at six' })).toBeOnTheScreen();
  });

  test('opens the habit editor filled in', async () => {
    await openFromIdentity('Make it a habit: Listen first');

    expect(screen.getByDisplayValue('Listen first')).toBeOnTheScreen();
  });

  test('shows the streak of its habit', async () => {
    await openFromIdentity('Listen first');

    await pressCheckbox('Read, Every day');
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Listen first, Read, 2-day streak' }),
    ).toBeOnTheScreen();
  });
});
