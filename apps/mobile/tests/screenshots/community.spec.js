import { randomUUID } from 'node:crypto';
import { addPhoto, createPost } from '../e2e/support/community';
import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/phone';
import { captureScreen } from './capture';

const EMPTY_PAGE = { items: [], nextCursor: null };
const EMPTY_LEADERBOARD = { entries: [], currentUserEntry: null };
const LONG_TEXT = 'I said I would, so I did, even though nobody would have known. '.repeat(32);

// The tests share one feed, so they run in order.
test.describe.configure({ mode: 'default' });

async function openCommunity(phone, overrides) {
  const member = await createMember({ seeders: ['habits', 'pockets'], ...overrides });
  await phone.launch(member);
  await phone.openTab('Community');
}

function replaceResponse(page, path, json) {
  return page.route(`${API_URL}${path}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
}

test('feed and post', async ({ phone, page }) => {
  await openCommunity(phone);
  await page.getByRole('img', { name: 'Photo in this post' }).waitFor();
  await captureScreen(page, 'community-feed');
  await page.getByRole('button', { name: /^Tunde O\./ }).click();
  await page.getByRole('button', { name: 'Block Tunde O.' }).waitFor();
  await captureScreen(page, 'community-member');
  await phone.pressButton('Close');
  await page.getByRole('button', { name: /^Broke a 19-day streak/ }).click();
  await page.getByText('Never miss twice').waitFor();
  await captureScreen(page, 'community-post');
  await phone.pressButton('Back');
  await phone.setOffline(true);
  await captureScreen(page, 'community-feed-offline');
});

test('reporting and blocking', async ({ phone, page }) => {
  await openCommunity(phone);
  await phone.pressButton('Options for post by Jon K.');
  await captureScreen(page, 'community-post-menu');
  await phone.pressButton('Report post');
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await captureScreen(page, 'community-report');
  await phone.pressButton('Close');
  await phone.pressButton('Options for post by Jon K.');
  await phone.pressButton('Block Jon K.');
  await phone.pressButton('Block');
  await phone.navigate('BlockedMembers');
  await page.getByRole('button', { name: 'Unblock Jon K.' }).waitFor();
  await captureScreen(page, 'blocked-members');
  await phone.pressButton('Unblock Jon K.');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'blocked-members-empty');
});

test('composer and draft', async ({ phone, page }) => {
  await openCommunity(phone);
  await phone.pressButton('Post');
  await captureScreen(page, 'community-guidelines');
  await phone.pressButton('I agree');
  await captureScreen(page, 'community-compose');
  await page.getByLabel('Your post').fill('Day 34. Read every day of this chapter so far.');
  await addPhoto(phone);
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await phone.pressButton('Post');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'community-compose-failed');
  await phone.pressButton('Close');
  await captureScreen(page, 'community-draft');
});

test('leaderboards', async ({ phone, page }) => {
  await openCommunity(phone);
  await phone.openTab('Leaderboards');
  await page.getByRole('button', { name: /^1st, / }).waitFor();
  await captureScreen(page, 'leaderboard-week');
  await page.getByRole('radio', { name: 'This quarter' }).click();
  await page.getByRole('button', { name: /^1st, / }).waitFor();
  await captureScreen(page, 'leaderboard-quarter-end', { scrollFraction: 1 });
  await page.getByRole('button', { name: 'Leaderboard settings' }).click();
  await captureScreen(page, 'leaderboard-settings');
});

test('empty feed, leaderboard and review queue', async ({ phone, page }) => {
  await replaceResponse(page, '/posts', EMPTY_PAGE);
  await replaceResponse(page, '/leaderboard?*', EMPTY_LEADERBOARD);
  await replaceResponse(page, '/admin/review-cases', EMPTY_PAGE);
  await openCommunity(phone, { role: 'staff', seeders: [] });
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'community-feed-empty');
  await phone.openTab('Leaderboards');
  await captureScreen(page, 'leaderboard-empty');
  await phone.navigate('ReviewQueue');
  await page.getByText('All clear').waitFor();
  await captureScreen(page, 'review-queue-empty');
});

test('loading and failed feed', async ({ phone, page }) => {
  await page.route(`${API_URL}/posts`, () => {});
  await openCommunity(phone, { seeders: [] });
  await captureScreen(page, 'community-feed-loading');
  await page.route(`${API_URL}/posts`, (route) => route.abort());
  await phone.relaunch();
  await phone.openTab('Community');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'community-feed-error');
});

test('review queue', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember({ role: 'staff' }));
  await phone.navigate('ReviewQueue');
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await captureScreen(page, 'review-queue');
  await page.getByRole('button', { name: 'Suspend the author' }).first().click();
  await phone.pressButton('Suspend');
  await page.getByText('Author suspended').first().waitFor();
  await phone.openTab('Suspended');
  await page.getByText(/^Since /).waitFor();
  await captureScreen(page, 'review-queue-suspended');
  await phone.pressButton('Lift the suspension of Rick Z.');
  await page.getByText('Nobody is suspended').waitFor();
});

test('longest post, comment and name', async ({ phone, page }) => {
  const member = await createMember({ hasLongTexts: true, habitCount: 12, seeders: ['habits'] });
  const post = await createPost(member, LONG_TEXT.slice(0, 2000));
  await member.request('POST', `/posts/${post.id}/comments`, {
    id: randomUUID(),
    body: LONG_TEXT.slice(0, 1000),
  });
  await openCommunity(phone);
  await page.getByText('Read more').waitFor();
  await captureScreen(page, 'community-feed-long');
  await page.getByText('Read more').click();
  await page.getByLabel('Add a comment').waitFor();
  await captureScreen(page, 'community-post-long', { scrollFraction: 0.7 });
  await phone.pressButton('Back');
  await phone.openTab('Leaderboards');
  await captureScreen(page, 'leaderboard-long');
  await member.request('DELETE', `/posts/${post.id}`);
});
