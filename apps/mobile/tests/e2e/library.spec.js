import { completeClosingSteps } from './support/chapters';
import { createMember, expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

test('acceptance 9: closing the fourth chapter grants a year and unlocks the Library', async ({
  phone,
  page,
}) => {
  const member = await createMember({ profile: 'threeChapters' });
  await phone.launch(member);
  await phone.navigate('Library');
  await expect(page.getByRole('button', { name: /^Deep Work, by .*, locked$/ })).toBeVisible();
  await phone.navigate('Chapters');
  await phone.pressButton('Close chapter');
  await completeClosingSteps(phone);

  await phone.pressButton('Close Chapter 4');
  await phone.pressButton('Done');
  await phone.pressButton('Back');

  const { premiumUntil } = await member.request('GET', '/me');
  expect((Date.parse(premiumUntil) - Date.now()) / DAY_MS).toBeCloseTo(365, 1);
  await expect(page.getByRole('button', { name: /^Deep Work, by .* Premium$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /, locked$/ })).toHaveCount(0);
});
