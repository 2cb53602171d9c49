import {
  closeFirstChapterRemotely,
  completeClosingSteps,
  enterNextIntention,
  enterReflection,
  launchChapters,
} from '../e2e/support/chapters';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('chapters on day 34', async ({ phone, page }) => {
  await launchChapters(phone, await createMember());
  await captureScreen(page, 'chapters');
  await captureScreen(page, 'chapters-end', { scrollFraction: 1 });
  await phone.pressButton('Chapter 2 day by day');
  await page.getByRole('radio', { name: 'Day 28,' }).click();
  await captureScreen(page, 'chapter-days');
  await captureScreen(page, 'chapter-days-end', { scrollFraction: 1 });
  await phone.setOffline(true);
  await phone.navigate('IntentionEditor');
  await captureScreen(page, 'chapter-intention-offline');
});

test('chapters on day 1', async ({ phone, page }) => {
  await launchChapters(phone, await createEmptyMember());
  await captureScreen(page, 'chapters-day-1');
  await phone.pressButton('Chapter 1 day by day');
  await captureScreen(page, 'chapter-days-empty');
});

test('chapters with the longest texts', async ({ phone, page }) => {
  await launchChapters(phone, await createMember({ hasLongTexts: true }));
  await captureScreen(page, 'chapters-long');
  await phone.pressButton('Close chapter early');
  await captureScreen(page, 'chapter-close-early');
  await phone.pressButton('Close it early');
  await phone.pressButton('Reflect on it');
  await phone.pressButton('Set the next intention');
  await captureScreen(page, 'chapter-close-long');
});

test('closing a chapter on day 94', async ({ phone, page }) => {
  await launchChapters(phone, await createMember({ chapterDay: 94 }));
  await captureScreen(page, 'chapters-day-94');
  await phone.pressButton('Close chapter');
  await captureScreen(page, 'chapter-close-review');
  await phone.pressButton('Reflect on it');
  await enterReflection(phone, 'Dinner without the phone changed more than the gym did. Keep it.');
  await captureScreen(page, 'chapter-close-reflection');
  await phone.pressButton('Set the next intention');
  await enterNextIntention(phone, 'Run the Leeds half with my brother');
  await captureScreen(page, 'chapter-close-intention');
  await phone.pressButton('Close Chapter 2');
  await page.getByText('Chapter 2 is written').waitFor();
  await captureScreen(page, 'chapter-closed');
  await phone.pressButton('Done');
  await captureScreen(page, 'chapters-starts-tomorrow');
});

test('closing the fourth chapter', async ({ phone, page }) => {
  await launchChapters(phone, await createMember({ profile: 'threeChapters' }));
  await phone.pressButton('Close chapter');
  await completeClosingSteps(phone);
  await phone.pressButton('Close Chapter 4');
  await page.getByText('Chapter 4 is written').waitFor();
  await captureScreen(page, 'chapter-closed-free-year');
});

test('chapter closed on another phone', async ({ phone, page }) => {
  const member = await createEmptyMember({ chapterDay: 90 });
  await launchChapters(phone, member);
  await phone.pressButton('Close chapter');
  await completeClosingSteps(phone);
  await closeFirstChapterRemotely(member);
  await phone.pressButton('Close Chapter 1');
  await page.getByText('Chapter 1 is already closed').waitFor();
  await captureScreen(page, 'chapter-closed-elsewhere');
});
