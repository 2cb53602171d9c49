import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressAndSettle } from '../support/community';
import { respondWithError } from '../support/httpAdapter';
import { getLastRequest, mockListRoute } from '../support/listRoutes';
import { buildMeetup, buildPocket } from '../support/meetups';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

const FULL = { status: 'full', attendeeCount: 12 };

async function renderLoaded(options) {
  const services = await renderApp(options);
  await advanceTime(100);
  return services;
}

function renderMeetup(overrides, routes) {
  return renderLoaded({
    screen: 'Meetup',
    params: { meetupId: 'meetup-1' },
    routes: { 'GET /meetups/meetup-1': () => buildMeetup(overrides), ...routes },
  });
}

describe('the list', () => {
  async function renderList(params) {
    const listMeetups = mockListRoute([buildMeetup()]);
    const routes = { 'GET /meetups': listMeetups, 'GET /pockets': mockListRoute([buildPocket()]) };
    await renderLoaded({ screen: 'Meetups', params, routes });
    return listMeetups;
  }

  async function selectOption(role, name) {
    await userEvent.press(screen.getByRole(role, { name }));
    await advanceTime(100);
  }

  test('summarizes each meetup', async () => {
    await renderList();

    const name =
      'Sunrise hike, Sat 13 Mar, 07:30, Chevin car park (top), 14 km away, 3 places left';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('filters by the selected distance', async () => {
    const listMeetups = await renderList();

    await pressButton('Distance: Within 50 km');
    await selectOption('radio', 'Within 10 km');

    expect(getLastRequest(listMeetups).params).toMatchObject({
      radiusKm: 10,
      lat: 53.8,
      lng: -1.55,
    });
  });

  test('filters by the selected Pocket at any distance', async () => {
    const listMeetups = await renderList();

    await pressButton('Pocket: All Pockets');
    await selectOption('radio', /^Leeds Pocket/);

    expect(getLastRequest(listMeetups).params).toEqual({ pocketId: 'pocket-1', cursor: null });
  });

  test('sends no coordinates when opened for one Pocket', async () => {
    const listMeetups = await renderList({ pocketId: 'pocket-1' });

    expect(getLastRequest(listMeetups).params).toEqual({ pocketId: 'pocket-1', cursor: null });
  });

  test("lists the user's own meetups at any distance", async () => {
    const listMeetups = await renderList();

    await selectOption('tab', 'My meet-ups');

    expect(getLastRequest(listMeetups).params).toEqual({ isGoing: true, cursor: null });
  });
});

describe('one meetup', () => {
  test("shows the venue's date and time, and names a zone that differs from the phone's", async () => {
    await renderMeetup({
      localDate: '2027-03-12',
      localTime: '23:30',
      timeZone: 'America/Los_Angeles',
      utcOffsetMinutes: -480,
    });

    expect(screen.getByText('Friday 12 March')).toBeOnTheScreen();
    expect(screen.getByText(/^23:30 Los Angeles time/)).toBeOnTheScreen();
  });

  test('sends an RSVP', async () => {
    const setRsvp = jest.fn(() => buildMeetup({ rsvpStatus: 'going' }));
    await renderMeetup({}, { 'PUT /meetups/meetup-1/rsvp': setRsvp });

    await pressButton('Going');
    await advanceTime(100);

    expect(getLastRequest(setRsvp).body).toEqual({ status: 'going' });
  });

  test('explains that the last seat was taken meanwhile', async () => {
    const { snackbar } = await renderMeetup(
      {},
      { 'PUT /meetups/meetup-1/rsvp': respondWithError(409, 'MEETUP_FULL') },
    );

    await pressButton('Going');
    await advanceTime(100);

    expect(snackbar.show).toHaveBeenCalledWith({ text: 'The last place has just been taken.' });
  });

  test('shows Full to a user who is not going', async () => {
    await renderMeetup(FULL);

    expect(screen.getByRole('button', { name: 'Full' })).toBeDisabled();
  });

  test('shows Going to an attendee of a full meetup and lets him withdraw', async () => {
    await renderMeetup({ ...FULL, rsvpStatus: 'going' });

    expect(screen.getByLabelText('You’re going')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Not going' })).toBeEnabled();
  });

  test('replaces the RSVP with a notice when cancelled', async () => {
    await renderMeetup({ status: 'cancelled', rsvpStatus: 'going' });

    expect(screen.getByText('This meet-up is cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Not going' })).toBeNull();
  });

  test("opens directions in the platform's maps app", async () => {
    const { links } = await renderMeetup();

    await pressButton('Directions');

    expect(links.openExternalUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=53.8925,-1.6905',
        android: 'geo:53.8925,-1.6905?q=53.8925,-1.6905(Chevin%20car%20park%20top)',
      }),
    );
  });

  test('lists who is going', async () => {
    const attendees = [{ id: 'user-3', displayName: 'Luis B.' }];
    await renderMeetup({}, { 'GET /meetups/meetup-1/attendees': mockListRoute(attendees) });

    await pressButton('See who’s going');

    expect(await screen.findByRole('button', { name: 'Luis B.' })).toBeOnTheScreen();
  });

  test('stops listing an attendee once he is blocked', async () => {
    const chapter = { number: 1, startDate: '2027-03-01' };
    const member = { id: 'user-3', displayName: 'Luis B.', level: 2, chapter, isBlocked: false };
    const listAttendees = mockListRoute([member]);
    const routes = {
      'GET /meetups/meetup-1/attendees': listAttendees,
      'GET /members/user-3': () => member,
      'PUT /blocks/user-3': jest.fn(),
    };
    await renderMeetup({}, routes);
    await pressAndSettle('See who’s going');
    await pressAndSettle('Luis B.');
    listAttendees.mockReturnValue({ items: [], nextCursor: null });

    await pressAndSettle('Block Luis B.');

    expect(await screen.findByText('No names to show')).toBeOnTheScreen();
  });
});

describe('the Dashboard row', () => {
  function renderDashboard(meetup) {
    return renderLoaded({ routes: { 'GET /meetups/next': () => ({ meetup }) } });
  }

  test.each([
    [{ rsvpStatus: 'going' }, 'Sunrise hike, Sat 13 Mar, 07:30 · You’re going'],
    [{ rsvpStatus: 'going', status: 'cancelled' }, 'Sunrise hike, Sat 13 Mar, 07:30 · Cancelled'],
    [{ attendeeCount: 11 }, 'Sunrise hike, Sat 13 Mar, 07:30 · 1 place left'],
    [{ startsAt: '2027-03-09T07:30:00.000Z' }, 'Find a meet-up, See what’s on near you'],
  ])('for %j reads "%s"', async (overrides, name) => {
    await renderDashboard(buildMeetup(overrides));

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('never asks for the location, nor does the meetup that it opens', async () => {
    const { location } = await renderDashboard(buildMeetup());

    await pressButton(/^Sunrise hike/);
    await advanceTime(100);

    expect(location.requestPosition).not.toHaveBeenCalled();
  });
});
