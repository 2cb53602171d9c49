import {
  closeFirstChapterRemotely,
  completeClosingSteps,
  launchChapters,
} from './support/chapters';
import { createEmptyMember, expect, test } from './support/fixtures';
import { fetchRecords } from './support/habits';

const DAY_MS = 86_400_000;

test('closing the fourth full chapter grants the free year', async ({ phone, page }) => {
  const member = await createEmptyMember({ closedChapterCount: 3, chapterDay: 90 });
  await launchChapters(phone, member);
  await phone.pressButton('Close chapter');
  await completeClosingSteps(phone);

  await phone.pressButton('Close Chapter 4');

  await expect(
    page.getByRole('heading', { name: 'You’ve earned a free year of Premium' }),
  ).toBeVisible();
  const { premiumUntil } = await member.request('GET', '/me');
  expect((Date.parse(premiumUntil) - Date.now()) / DAY_MS).toBeCloseTo(365, 1);
});

test('a chapter closed early does not count, and the next starts tomorrow', async ({
  phone,
  page,
}) => {
  await launchChapters(phone, await createEmptyMember({ chapterDay: 89 }));
  await phone.pressButton('Close chapter early');
  await phone.pressButton('Close it early');
  await completeClosingSteps(phone);

  await phone.pressButton('Close Chapter 1');
  await phone.pressButton('Done');

  await expect(page.getByText('Today still belongs to Chapter 1')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Free year: 0 of 4' })).toBeVisible();
});

test('after a closing on another phone, this phone’s intention can replace the stored one', async ({
  phone,
  page,
}) => {
  const member = await createEmptyMember({ chapterDay: 90 });
  await launchChapters(phone, member);
  await phone.pressButton('Close chapter');
  await completeClosingSteps(phone);
  await closeFirstChapterRemotely(member);
  await phone.pressButton('Close Chapter 1');

  await phone.pressButton('Use this intention');
  await phone.pressButton('Save intention');
  await phone.pressButton('Done');

  await expect(page.getByRole('heading', { name: 'Run a marathon' })).toBeVisible();
  expect(await fetchRecords(member, 'chapter')).toMatchObject([
    { number: 1, rating: 3 },
    { number: 2, intention: 'Run a marathon' },
  ]);
});
