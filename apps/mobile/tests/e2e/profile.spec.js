import { readFile } from 'node:fs/promises';
import { generateEmail, verifyEmail } from './support/emailCode';
import { createEmptyMember, createMember, expect, test } from './support/fixtures';

test('a new home area shows in the profile', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('Profile');
  await phone.pressButton('Edit profile');

  await phone.pressButton('Home area, Leeds');
  await page.getByRole('textbox', { name: 'Search for a town or city' }).fill('malmo');
  await page.getByRole('button', { name: 'Malmö' }).click();
  await phone.pressButton('Save');

  await expect(page.getByRole('button', { name: 'Home area, Malmö' })).toBeVisible();
});

test('the e-mail address changes once its code is entered', async ({ phone, page }) => {
  const email = generateEmail();
  await phone.launch(await createEmptyMember());
  await phone.navigate('EditProfile');

  await page.getByRole('button', { name: 'E-mail address' }).click();
  await verifyEmail(phone, email);

  await expect(page.getByRole('button', { name: `E-mail address, ${email}` })).toBeVisible();
});

test('the export is shared as a JSON file of the user’s records', async ({ phone, page }) => {
  await phone.launch(await createMember({ closedChapterCount: 1 }));
  await phone.navigate('ExportData');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton('Export'),
  ]);

  const { records } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(records.chapter.map(({ number }) => number).sort()).toEqual([1, 2]);
});

test('deleting the account ends its session', async ({ phone, page }) => {
  const member = await createMember();
  await phone.launch(member);
  await phone.navigate('Profile');

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(member.request('GET', '/me')).rejects.toThrow('returned 401');
});
