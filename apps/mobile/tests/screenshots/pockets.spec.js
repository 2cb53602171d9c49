import { createEmptyMember, createMember, expect, test } from '../e2e/support/fixtures';
import { createResident, launchPockets } from '../e2e/support/meetups';
import { captureScreen } from './capture';

test('Pockets', async ({ phone, page }) => {
  await launchPockets(phone, await createEmptyMember());
  await phone.pressButton('Join Leeds Pocket');
  await expect(page.getByText('Joined')).toBeVisible();
  await captureScreen(page, 'pockets');

  await page.getByRole('button', { name: /^Wharfedale Pocket/ }).click();
  await captureScreen(page, 'pocket-not-joined');
  await phone.pressButton('Back');

  await page.getByRole('button', { name: /^Leeds Pocket/ }).click();
  await captureScreen(page, 'pocket');
});

test('no Pockets nearby', async ({ phone, page }) => {
  await launchPockets(phone, await createResident({ city: 'Inverness', lat: 57.48, lng: -4.22 }));
  await expect(page.getByText('No Pockets nearby yet')).toBeVisible();
  await captureScreen(page, 'pockets-none-nearby');
});

test('Pockets without a home city', async ({ phone, page }) => {
  await launchPockets(phone, await createResident({ city: null, lat: null, lng: null }));
  await expect(page.getByText('Where’s home?')).toBeVisible();
  await captureScreen(page, 'pockets-no-city');
});

test('Pockets with the longest texts', async ({ phone, page }) => {
  await launchPockets(phone, await createMember({ hasLongTexts: true, seeders: ['pockets'] }));
  await expect(page.getByRole('button', { name: /^Anglesey Pocket/ })).toBeVisible();
  await captureScreen(page, 'pockets-long', { scrollFraction: 1 });
});
