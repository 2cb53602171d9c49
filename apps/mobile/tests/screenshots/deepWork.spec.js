import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

async function openDeepWork(phone, member) {
  await phone.launch(member);
  await phone.navigate('DeepWork');
}

function selectOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('deep work timer', async ({ phone, page }) => {
  await page.clock.install();
  await openDeepWork(phone, await createMember());
  await selectOption(page, '50 minutes');
  await captureScreen(page, 'deep-work-idle');

  await phone.pressButton('Start');
  await page.clock.fastForward('17:42');
  await phone.relaunch();
  await captureScreen(page, 'deep-work-dashboard-card', { scrollFraction: 0.7 });
  await phone.navigate('DeepWork');
  await captureScreen(page, 'deep-work-running');

  await phone.pressButton('Pause');
  await captureScreen(page, 'deep-work-paused');

  await phone.pressButton('Resume');
  await page.clock.runFor(100);
  await page.clock.fastForward('40:00');
  await captureScreen(page, 'deep-work-past-target');

  await page.clock.fastForward('04:00:00');
  await captureScreen(page, 'deep-work-capped');
});

test('deep work history of a free member', async ({ phone, page }) => {
  await openDeepWork(phone, await createMember());
  await phone.openTab('History');
  await captureScreen(page, 'deep-work-history');

  await selectOption(page, 'Chapter');
  await captureScreen(page, 'deep-work-history-locked');

  await page.getByRole('button', { name: 'Business, 05:10' }).first().click();
  await captureScreen(page, 'deep-work-session-editor');

  await page.getByLabel('Length').fill('300');
  await phone.pressButton('Save');
  await captureScreen(page, 'deep-work-session-editor-error');
});

test('deep work with the longest texts', async ({ phone, page }) => {
  await openDeepWork(phone, await createMember({ profile: 'premium', hasLongTexts: true }));
  await captureScreen(page, 'deep-work-idle-long');

  await phone.openTab('History');
  await selectOption(page, 'Chapter');
  await phone.pressButton('Previous chapter');
  await captureScreen(page, 'deep-work-history-chapter-long', { scrollFraction: 0 });
});

test('deep work on first use', async ({ phone, page }) => {
  await openDeepWork(phone, await createEmptyMember());
  await selectOption(page, 'Custom');
  await captureScreen(page, 'deep-work-custom-target');

  await phone.pressButton('Close');
  await phone.openTab('History');
  await captureScreen(page, 'deep-work-history-empty');
});

test('focus areas', async ({ phone, page }) => {
  await openDeepWork(phone, await createMember());
  await phone.pressButton('Focus areas');
  await page.getByRole('button', { name: 'Writing' }).click();
  await captureScreen(page, 'focus-area-editor');

  await page.getByRole('button', { name: 'Archive' }).click();
  await captureScreen(page, 'focus-areas');
});
