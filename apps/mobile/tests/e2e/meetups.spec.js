import { randomUUID } from 'node:crypto';
import { createEmptyMember, expect, test } from './support/fixtures';
import {
  createMeetup,
  createPocket,
  createResident,
  createStaffMember,
  launchPockets,
} from './support/meetups';

test('acceptance 10: a meet-up at capacity shows Full and creates no RSVP', async ({
  phone,
  page,
}) => {
  const area = { city: 'Cork', lat: 51.9, lng: -8.47 };
  const [staff, member] = await Promise.all([createStaffMember(), createResident(area)]);
  const meetup = await createMeetup(staff, await createPocket(staff, area), { capacity: 1 });
  await phone.launch(member);
  await phone.navigate('Meetup', { meetupId: meetup.id });
  await expect(page.getByText('0 of 1 going')).toBeVisible();
  // The other user takes the last seat between the tap and the arrival of its request.
  await page.route('**/rsvp', async (route) => {
    await staff.request('PUT', `/meetups/${meetup.id}/rsvp`, { status: 'going' });
    await route.continue();
  });

  await phone.pressButton('Going');

  await expect(page.getByRole('button', { name: 'Full', exact: true })).toBeDisabled();
  expect(await member.request('GET', `/meetups/${meetup.id}`)).toMatchObject({
    rsvpStatus: null,
    attendeeCount: 1,
  });
});

test('acceptance 12: with location denied, Pockets near the typed city are listed', async ({
  phone,
  page,
}) => {
  await launchPockets(phone, await createEmptyMember());

  await expect(page.getByText('Location is off for Daystone')).toBeVisible();
  await expect(page.getByText('Near Leeds, your home city')).toBeVisible();
  await expect(page.getByRole('button', { name: /km away/ })).toHaveText([
    /^Leeds Pocket/,
    /^Bradford Pocket/,
    /^Wharfedale Pocket/,
    /^York Pocket/,
  ]);
});

test('with location allowed, a Pocket across the date line is nearby', async ({
  phone,
  page,
  context,
}) => {
  await createPocket(await createStaffMember(), { city: 'Taveuni', lat: -16.8, lng: -179.9 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -16.8, longitude: 179.9 });

  await launchPockets(phone, await createEmptyMember());

  await expect(page.getByRole('button', { name: /^Taveuni Pocket, 21 km away/ })).toBeVisible();
});

test('joining a Pocket opens its feed', async ({ phone, page }) => {
  const area = { city: 'Bergen', lat: 60.39, lng: 5.32 };
  const staff = await createStaffMember();
  const { id: pocketId } = await createPocket(staff, area);
  await staff.request('PUT', `/pockets/${pocketId}/membership`);
  await staff.request('POST', '/posts', { id: randomUUID(), pocketId, body: 'Welcome to Bergen' });
  await launchPockets(phone, await createResident(area));
  await page.getByRole('button', { name: /^Bergen Pocket/ }).click();

  await phone.pressButton('Join this Pocket');

  await expect(page.getByText('Welcome to Bergen')).toBeVisible();
});
