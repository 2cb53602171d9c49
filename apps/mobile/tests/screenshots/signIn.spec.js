import { generateEmail, getCodeField, requestEmailCode } from '../e2e/support/emailCode';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/phone';
import { captureScreen } from './capture';

test('welcome and legal pages', async ({ phone, page }) => {
  await phone.launch();
  await captureScreen(page, 'welcome');
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureScreen(page, 'terms');
  await phone.pressButton('Close');
  await page.getByRole('link', { name: 'Privacy Policy' }).click();
  await captureScreen(page, 'privacy-policy');
  await captureScreen(page, 'privacy-policy-end', { scrollFraction: 1 });
});

test('welcome after an expired session', async ({ phone, page }) => {
  const member = await createEmptyMember();
  await phone.launch(member);
  await member.request('DELETE', '/auth/session');
  await phone.relaunch();
  await page.getByText('You’ve been signed out').waitFor();
  await captureScreen(page, 'welcome-expired');
  await phone.setOffline(true);
  await phone.pressButton('Continue with Apple');
  await captureScreen(page, 'welcome-error');
});

test('e-mail sign-in', async ({ phone, page }) => {
  await phone.launch();
  await phone.pressButton('Continue with e-mail');
  await captureScreen(page, 'sign-in-email');
  await requestEmailCode(phone, generateEmail());
  await getCodeField(page).fill('204');
  await captureScreen(page, 'sign-in-code');
  await getCodeField(page).fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-incorrect');
});

test('first sync', async ({ phone, page }) => {
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await phone.launch();
  await phone.pressButton('Continue with Apple');
  await page.getByText('No connection').waitFor();
  await captureScreen(page, 'initial-sync-error');
  await page.route(`${API_URL}/sync`, () => {});
  await page.reload();
  await page.getByText('One moment').waitFor();
  await captureScreen(page, 'initial-sync');
});

test('onboarding', async ({ phone, page }) => {
  const fillField = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await phone.launch(await createMember({ profile: 'new' }));
  await phone.pressButton('Continue');
  await captureScreen(page, 'onboarding-name-missing');
  await fillField('Your name', 'Marcus R.');
  await captureScreen(page, 'onboarding-name');

  await phone.pressButton('Continue');
  await captureScreen(page, 'onboarding-home-area');
  await fillField('Search for a town or city', 'Atlantide');
  await captureScreen(page, 'onboarding-home-area-no-match');
  await fillField('Search for a town or city', 'Portland');
  await captureScreen(page, 'onboarding-home-area-search');
  await phone.pressButton('Portland, Maine, United States');
  await captureScreen(page, 'onboarding-home-area-chosen');

  await phone.pressButton('Continue');
  await fillField('Intention', 'Get strong and be present at home');
  await captureScreen(page, 'onboarding-intention');

  await phone.pressButton('Continue');
  await page.getByRole('checkbox', { name: 'Train 45 minutes' }).click();
  await page.getByRole('checkbox', { name: 'Read 10 pages' }).click();
  await captureScreen(page, 'onboarding-habits');
  await phone.setOffline(true);
  await phone.pressButton('Start Chapter 1');
  await captureScreen(page, 'onboarding-habits-error');
});
