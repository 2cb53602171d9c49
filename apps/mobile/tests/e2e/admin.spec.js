import { expect, test } from './support/fixtures';
import { createMeetup, createPocket, createResident, createStaffMember } from './support/meetups';

async function launchAdminSection(phone, staff, sectionName) {
  await phone.launch(staff);
  await phone.navigate('Admin');
  await phone.page.getByRole('button', { name: sectionName }).click();
}

test('staff publish a Pocket and a meet-up in the venue’s time zone', async ({ phone, page }) => {
  const staff = await createStaffMember();
  await launchAdminSection(phone, staff, /^Pockets,/);
  await phone.pressButton('New Pocket');
  await page.getByLabel('Name').fill('Kansai Pocket');
  await phone.pressButton('Town or city, Choose one');
  await page.getByLabel('Search for its town or city').fill('kyoto');
  await page.getByRole('button', { name: /^Kyoto,/ }).click();
  await phone.pressButton('Publish Pocket');
  await phone.pressButton('Back');

  await page.getByRole('button', { name: /^Meet-ups,/ }).click();
  await phone.pressButton('New meet-up');
  await page.getByLabel('Title').fill('Temple walk');
  await phone.pressButton('Host Pocket, Choose one');
  await page.getByRole('radio', { name: /^Kansai Pocket/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-04-04');
  await page.getByLabel('Start time').fill('07:30');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search countries and large cities').fill('japan');
  await page.getByRole('radio', { name: /^Japan Time/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Venue').fill('Nanzen-ji gate');
  await page.getByLabel('Coordinates').fill('35.0114° N, 135.7927° E');
  await phone.pressButton('Publish meet-up');

  await expect(page.getByRole('heading', { name: 'All meet-ups' })).toBeVisible();
  const { items } = await staff.request('GET', '/meetups?lat=35.02&lng=135.75&radiusKm=10');
  expect(items).toMatchObject([
    { title: 'Temple walk', pocketName: 'Kansai Pocket', startsAt: '2099-04-03T22:30:00.000Z' },
  ]);
});

test('removing a Pocket shows its meet-up as cancelled to an attendee', async ({
  phone,
  page,
  secondPhone,
}) => {
  const area = { city: 'Aarhus', lat: 56.16, lng: 10.21 };
  const [staff, member] = await Promise.all([createStaffMember(), createResident(area)]);
  const meetup = await createMeetup(staff, await createPocket(staff, area));
  await member.request('PUT', `/meetups/${meetup.id}/rsvp`, { status: 'going' });
  await launchAdminSection(phone, staff, /^Pockets,/);
  await page.getByRole('button', { name: /^Aarhus Pocket/ }).click();

  await phone.pressButton('Remove Pocket');
  await phone.pressButton('Remove');

  await expect(page.getByText('Aarhus Pocket')).toHaveCount(0);
  await secondPhone.launch(member);
  await expect(
    secondPhone.page.getByRole('button', { name: /^Harbour walk, .* Cancelled$/ }),
  ).toBeVisible();
});

test('a library item that staff publish appears in their list', async ({ phone, page }) => {
  await launchAdminSection(phone, await createStaffMember(), /^Library,/);
  await phone.pressButton('New item');
  await page.getByLabel('Title', { exact: true }).fill('Letters from a Stoic');
  await page.getByLabel('Authors', { exact: true }).fill('Seneca');
  await page.getByLabel('Description').fill('Advice to a friend.');

  await phone.pressButton('Publish item');

  await expect(page.getByRole('button', { name: 'Letters from a Stoic, Seneca' })).toBeVisible();
});
