import { createEmptyMember, createMember, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

async function openInsights(phone, member) {
  await phone.launch(member);
  await phone.navigate('Insights');
  await expect(phone.page.getByText('Completion trend')).toBeVisible();
}

test('insights after a year', async ({ phone, page }) => {
  await openInsights(phone, await createMember({ profile: 'premium' }));
  await captureScreen(page, 'insights');
  await captureScreen(page, 'insights-habits', { scrollFraction: 0.33 });
  await captureScreen(page, 'insights-effort', { scrollFraction: 0.66 });
  await captureScreen(page, 'insights-chapters', { scrollFraction: 1 });
  await phone.pressButton('Chapter 4, choose another');
  await captureScreen(page, 'insights-chapter-sheet');
});

test('insights after ten years, with the longest texts', async ({ phone, page }) => {
  const seeders = ['habits', 'identity', 'deepWork'];
  await openInsights(
    phone,
    await createMember({ profile: 'tenYears', hasLongTexts: true, seeders }),
  );
  await phone.openTab('All time');
  await captureScreen(page, 'insights-long');
  await captureScreen(page, 'insights-long-effort', { scrollFraction: 0.55 });
  await captureScreen(page, 'insights-long-chapters', { scrollFraction: 1 });
});

test('insights on day 1', async ({ phone, page }) => {
  await openInsights(phone, await createEmptyMember({ isPremium: true }));
  await captureScreen(page, 'insights-empty');
});

test('insights for a free member', async ({ phone, page }) => {
  await openInsights(phone, await createEmptyMember());
  await captureScreen(page, 'insights-locked');
});
