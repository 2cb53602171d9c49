import { generateEmail, requestEmailCode } from '../e2e/support/emailCode';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

const SCREENS_BY_FILE_NAME = {
  'profile-edit': 'EditProfile',
  'profile-name': 'EditName',
  'profile-home-area': 'EditHomeArea',
  'profile-reminders': 'Reminders',
  'profile-appearance': 'Appearance',
  'profile-export': 'ExportData',
};

for (const [fileName, screenName] of Object.entries(SCREENS_BY_FILE_NAME)) {
  test(screenName, async ({ phone, page }) => {
    await phone.launch(await createMember());
    await phone.navigate(screenName);
    await captureScreen(page, fileName);
  });
}

test('profile', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await phone.navigate('Profile');
  await captureScreen(page, 'profile');
  await captureScreen(page, 'profile-end', { scrollFraction: 1 });
  await phone.pressButton('Help and contact');
  await phone.pressButton('What ends a streak?');
  await captureScreen(page, 'profile-help');
});

test('staff profile with the longest texts, offline', async ({ phone, page }) => {
  await phone.launch(await createMember({ role: 'staff', isPremium: true, hasLongTexts: true }));
  await phone.setOffline(true);
  await phone.navigate('Profile');
  await captureScreen(page, 'profile-long');
  await phone.navigate('Reminders');
  await captureScreen(page, 'profile-reminders-long');
  await phone.navigate('EditName');
  await captureScreen(page, 'profile-name-long');
});

test('reminders without habits or permission', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await page.evaluate(() => {
    window.daystone.services.notifications.permission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await phone.navigate('Reminders');
  await captureScreen(page, 'profile-reminders-empty');
});

test('changing the e-mail address', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('ChangeEmail');
  await captureScreen(page, 'profile-email');
  await requestEmailCode(phone, generateEmail());
  await captureScreen(page, 'profile-email-code');
});

test('app lock', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('PrivacySettings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await phone.pressButton('Authenticate');
  await captureScreen(page, 'profile-privacy');
  await phone.relaunch();
  await phone.pressButton('Cancel');
  await captureScreen(page, 'app-lock');
});

test('deleting the account', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('DeleteAccount');
  await captureScreen(page, 'profile-delete');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');
  await page.getByText('Your account is deleted').waitFor();
  await captureScreen(page, 'welcome-deleted');
});
