import { generateEmail, verifyEmail } from './support/emailCode';
import { createEmptyMember, createMember, expect, test } from './support/fixtures';
import { API_URL } from './support/phone';

const FIRST_DAY_LABEL = 'Chapter 1, Day 1/90: Get fit';

async function answerOnboardingQuestions({ page, pressButton }) {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Marcus');
  await pressButton('Continue');
  await pressButton('Skip for now');
  await page.getByRole('radio', { name: 'Get fit' }).click();
  await pressButton('Continue');
}

test('acceptance 1: Apple sign-in and onboarding lead to day 1 with 0 XP', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await phone.pressButton('Continue with Apple');
  await phone.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Search for a town or city' }).fill('leeds');
  await phone.pressButton('Leeds, England, United Kingdom');
  await phone.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Intention' }).fill('Get fit');
  await phone.pressButton('Continue');
  await phone.pressButton('Start Chapter 1');

  await expect(page.getByRole('button', { name: FIRST_DAY_LABEL })).toBeVisible();
  await expect(page.getByText('0 XP', { exact: true })).toBeVisible();
});

test('a user who joined by e-mail relaunches to the Dashboard offline', async ({ phone, page }) => {
  await phone.launch();
  await phone.pressButton('Continue with e-mail');
  await verifyEmail(phone, generateEmail());
  await answerOnboardingQuestions(phone);
  await phone.pressButton('Start Chapter 1');
  await page.getByRole('button', { name: FIRST_DAY_LABEL }).waitFor();

  await phone.setOffline(true);
  await phone.relaunch();

  await expect(page.getByRole('button', { name: FIRST_DAY_LABEL })).toBeVisible();
});

test('an address in upper case signs in to the existing account', async ({ phone, page }) => {
  const { user } = await createEmptyMember({ chapterDay: 12 });
  await phone.launch();

  await phone.pressButton('Continue with e-mail');
  await verifyEmail(phone, user.email.toUpperCase());

  await expect(page.getByRole('button', { name: /^Chapter 1, Day 12\/90/ })).toBeVisible();
});

test('a retry after a lost response creates one chapter and one habit', async ({ phone, page }) => {
  const member = await createMember({ profile: 'new' });
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(`${API_URL}/onboarding`, dropResponse, { times: 1 });
  await phone.launch(member);
  await answerOnboardingQuestions(phone);
  await page.getByRole('checkbox', { name: 'Read 10 pages' }).click();
  await phone.pressButton('Start Chapter 1');
  await page.getByRole('alert').waitFor();

  await phone.pressButton('Start Chapter 1');
  await page.getByRole('button', { name: FIRST_DAY_LABEL }).waitFor();

  const body = { cursor: 0, deviceId: 'second-phone', mutations: [] };
  const { records } = await member.request('POST', '/sync', body);
  expect(records.map(({ type }) => type).sort()).toEqual(['chapter', 'habit', 'user']);
});
