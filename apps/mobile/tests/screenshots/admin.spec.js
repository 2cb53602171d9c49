import { expect, test } from '../e2e/support/fixtures';
import { createStaffMember } from '../e2e/support/meetups';
import { captureScreen } from './capture';

test.beforeEach(async ({ phone }) => {
  await phone.launch(await createStaffMember());
  await phone.navigate('Admin');
});

test('admin home and library', async ({ page }) => {
  await expect(page.getByText('Review queue')).toBeVisible();
  await captureScreen(page, 'admin');

  await page.getByRole('button', { name: /^Library/ }).click();
  await expect(page.getByRole('button', { name: /^Meditations/ })).toBeVisible();
  await captureScreen(page, 'admin-library');

  await page.getByRole('button', { name: /^Deep Work/ }).click();
  await captureScreen(page, 'admin-library-editor');
  await captureScreen(page, 'admin-library-editor-end', { scrollFraction: 1 });
});

test('admin Pockets', async ({ phone, page }) => {
  await page.getByRole('button', { name: /^Pockets/ }).click();
  await expect(page.getByText('Leeds Pocket')).toBeVisible();
  await captureScreen(page, 'admin-pockets');

  await page.getByText('Leeds Pocket').click();
  await captureScreen(page, 'admin-pocket-editor');
  await phone.pressButton('Close');

  await phone.pressButton('New Pocket');
  await phone.pressButton('Publish Pocket');
  await captureScreen(page, 'admin-pocket-editor-errors');
});

test('admin meet-ups', async ({ phone, page }) => {
  await page.getByRole('button', { name: /^Meet-ups/ }).click();
  await expect(page.getByText('Chapter check-in supper')).toBeVisible();
  await captureScreen(page, 'admin-meetups');

  await page.getByText('Chapter check-in supper').click();
  await captureScreen(page, 'admin-meetup');

  await phone.pressButton('Edit');
  await captureScreen(page, 'admin-meetup-editor');
  await captureScreen(page, 'admin-meetup-editor-end', { scrollFraction: 1 });

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search countries and large cities').fill('spain');
  await captureScreen(page, 'admin-time-zone');
});
