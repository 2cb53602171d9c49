import { join } from 'node:path';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import {
  exportStoryHtml,
  getEntryInput,
  LONGEST_BODIES,
  openEntry,
  writeEntry,
  writeEntryRemotely,
} from '../e2e/support/journal';
import { fetchRecordData } from '../e2e/support/serverRecords';
import { captureScreen } from './capture';

const PDF_DIRECTORY = join(__dirname, '../../../../screenshots/print');

async function openFirstStory(phone, member) {
  const chapters = await fetchRecordData(member, 'chapter');
  await phone.launch(member);
  await phone.navigate('ChapterStory', {
    chapterId: chapters.find(({ number }) => number === 1).id,
  });
}

async function printStory(phone, name) {
  const html = await exportStoryHtml(phone);
  const printPage = await phone.page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: join(PDF_DIRECTORY, `${name}.pdf`), preferCSSPageSize: true });
}

test('journal with entries', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await phone.openTab('Journal');
  await captureScreen(page, 'journal');
  await captureScreen(page, 'journal-entries', { scrollFraction: 0.27 });
});

test('journal month picker', async ({ phone, page }) => {
  await phone.launch(await createMember({ profile: 'premium', seeders: ['journal'] }));
  await phone.openTab('Journal');
  await page.getByRole('button', { name: 'choose a month' }).click();
  await captureScreen(page, 'journal-month-picker');
});

test('journal of a new member, offline', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.openTab('Journal');
  await page.getByText('What made you start').waitFor();
  await phone.setOffline(true);
  await captureScreen(page, 'journal-empty');
  await phone.pressButton('Read this chapter as a story');
  await captureScreen(page, 'story-empty');
  await openEntry(phone);
  await captureScreen(page, 'journal-editor-empty');
});

test('journal editor with an answer', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await openEntry(phone, 14);
  await captureScreen(page, 'journal-editor');
  await page.getByRole('button', { name: 'Looking back' }).click();
  await captureScreen(page, 'journal-looking-back');
});

test('journal conflict', async ({ phone, page }) => {
  const member = await createMember();
  const opening = 'Walk up Pen-y-ghent with the boys.';
  await writeEntryRemotely(member, { deviceId: 'a', body: `${opening}\nCarry my own lunch.` });
  await writeEntryRemotely(member, { deviceId: 'b', body: `${opening}\nAnd get back down.` });
  await phone.launch(member);
  await phone.openTab('Journal');
  await captureScreen(page, 'journal-conflict');
  await page.getByRole('button', { name: 'Written on two phones' }).click();
  await captureScreen(page, 'journal-editor-conflict');
});

test('journal entry over the limit', async ({ phone, page }) => {
  await phone.launch(await createMember({ hasLongTexts: true }));
  await openEntry(phone, 1);
  await getEntryInput(phone).pressSequentially('Well. ');
  await page.getByText('Draft kept').waitFor();
  await captureScreen(page, 'journal-editor-too-long', { scrollFraction: 0 });
});

test('journal search', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await phone.navigate('JournalSearch');
  await captureScreen(page, 'journal-search-start');
  await page.getByRole('textbox').fill('cafe arun');
  await captureScreen(page, 'journal-search');
  await page.getByRole('textbox').fill('submarine');
  await captureScreen(page, 'journal-search-no-match');
});

test('chapter story', async ({ phone, page }) => {
  await openFirstStory(phone, await createMember());
  await captureScreen(page, 'story');
  await captureScreen(page, 'story-days', { scrollFraction: 0.05 });
  await captureScreen(page, 'story-end', { scrollFraction: 1 });
  await printStory(phone, 'story');
});

test('chapter story with the longest texts', async ({ phone, page }) => {
  await openFirstStory(phone, await createMember({ hasLongTexts: true, chapterDay: 1 }));
  await captureScreen(page, 'story-long');
  await printStory(phone, 'story-long');
});

test('chapter story with emoji, right-to-left text and HTML', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember({ chapterDay: 3 }));
  for (const [index, body] of LONGEST_BODIES.entries()) await writeEntry(phone, body, index);
  await phone.openTab('Journal');
  await captureScreen(page, 'journal-scripts', { scrollFraction: 1 });
  await phone.pressButton('Read this chapter as a story');
  await printStory(phone, 'story-scripts');
});

test('journal entry changed on another phone', async ({ phone, page }) => {
  const member = await createEmptyMember();
  await writeEntryRemotely(member, { deviceId: 'a', body: 'I was tired of waiting.' });
  await phone.launch(member);
  await openEntry(phone);
  await phone.setOffline(true);
  await writeEntryRemotely(member, { deviceId: 'a', body: 'I was tired of waiting for Monday.' });
  await phone.setOffline(false);
  await page.getByText('Changed on another phone').waitFor();
  await captureScreen(page, 'journal-editor-newer-version');
});

test('journal card and evening reminder', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await captureScreen(page, 'journal-card', { scrollFraction: 0.6 });
  await writeEntry(phone, 'Walk up Pen-y-ghent with the boys.');
  await captureScreen(page, 'journal-card-written', { scrollFraction: 0.6 });
  await phone.navigate('Reminders');
  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await captureScreen(page, 'journal-reminder');
});
