import { randomUUID } from 'node:crypto';
import { fetchEmailCode } from './fixtures';

export function generateEmail() {
  return `marcus.${randomUUID().slice(0, 6)}@example.com`;
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

/** Submits `email` on an e-mail step and waits for the code step. */
export async function requestEmailCode({ page, pressButton }, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton('Send code');
  await getCodeField(page).waitFor();
}

/** Submits `email` on an e-mail step, then the code that the server sent to it. */
export async function verifyEmail(phone, email) {
  await requestEmailCode(phone, email);
  await getCodeField(phone.page).fill(await fetchEmailCode(email));
}
