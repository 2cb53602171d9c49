import { range } from 'es-toolkit';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { launchHabitsTab, launchWithHabits, openHabit } from '../e2e/support/habits';
import { captureScreen } from './capture';

const TOMORROW_WEEKDAY = (new Date().getUTCDay() + 1) % 7;

test('habits, detail and editor', async ({ phone, page }) => {
  await launchHabitsTab(phone, await createMember());
  await captureScreen(page, 'habits');
  await openHabit(phone, 'No phone at dinner');
  await captureScreen(page, 'habit-detail');
  await captureScreen(page, 'habit-detail-end', { scrollFraction: 1 });
  await phone.pressButton('Edit habit');
  await captureScreen(page, 'habit-editor');
  await page.getByRole('radio', { name: 'New focus area' }).click();
  await captureScreen(page, 'habit-editor-end', { scrollFraction: 1 });
});

test('habits menu and reordering', async ({ phone, page }) => {
  await launchHabitsTab(phone, await createMember());
  await phone.pressButton('Manage habits');
  await captureScreen(page, 'habits-menu');
  await page.getByRole('button', { name: 'Reorder habits' }).click();
  await captureScreen(page, 'habits-reorder');
  await phone.navigate('ArchivedHabits');
  await captureScreen(page, 'habits-archived-empty');
});

test('habits with the longest texts', async ({ phone, page }) => {
  await launchHabitsTab(phone, await createMember({ hasLongTexts: true }));
  await captureScreen(page, 'habits-long');
  await openHabit(phone, 'No phone at dinner');
  await captureScreen(page, 'habit-detail-long');
  await phone.pressButton('Edit habit');
  await captureScreen(page, 'habit-editor-long');
});

test('no habits, offline', async ({ phone, page }) => {
  await launchHabitsTab(phone, await createEmptyMember());
  await phone.setOffline(true);
  await captureScreen(page, 'habits-empty');
  await page.evaluate(() => (window.daystone.services.notifications.permission = 'denied'));
  await phone.pressButton('Create my own');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await phone.pressButton('Save habit');
  await captureScreen(page, 'habit-editor-invalid');
  await phone.navigate('HabitDetail', { habitId: 'deleted' });
  await captureScreen(page, 'habit-not-found');
});

test('rest day with paused and archived habits', async ({ phone, page }) => {
  await launchWithHabits(phone, [
    { name: 'Long run', icon: 'walk', days: [TOMORROW_WEEKDAY] },
    { name: 'Train 45 minutes', icon: 'barbell', paused: true },
    { name: 'Cold shower', icon: 'water', archived: true },
  ]);
  await captureScreen(page, 'habits-rest-day');
  await openHabit(phone, 'Train 45 minutes');
  await captureScreen(page, 'habit-detail-paused');
  await captureScreen(page, 'habit-detail-paused-end', { scrollFraction: 1 });
  await phone.navigate('ArchivedHabits');
  await captureScreen(page, 'habits-archived');
});

test('habit limit', async ({ phone, page }) => {
  await launchWithHabits(
    phone,
    range(1, 21).map((number) => ({ name: `Habit ${number}` })),
  );
  await captureScreen(page, 'habits-limit', { scrollFraction: 1 });
  await phone.pressButton('Add habit');
  await captureScreen(page, 'habit-editor-limit');
});
