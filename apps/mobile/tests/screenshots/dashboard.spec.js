import { randomUUID } from 'node:crypto';
import { createEmptyMember, createMember, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

const PROFILES = {
  'day-34': {},
  'day-90': { chapterDay: 90, habitCount: 3 },
  'day-94': { chapterDay: 94, habitCount: 3 },
  'starts-tomorrow': { chapterDay: 0 },
  'long-texts': { hasLongTexts: true, chapterDay: 94, closedChapterCount: 11 },
  'day-1': { closedChapterCount: 0, chapterDay: 1, seeders: [] },
};

for (const [name, profile] of Object.entries(PROFILES)) {
  test(`dashboard: ${name}`, async ({ phone, page }) => {
    await phone.launch(await createMember(profile));
    await captureScreen(page, `dashboard-${name}`);
    await captureScreen(page, `dashboard-${name}-end`, { scrollFraction: 1 });
  });
}

test('dashboard: yesterday’s habits', async ({ phone, page }) => {
  const member = await createMember({ habitCount: 4 });
  await page.clock.install({ time: Date.now() + 86_400_000 });
  await phone.launch(member);
  await captureScreen(page, 'dashboard-yesterday', { scrollFraction: 0.45 });
});

test('dashboard: all done while offline', async ({ phone, page }) => {
  await phone.launch(await createMember({ habitCount: 3 }));
  await phone.setOffline(true);
  await page.getByRole('checkbox', { name: 'Plan tomorrow' }).click();
  await captureScreen(page, 'dashboard-celebration');
  await expect(page.getByText('Day complete')).toBeHidden();
  await captureScreen(page, 'dashboard-all-done-offline');
});

test('dashboard: rest day', async ({ phone, page }) => {
  const member = await createEmptyMember({ chapterDay: 3 });
  const habit = { id: randomUUID(), name: 'Long run', days: [(new Date().getUTCDay() + 1) % 7] };
  const mutation = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    timeZone: 'UTC',
    changes: [{ type: 'habit', data: habit }],
  };
  await member.request('POST', '/sync', { cursor: 0, deviceId: 'setup', mutations: [mutation] });
  await phone.launch(member);
  await captureScreen(page, 'dashboard-rest-day');
});

for (const name of ['day-34', 'long-texts', 'day-1']) {
  test(`weekly review and milestones: ${name}`, async ({ phone, page }) => {
    await phone.launch(await createMember(PROFILES[name]));
    await phone.navigate('WeeklyReview');
    await captureScreen(page, `weekly-review-${name}`);
    await captureScreen(page, `weekly-review-${name}-end`, { scrollFraction: 1 });
    await phone.navigate('Milestones');
    await captureScreen(page, `milestones-${name}`);
  });
}
