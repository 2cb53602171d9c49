import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { respondWithError } from '../support/httpAdapter';
import { buildHabitRecord, buildUserRecord } from '../support/records';
import {
  advanceTime,
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createSyncRoute } from '../support/syncRoute';

async function renderWithPendingCheck(screenName, routes) {
  const services = await renderApp({ records: [buildHabitRecord()], routes });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Read' }));
  await navigateTo(screenName);
  return services;
}

function listUserKeys({ storage }) {
  return [...storage.values.keys()].filter((key) => key.startsWith('user/'));
}

describe('Profile', () => {
  test('has no Admin row for a member', async () => {
    await renderApp({ screen: 'Profile' });

    expect(screen.queryByRole('button', { name: 'Admin' })).toBeNull();
  });

  test('has an Admin row for staff', async () => {
    await renderApp({ screen: 'Profile', records: [buildUserRecord({ role: 'staff' })] });

    expect(screen.getByRole('button', { name: 'Admin' })).toBeOnTheScreen();
  });

  test('counts the changes that have not synced', async () => {
    await renderWithPendingCheck('Profile');

    expect(screen.getByText('1 change waiting on this phone')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a failed save keeps the typed name', async () => {
    await renderApp({ screen: 'EditName' });
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Marc');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Daystone/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marc');
  });

  test('a removed home area is saved as null', async () => {
    const updateProfile = jest.fn();
    await renderApp({ screen: 'EditHomeArea', routes: { 'PATCH /me': updateProfile } });

    await pressButton('Remove home area');
    await pressButton('Save');

    expect(updateProfile).toHaveBeenCalledWith({ body: { homeArea: null } });
  });

  test('the current address is refused as a new one', async () => {
    await renderApp({ screen: 'ChangeEmail' });
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'MEMBER@example.com');

    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/That’s already your address/);
  });

  test('a reminder opens the editor of its habit', async () => {
    await renderApp({
      screen: 'Reminders',
      records: [buildHabitRecord({ reminderTime: '21:00' })],
    });

    await pressButton('Read, Every day, reminder: 21:00');

    expect(getCurrentRoute()).toMatchObject({
      name: 'HabitEditor',
      params: { habitId: 'habit-1' },
    });
  });

  test('the chosen appearance reaches native controls after a relaunch', async () => {
    const services = await renderApp({ screen: 'Appearance' });
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    screen.unmount();

    await launchApp(services);

    expect(services.appearance.setNativeScheme).toHaveBeenLastCalledWith('dark');
  });

  test('a help question expands to its answer', async () => {
    await renderApp({ screen: 'Help' });

    await pressButton('How do XP and levels work?');

    expect(screen.getByText(/Every 500 XP is a new level/)).toBeOnTheScreen();
  });

  test('Contact us opens an e-mail to support', async () => {
    const { links } = await renderApp({ screen: 'Help' });

    await pressButton(/Contact us/);

    expect(links.openExternalUrl).toHaveBeenCalledWith('mailto:support@example.com');
  });

  test('nothing is exported while a change cannot be synced', async () => {
    const { sharing } = await renderWithPendingCheck('ExportData', {
      'GET /me/export': () => ({}),
    });

    await pressButton('Export');

    expect(sharing.shareJson).not.toHaveBeenCalled();
  });
});

describe('signing out', () => {
  test('clears the user’s data from the phone', async () => {
    const services = await renderApp({ screen: 'Profile' });

    await pressButton('Sign out');

    expect(listUserKeys(services)).toEqual([]);
  });

  test('clears the user’s data even when reminders cannot be cancelled', async () => {
    const services = await renderApp({ screen: 'Profile' });
    services.notifications.cancelAll.mockRejectedValue(new Error('cancelAll failed'));

    await pressButton('Sign out');

    expect(listUserKeys(services)).toEqual([]);
  });

  test('removes exported files', async () => {
    const { sharing } = await renderApp({ screen: 'Profile' });

    await pressButton('Sign out');

    expect(sharing.clearFiles).toHaveBeenCalledTimes(1);
  });

  test('warns of changes that cannot be synced', async () => {
    const { dialogs } = await renderWithPendingCheck('Profile');

    await pressButton('Sign out');

    expect(dialogs.confirm.mock.lastCall[0].title).toBe('1 change not synced yet');
  });

  test('clears the user’s data when the final sync finds the session expired', async () => {
    const routes = {};
    const services = await renderWithPendingCheck('Profile', routes);
    routes['POST /sync'] = respondWithError(401, 'SESSION_INVALID');

    await pressButton('Sign out');

    expect(listUserKeys(services)).toEqual([]);
  });

  test('syncs pending changes before it asks', async () => {
    const syncRoute = jest.fn(respondWithError(500, 'INTERNAL_ERROR'));
    const { dialogs } = await renderWithPendingCheck('Profile', { 'POST /sync': syncRoute });
    syncRoute.mockImplementation(createSyncRoute());

    await pressButton('Sign out');

    expect(dialogs.confirm.mock.lastCall[0].title).toBe('Sign out?');
  });
});

describe('deleting the account', () => {
  async function renderDeletion(respond = () => ({ isAppleStillLinked: false })) {
    const deleteRoute = jest.fn(respond);
    const routes = { 'DELETE /me': deleteRoute };
    return { deleteRoute, services: await renderApp({ screen: 'DeleteAccount', routes }) };
  }

  test('sends nothing when the confirmation is declined', async () => {
    const { deleteRoute, services } = await renderDeletion();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete my account');

    expect(deleteRoute).not.toHaveBeenCalled();
  });

  test('links to the store that keeps billing', async () => {
    const { services } = await renderDeletion();

    await userEvent.press(screen.getByRole('link', { name: /Billing continues/ }));

    expect(services.links.openExternalUrl).toHaveBeenCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });

  test('sends the choice to delete posts', async () => {
    const { deleteRoute } = await renderDeletion();
    fireEvent(screen.getByRole('switch', { name: 'Delete my posts too' }), 'valueChange', true);

    await pressButton('Delete my account');

    expect(deleteRoute).toHaveBeenCalledWith({ params: { shouldDeletePosts: true } });
  });

  test('stays signed in when the request fails', async () => {
    await renderDeletion(respondWithError(500, 'INTERNAL_ERROR'));

    await pressButton('Delete my account');

    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });

  test('clears the phone even when a sync meets the ended session first', async () => {
    const syncRoute = jest.fn(respondWithError(500, 'INTERNAL_ERROR'));
    function deleteSlowly() {
      syncRoute.mockImplementation(respondWithError(401, 'SESSION_INVALID'));
      return new Promise((resolve) => setTimeout(resolve, 5000, { isAppleStillLinked: false }));
    }
    const routes = { 'POST /sync': syncRoute, 'DELETE /me': deleteSlowly };
    const services = await renderApp({ screen: 'DeleteAccount', routes });

    await pressButton('Delete my account');
    await advanceTime(5000);

    expect(listUserKeys(services)).toEqual([]);
  });

  test('explains how to unlink Apple when the server could not', async () => {
    await renderDeletion(() => ({ isAppleStillLinked: true }));

    await pressButton('Delete my account');

    expect(screen.getByText(/To unlink Apple too/)).toBeOnTheScreen();
  });
});
