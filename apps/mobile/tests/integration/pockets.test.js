import { screen } from '@testing-library/react-native';
import { respondWithError } from '../support/httpAdapter';
import { getLastRequest, mockListRoute } from '../support/listRoutes';
import { buildPocket } from '../support/meetups';
import { buildUserRecord } from '../support/records';
import {
  advanceTime,
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';

const POCKETS_TAB = { screen: 'Community', params: { section: 'pockets' } };
const LONDON_POSITION = { status: 'granted', lat: 51.51, lng: -0.13 };

async function renderPockets({ position = { status: 'denied' }, routes, ...options } = {}) {
  const services = await renderApp({
    screen: 'Tabs',
    params: POCKETS_TAB,
    services: { location: { requestPosition: async () => position } },
    routes: { 'GET /pockets': mockListRoute([buildPocket()]), ...routes },
    ...options,
  });
  await advanceTime(100);
  return services;
}

async function renderPocket(routes) {
  await renderApp({ screen: 'Pocket', params: { pocketId: 'pocket-1' }, routes });
  await advanceTime(100);
}

describe('the origin', () => {
  test('is the position of the phone when that is granted', async () => {
    const listPockets = mockListRoute([]);

    await renderPockets({ position: LONDON_POSITION, routes: { 'GET /pockets': listPockets } });

    expect(screen.getByText('Near your current location')).toBeOnTheScreen();
    expect(getLastRequest(listPockets).params).toMatchObject({ lat: 51.51, lng: -0.13 });
  });

  test.each([
    ['denied', { status: 'denied' }, 'Location is off for Daystone'],
    ['unavailable', { status: 'unavailable' }, 'Couldn’t find your location'],
    ['still pending', new Promise(() => {}), 'Finding your location…'],
  ])('is the home city when the position is %s', async (description, position, expectedText) => {
    const listPockets = mockListRoute([]);

    await renderPockets({ position, routes: { 'GET /pockets': listPockets } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getLastRequest(listPockets).params).toMatchObject({ lat: 53.8, lng: -1.55 });
  });

  test('is asked for when there is no home city either', async () => {
    await renderPockets({
      records: [buildUserRecord({ city: null, homeLat: null, homeLng: null })],
    });

    await pressButton('Choose your city');

    expect(getCurrentRoute().name).toBe('EditHomeArea');
  });

  test('leads to Settings when the user asks for a denied location', async () => {
    const { links } = await renderPockets();

    await pressButton('Change location');
    await pressButton('Use my current location');
    await advanceTime(100);

    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the list', () => {
  test('says that none is nearby and still lists a distant joined Pocket', async () => {
    const pocket = buildPocket({ isMember: true, distanceKm: 272.4 });

    await renderPockets({ routes: { 'GET /pockets': mockListRoute([pocket]) } });

    expect(screen.getByRole('heading', { name: 'No Pockets nearby yet' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Leeds Pocket, 272 km away, 24 members, Joined' }),
    ).toBeOnTheScreen();
  });

  test('explains a refused join', async () => {
    const { snackbar } = await renderPockets({
      routes: { 'PUT /pockets/pocket-1/membership': respondWithError(403, 'SUSPENDED') },
    });

    await pressButton('Join Leeds Pocket');
    await advanceTime(100);

    expect(snackbar.show).toHaveBeenCalledWith({
      text: 'You can’t join Pockets while you’re suspended from the community.',
    });
  });

  test('shows the last loaded Pockets, disabled, after an offline launch elsewhere', async () => {
    const services = await renderPockets();
    await advanceTime(3000);
    screen.unmount();

    await launchApp({
      ...services,
      connectivity: { subscribe: (listener) => listener(false) },
      location: { requestPosition: async () => LONDON_POSITION },
    });
    await navigateTo('Tabs', POCKETS_TAB);

    expect(await screen.findByRole('button', { name: 'Join Leeds Pocket' })).toBeDisabled();
  });
});

describe('one Pocket', () => {
  test('offers to join again after leaving', async () => {
    await renderPocket({
      'GET /pockets/pocket-1': jest
        .fn(() => buildPocket())
        .mockReturnValueOnce(buildPocket({ isMember: true })),
      'GET /posts': mockListRoute([]),
      'DELETE /pockets/pocket-1/membership': () => buildPocket(),
    });

    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Join this Pocket' })).toBeEnabled();
  });

  test('says that a deleted Pocket has closed', async () => {
    await renderPocket({ 'GET /pockets/pocket-1': respondWithError(404, 'POCKET_NOT_FOUND') });

    expect(screen.getByRole('heading', { name: 'This Pocket has closed' })).toBeOnTheScreen();
  });
});
