import { createEmptyMember, expect, test } from './support/fixtures';
import { fetchRecords, launchHabitsTab, launchWithHabits, openHabit } from './support/habits';

function clickCheckbox({ page }, name) {
  return page.getByRole('checkbox', { name }).click();
}

async function fetchXpTotal(member) {
  return (await member.request('GET', '/me')).xpTotal;
}

test('acceptance 2: a check awards 10 XP and a streak of 1, and removing it returns to 0 XP', async ({
  phone,
  page,
}) => {
  const member = await launchWithHabits(phone, [{ name: 'Read' }]);

  await clickCheckbox(phone, 'Read, today');

  await expect(page.getByText('Level 1 · 10 XP')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read, 1-day streak' })).toBeVisible();
  await expect.poll(() => fetchXpTotal(member)).toBe(10);

  await clickCheckbox(phone, 'Read, today');

  await expect(page.getByText('Level 1 · 0 XP')).toBeVisible();
  await expect.poll(() => fetchXpTotal(member)).toBe(0);
});

test('a second phone shows the XP, streak and chapter of a habit added and checked offline', async ({
  phone,
  page,
  secondPhone,
}) => {
  const member = await createEmptyMember({ chapterDay: 12 });
  await launchHabitsTab(phone, member);
  await phone.setOffline(true);
  await phone.pressButton('Add Read 10 pages, Every day');
  await page.getByRole('checkbox').nth(1).click();
  await clickCheckbox(phone, 'Read 10 pages, today');
  await phone.setOffline(false);
  await expect.poll(() => fetchXpTotal(member)).toBe(20);

  await secondPhone.launch(member);

  await expect(
    secondPhone.page.getByRole('button', { name: 'Chapter 1, Day 12/90' }),
  ).toBeVisible();
  await secondPhone.openTab('Habits');
  await expect(secondPhone.page.getByText('Level 1 · 20 XP')).toBeVisible();
  await expect(
    secondPhone.page.getByRole('button', { name: 'Read 10 pages, 2-day streak' }),
  ).toBeVisible();
});

test('the server stores a new habit with its reminder and new focus area', async ({
  phone,
  page,
}) => {
  const member = await createEmptyMember();
  await launchHabitsTab(phone, member);
  await phone.pressButton('Create my own');
  await page.getByRole('textbox', { name: 'Name' }).fill('Stretch');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByLabel('Time', { exact: true }).fill('06:45');
  await page.getByRole('radio', { name: 'New focus area' }).click();
  await page.getByRole('textbox', { name: 'Focus area name' }).fill('Health');

  await phone.pressButton('Save habit');

  await expect.poll(() => fetchRecords(member, 'focusArea')).toMatchObject([{ name: 'Health' }]);
  const [focusArea] = await fetchRecords(member, 'focusArea');
  expect(await fetchRecords(member, 'habit')).toMatchObject([
    { name: 'Stretch', reminderTime: '06:45', focusAreaId: focusArea.id },
  ]);
});

test('a habit whose only check was removed can be deleted', async ({ phone, page }) => {
  const member = await launchWithHabits(phone, [{ name: 'Read' }]);
  await clickCheckbox(phone, 'Read, today');
  await clickCheckbox(phone, 'Read, today');
  await openHabit(phone, 'Read');

  await page.getByRole('button', { name: /^Delete/ }).click();
  await phone.pressButton('Delete');

  await expect(page.getByRole('heading', { name: 'Add your first habit' })).toBeVisible();
  await expect.poll(() => fetchRecords(member, 'habit')).toEqual([]);
});
