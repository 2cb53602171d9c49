import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressAndSettle } from '../support/community';
import { respondWithError } from '../support/httpAdapter';
import { buildLibraryItem } from '../support/library';
import { getLastRequest } from '../support/listRoutes';
import { buildMeetup, buildPocket } from '../support/meetups';
import { buildUserRecord } from '../support/records';
import { advanceTime, getCurrentRoute, renderApp } from '../support/renderApp';

async function renderAsStaff(options) {
  const services = await renderApp({ records: [buildUserRecord({ role: 'staff' })], ...options });
  await advanceTime(100);
  return services;
}

function replaceText(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

test('the home adds up both kinds of report', async () => {
  const overview = {
    reviewCaseCount: 2,
    replyReportCount: 1,
    libraryItemCount: 24,
    pocketCount: 5,
    upcomingMeetupCount: 4,
  };

  await renderAsStaff({ screen: 'Admin', routes: { 'GET /admin/overview': () => overview } });

  expect(screen.getByRole('heading', { name: '3 reports to review' })).toBeOnTheScreen();
});

describe('the library item editor', () => {
  function renderEditor(routes) {
    return renderAsStaff({
      screen: 'LibraryItemEditor',
      params: { item: buildLibraryItem() },
      routes,
    });
  }

  test('saves authors as a list and a blank link as null', async () => {
    const saveItem = jest.fn();
    await renderEditor({ 'PUT /admin/library/item-1': saveItem });
    await replaceText('Authors', 'Marcus Aurelius,  George Long');
    await replaceText('Link', ' ');

    await pressAndSettle('Save changes');

    expect(getLastRequest(saveItem).body).toMatchObject({
      authors: ['Marcus Aurelius', 'George Long'],
      externalUrl: null,
    });
  });

  test.each([
    ['Title', ' ', 'Give it a title.'],
    ['Link', 'http://example.com', 'Use a full address that starts with https://'],
    ['ISBN', '9780306406158', 'That isn’t a valid ISBN. Check each digit.'],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    await renderEditor();
    await replaceText(label, text);

    await pressAndSettle('Save changes');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the input after a failed save', async () => {
    await renderEditor();
    await replaceText('Title', 'To Himself');

    await pressAndSettle('Save changes');

    expect(screen.getByText(/^Can’t reach Daystone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('To Himself');
  });

  test('closes when a retry succeeds', async () => {
    const saveItem = jest.fn().mockImplementationOnce(respondWithError(500, 'INTERNAL_ERROR'));
    await renderEditor({ 'PUT /admin/library/item-1': saveItem });
    await pressAndSettle('Save changes');

    await pressAndSettle('Save changes');

    expect(getCurrentRoute().name).toBe('Dashboard');
  });

  test('stays open when discarding changes is declined', async () => {
    const { dialogs } = await renderEditor();
    dialogs.confirm.mockResolvedValue(false);
    await replaceText('Title', 'To Himself');

    await pressAndSettle('Close');

    expect(getCurrentRoute().name).toBe('LibraryItemEditor');
  });

  test('removes the item', async () => {
    const deleteItem = jest.fn();
    await renderEditor({ 'DELETE /admin/library/item-1': deleteItem });

    await pressAndSettle('Remove from Library');

    expect(deleteItem).toHaveBeenCalledTimes(1);
  });
});

describe('the Pocket editor', () => {
  test('counts the invalid fields down as they are corrected', async () => {
    await renderAsStaff({ screen: 'PocketEditor' });
    await pressAndSettle('Publish Pocket');

    await replaceText('Name', 'York Pocket');

    expect(await screen.findByText('Check 1 detail above.')).toBeOnTheScreen();
  });

  test('removes nothing when the confirmation is declined', async () => {
    const deletePocket = jest.fn();
    const { dialogs } = await renderAsStaff({
      screen: 'PocketEditor',
      params: { pocket: buildPocket() },
      routes: { 'DELETE /admin/pockets/pocket-1': deletePocket },
    });
    dialogs.confirm.mockResolvedValue(false);

    await pressAndSettle('Remove Pocket');

    expect(deletePocket).not.toHaveBeenCalled();
  });
});

describe('the meetup editor', () => {
  function renderEditor(saveMeetup) {
    const meetup = buildMeetup({ timeZone: 'Asia/Kolkata' });
    return renderAsStaff({
      screen: 'MeetupEditor',
      params: { meetup },
      routes: { 'PUT /admin/meetups/meetup-1': saveMeetup },
    });
  }

  test("saves the picked date and time as the venue's", async () => {
    const saveMeetup = jest.fn();
    await renderEditor(saveMeetup);
    fireEvent(screen.getByLabelText('Date'), 'change', new Date('2027-04-03T12:00:00'));
    fireEvent(screen.getByLabelText('Start time'), 'change', new Date('2023-01-01T18:45:00'));

    await pressAndSettle('Save changes');

    expect(getLastRequest(saveMeetup).body).toMatchObject({
      localDate: '2027-04-03',
      localTime: '18:45',
      timeZone: 'Asia/Kolkata',
    });
  });

  test.each([
    ['START_IN_PAST', 'That time has already passed at the venue.'],
    ['CAPACITY_BELOW_ATTENDEE_COUNT', 'More members than that are already going.'],
  ])('explains the refusal %s', async (code, expectedMessage) => {
    await renderEditor(respondWithError(400, code));

    await pressAndSettle('Save changes');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can save again after the start was refused', async () => {
    const saveMeetup = jest.fn().mockImplementationOnce(respondWithError(400, 'START_IN_PAST'));
    await renderEditor(saveMeetup);
    await pressAndSettle('Save changes');

    await pressAndSettle('Save changes');

    expect(saveMeetup).toHaveBeenCalledTimes(2);
  });
});

describe('managing a meetup', () => {
  function renderMeetup(routes) {
    return renderAsStaff({ screen: 'AdminMeetup', params: { meetupId: 'meetup-1' }, routes });
  }

  test('cancels one that has attendees', async () => {
    const cancelMeetup = jest.fn();
    await renderMeetup({
      'GET /meetups/meetup-1': () => buildMeetup(),
      'POST /admin/meetups/meetup-1/cancel': cancelMeetup,
    });

    await pressAndSettle('Cancel meet-up');

    expect(cancelMeetup).toHaveBeenCalledTimes(1);
  });

  test('leaves the screen after removing one without attendees', async () => {
    await renderMeetup({
      'GET /meetups/meetup-1': () => buildMeetup({ attendeeCount: 0, isDeletable: true }),
      'DELETE /admin/meetups/meetup-1': jest.fn(),
    });

    await pressAndSettle('Remove meet-up');

    expect(getCurrentRoute().name).toBe('Dashboard');
  });
});
