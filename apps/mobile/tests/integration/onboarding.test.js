import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { saveCredentials } from '../../src/store/credentials';
import { respondWithError } from '../support/httpAdapter';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildUserRecord, USER_ID } from '../support/records';
import { getCurrentRoute, launchApp, pressButton, renderApp } from '../support/renderApp';
import { createSyncRoute, listSyncedChanges } from '../support/syncRoute';

/** Launches as a user without a chapter. The mocked onboarding route always fails. */
async function renderOnboarding(screenName) {
  const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
  await saveCredentials(storages, { userId: USER_ID, token: 'token-1' });
  const syncRoute = createSyncRoute([buildUserRecord({ displayName: null })]);
  const onboardingRoute = jest.fn(respondWithError(500, 'INTERNAL_ERROR'));
  const services = await renderApp({
    isSignedIn: false,
    services: storages,
    routes: { 'POST /sync': syncRoute, 'POST /onboarding': onboardingRoute },
    screen: screenName,
  });
  return { services, syncRoute, onboardingRoute };
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function toggleHabit(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

async function finishFromHomeArea() {
  await pressButton('Continue');
  fillField('Intention', 'Get fit');
  await pressButton('Continue');
  await pressButton('Start Chapter 1');
}

test('sends the answers of every step', async () => {
  const { onboardingRoute } = await renderOnboarding();
  fillField('Your name', 'Marcus');
  await pressButton('Continue');
  fillField('Search for a town or city', 'PORTLAND');
  await pressButton('Portland, Maine, United States');

  await finishFromHomeArea();

  expect(onboardingRoute.mock.lastCall[0].body).toEqual({
    displayName: 'Marcus',
    city: 'Portland',
    homeLat: 43.66,
    homeLng: -70.26,
    intention: 'Get fit',
    timeZone: 'UTC',
  });
});

test('a blank name is refused', async () => {
  await renderOnboarding();
  fillField('Your name', '  ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name to go by/);
});

test('an intention of 201 characters is refused', async () => {
  await renderOnboarding('OnboardingIntention');
  fillField('Intention', 'a'.repeat(201));

  await pressButton('Continue');

  expect(getCurrentRoute().name).toBe('OnboardingIntention');
});

test('the system back action returns to the previous answer', async () => {
  await renderOnboarding();
  fillField('Your name', 'Marcus');
  await pressButton('Continue');

  act(() => navigationRef.goBack());

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marcus');
});

test('answers survive a relaunch', async () => {
  const { services } = await renderOnboarding();
  fillField('Your name', 'Marcus');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marcus');
});

test('the phone’s position is named after the nearest city', async () => {
  const { services, onboardingRoute } = await renderOnboarding('OnboardingHomeArea');
  services.location.requestPosition.mockResolvedValue({ status: 'granted', lat: 53.97, lng: -1.1 });
  await pressButton('Use my location');

  await finishFromHomeArea();

  const { body } = onboardingRoute.mock.lastCall[0];
  expect(body).toMatchObject({ city: 'York', homeLat: 53.97, homeLng: -1.1 });
});

test('denied location points to the search', async () => {
  await renderOnboarding('OnboardingHomeArea');

  await pressButton('Use my location');

  expect(screen.getByRole('alert')).toHaveTextContent(/Search for your town instead/);
});

test('Undo restores the text that a suggestion replaced', async () => {
  const { services } = await renderOnboarding('OnboardingIntention');
  fillField('Intention', 'Run a marathon');
  await userEvent.press(screen.getByRole('radio', { name: 'Get fit' }));

  await act(() => services.snackbar.show.mock.lastCall[0].action.onPress());

  expect(screen.getByLabelText('Intention')).toHaveDisplayValue('Run a marathon');
});

test('a retry creates only the starter habits that are missing', async () => {
  const { syncRoute } = await renderOnboarding('OnboardingHabits');
  await toggleHabit(/Read 10 pages/);
  await pressButton('Start Chapter 1');

  await toggleHabit(/Plan tomorrow/);
  await pressButton('Start Chapter 1');

  expect(listSyncedChanges(syncRoute)).toMatchObject([
    { data: { name: 'Read 10 pages', sortOrder: 0 } },
    { data: { name: 'Plan tomorrow', sortOrder: 1 } },
  ]);
});

test('a retry deletes a starter habit that was deselected', async () => {
  const { syncRoute } = await renderOnboarding('OnboardingHabits');
  await toggleHabit(/Read 10 pages/);
  await pressButton('Start Chapter 1');

  await toggleHabit(/Read 10 pages/);
  await pressButton('Start Chapter 1');

  const [creation, deletion] = listSyncedChanges(syncRoute);
  expect(deletion).toEqual({ type: 'habit', deleted: true, data: { id: creation.data.id } });
});

test('signing out returns to Welcome', async () => {
  await renderOnboarding();

  await pressButton('Sign out');

  expect(getCurrentRoute().name).toBe('Welcome');
});
