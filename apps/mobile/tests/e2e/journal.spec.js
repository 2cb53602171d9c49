import { createEmptyMember, expect, test } from './support/fixtures';
import {
  exportStoryHtml,
  getEntryInput,
  LONGEST_BODIES,
  openEntry,
  writeEntry,
  writeEntryRemotely,
} from './support/journal';
import { fetchRecordData } from './support/serverRecords';

const KEYBOARD_HEIGHT = 280;

function waitForRecordCount(member, type, count) {
  return expect.poll(() => fetchRecordData(member, type)).toHaveLength(count);
}

test('acceptance 3: a missed day opens with that day’s prompt', async ({ phone, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T09:00:00Z') });
  await phone.launch(await createEmptyMember({ today: '2027-03-10', chapterDay: 6 }));
  await phone.openTab('Journal');

  await page.getByRole('button', { name: '7 March, missed' }).click();

  await expect(page.getByText('Chapter 1 · Day 3')).toBeVisible();
  await expect(
    page.getByRole('heading', {
      name: 'Which part of your life is going better than you give it credit for?',
    }),
  ).toBeVisible();
});

test('writing from two offline phones ends up in one entry', async ({ phone, secondPhone }) => {
  const member = await createEmptyMember();
  await writeEntryRemotely(member, { deviceId: 'old-phone', body: 'Ran' });
  await Promise.all([phone.launch(member), secondPhone.launch(member)]);
  await Promise.all([phone.setOffline(true), secondPhone.setOffline(true)]);
  await writeEntry(phone, 'Ran\nCalled Dad');
  await writeEntry(secondPhone, 'Ran\nRead');
  await secondPhone.setOffline(false);
  await expect
    .poll(() => fetchRecordData(member, 'journalEntry'))
    .toMatchObject([{ body: 'Ran\nRead' }]);
  await phone.setOffline(false);

  await phone.openTab('Journal');
  await phone.page.getByRole('button', { name: 'Written on two phones' }).click();
  await phone.pressButton('Add to entry');

  await waitForRecordCount(member, 'journalConflict', 0);
  expect(await fetchRecordData(member, 'journalEntry')).toMatchObject([
    { body: 'Ran\nRead\n\nCalled Dad' },
  ]);
});

test('20,000 characters of emoji, right-to-left text and HTML print unchanged on a second phone', async ({
  phone,
  secondPhone,
  context,
}) => {
  const member = await createEmptyMember({ chapterDay: 3 });
  await phone.launch(member);
  for (const [index, body] of LONGEST_BODIES.entries()) await writeEntry(phone, body, 2 - index);
  await waitForRecordCount(member, 'journalEntry', 3);

  await secondPhone.launch(member);
  await secondPhone.openTab('Journal');
  await secondPhone.pressButton('Read this chapter as a story');
  const printPage = await context.newPage();
  await printPage.setContent(await exportStoryHtml(secondPhone));

  expect(await printPage.getByRole('article').getByRole('paragraph').allTextContents()).toEqual(
    LONGEST_BODIES,
  );
});

// The preview has no keyboard, so the window shrinks to the space that one would leave.
test('the last of 200 lines can be typed in the space above a keyboard', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  const member = await createEmptyMember();
  await writeEntryRemotely(member, { deviceId: 'old-phone', body: 'Line\n'.repeat(199) });
  await phone.launch(member);
  await openEntry(phone);

  await getEntryInput(phone).press('ControlOrMeta+End');
  await page.keyboard.type('Last');

  const inputBox = await getEntryInput(phone).boundingBox();
  const counterBox = await page.getByText('200 words', { exact: true }).boundingBox();
  expect(inputBox.y + inputBox.height).toBeLessThan(counterBox.y);
});
