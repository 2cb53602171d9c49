import { createEmptyMember, createMember, expect, test } from './support/fixtures';

test('a purchase opens Insights without a restart', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('Insights');

  await phone.pressButton('See Premium');
  await phone.pressButton('Subscribe');
  await phone.pressButton('Continue');

  await expect(page.getByRole('tab', { name: 'All time' })).toBeVisible();
});

test('the XP of all time equals the total on the server', async ({ phone, page }) => {
  const member = await createMember({ isPremium: true, seeders: ['habits'] });
  const xpText = member.user.xpTotal.toLocaleString('en-GB');
  await phone.launch(member);
  await phone.navigate('Insights');

  await phone.openTab('All time');

  await expect(page.getByLabel(`XP earned: ${xpText}`, { exact: true })).toBeVisible();
});
