import { addPhoto, createPost, writeFirstPost } from './support/community';
import { createEmptyMember, createMember, expect, test } from './support/fixtures';
import { API_URL } from './support/phone';

/** All tests share one feed, so each post has its own text. */
function buildBody() {
  return `Kept my word ${Date.now()} times, worker ${test.info().workerIndex}`;
}

async function createOtherPost() {
  return createPost(await createEmptyMember({ displayName: 'Ben H.' }), buildBody());
}

async function openFeed(phone) {
  const member = await createEmptyMember();
  await phone.launch(member);
  await phone.openTab('Community');
  return member;
}

function getPostCard(page, body) {
  return page.getByRole('article').filter({ hasText: body });
}

test('acceptance 11: an offline check syncs on reconnect and updates the leaderboard', async ({
  phone,
  page,
}) => {
  await phone.launch(
    await createMember({ closedChapterCount: 0, chapterDay: 1, seeders: ['habits'] }),
  );
  await phone.openTab('Community');
  await phone.openTab('Leaderboards');
  const ownRank = page.getByRole('button', { name: 'Leaderboard settings' });
  await expect(ownRank).toHaveAccessibleName(/You, 20 XP/);
  await phone.setOffline(true);
  await phone.openTab('Dashboard');
  await page.getByRole('checkbox', { name: 'Plan tomorrow' }).click();
  await phone.openTab('Community');

  await phone.setOffline(false);

  await expect(ownRank).toHaveAccessibleName(/You, 30 XP/);
});

test('a post with a photo whose response was lost is retried after a relaunch and appears once', async ({
  phone,
  page,
}) => {
  const body = buildBody();
  const member = await openFeed(phone);
  await writeFirstPost(phone, body);
  await addPhoto(phone);
  await page.route(`${API_URL}/posts`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.pressButton('Post');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await phone.relaunch();
  await phone.openTab('Community');

  await phone.pressButton('Retry');

  await expect(page.getByText('Draft, not posted')).toBeHidden();
  await expect(getPostCard(page, body).getByRole('img')).toHaveJSProperty('naturalWidth', 1024);
  const { items } = await member.request('GET', '/posts');
  expect(items.filter((post) => post.body === body)).toHaveLength(1);
});

test('a like and a comment show in the feed after going back', async ({ phone, page }) => {
  const { body } = await createOtherPost();
  await openFeed(phone);
  await phone.pressButton(body);

  await phone.pressButton('Like, 0 likes');
  await page.getByLabel('Add a comment').fill('Well done.');
  await phone.pressButton('Send');
  await expect(page.getByLabel('Add a comment')).toBeEmpty();
  await phone.pressButton('Back');

  await expect(getPostCard(page, body).getByLabel('Unlike, 1 like')).toBeVisible();
  await expect(getPostCard(page, body).getByLabel('Comment, 1 comment')).toBeVisible();
});

test("a blocked member's post is hidden until he is unblocked", async ({ phone, page }) => {
  const card = getPostCard(page, (await createOtherPost()).body);
  await openFeed(phone);
  await card.getByLabel('Options for post').click();
  await phone.pressButton('Block Ben H.');
  await phone.pressButton('Block');
  await expect(page.getByText('Ben H. is blocked.')).toBeVisible();
  await expect(card).toBeHidden();

  await phone.navigate('BlockedMembers');
  await phone.pressButton('Unblock Ben H.');
  await phone.pressButton('Back');

  await expect(card).toBeVisible();
});

test('staff restore a post that three reports have hidden', async ({ phone, page }) => {
  const { id, body } = await createOtherPost();
  for (const reason of ['Spam', 'Selling', 'Abuse']) {
    await (await createEmptyMember()).request('POST', `/posts/${id}/reports`, { reason });
  }
  await phone.launch(await createEmptyMember({ role: 'staff' }));
  await phone.navigate('ReviewQueue');

  await getPostCard(page, body).getByRole('button', { name: 'Restore' }).click();
  await expect(getPostCard(page, body)).toBeHidden();
  await phone.pressButton('Back');
  await phone.openTab('Community');

  await expect(getPostCard(page, body)).toBeVisible();
});
