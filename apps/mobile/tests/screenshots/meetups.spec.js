import { createEmptyMember, createMember, expect, test } from '../e2e/support/fixtures';
import {
  createMeetup,
  createPocket,
  createResident,
  createStaffMember,
} from '../e2e/support/meetups';
import { captureScreen } from './capture';

test('meet-ups', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('Meetups');
  await expect(page.getByText('Chapter check-in supper')).toBeVisible();
  await captureScreen(page, 'meetups');

  await phone.pressButton('Pocket: All Pockets');
  await captureScreen(page, 'meetups-pocket-filter');
  await page.getByRole('radio', { name: /^York Pocket/ }).click();
  await expect(page.getByText('Nothing planned here yet')).toBeVisible();
  await captureScreen(page, 'meetups-empty');

  await phone.pressButton('Show all meet-ups');
  await page.getByRole('button', { name: /^Sunrise hike,/ }).click();
  await expect(page.getByText(/^and \d+ more/)).toBeVisible();
  await captureScreen(page, 'meetup');

  await phone.pressButton('Going');
  await expect(page.getByRole('status', { name: 'You’re going' })).toBeVisible();
  await captureScreen(page, 'meetup-going', { scrollFraction: 1 });

  await phone.pressButton('See who’s going');
  await expect(page.getByText('Tunde O.')).toBeVisible();
  await captureScreen(page, 'meetup-attendees');

  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await page.getByRole('button', { name: /^Chapter check-in supper/ }).click();
  await captureScreen(page, 'meetup-full');

  await phone.setOffline(true);
  await captureScreen(page, 'meetup-offline');
});

test('cancelled meet-up', async ({ phone, page }) => {
  const area = { city: 'Halifax', lat: 44.65, lng: -63.57 };
  const [staff, member] = await Promise.all([createStaffMember(), createResident(area)]);
  const meetup = await createMeetup(staff, await createPocket(staff, area), {
    timeZone: 'America/Halifax',
  });
  await member.request('PUT', `/meetups/${meetup.id}/rsvp`, { status: 'going' });
  await staff.request('POST', `/admin/meetups/${meetup.id}/cancel`);
  await phone.launch(member);

  await phone.navigate('Meetups');
  await phone.openTab('My meet-ups');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'meetups-cancelled');

  await page.getByRole('button', { name: /^Harbour walk/ }).click();
  await captureScreen(page, 'meetup-cancelled');
});

test('meet-ups with the longest texts', async ({ phone, page }) => {
  await phone.launch(await createMember({ hasLongTexts: true, seeders: ['pockets'] }));
  await phone.navigate('Meetups');
  await phone.openTab('My meet-ups');
  await expect(page.getByText(/^Anglesey Pocket/)).toBeVisible();
  await captureScreen(page, 'meetups-long');

  await page.getByText(/^Anglesey Pocket/).click();
  await captureScreen(page, 'meetup-long');
});
