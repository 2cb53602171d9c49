import { screen, userEvent, act } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import {
  buildPage,
  buildPost,
  OTHER_AUTHOR,
  OWN_AUTHOR,
  pressAndSettle,
  renderFeed,
} from '../support/community';
import { respondWithError } from '../support/httpAdapter';
import { renderApp } from '../support/renderApp';

async function renderPost(routes) {
  const services = await renderFeed({
    routes: {
      'GET /posts/post-1': () => buildPost(),
      'GET /posts/post-1/comments': () => buildPage([]),
      ...routes,
    },
  });
  await pressAndSettle('Back at it.');
  return services;
}

async function sendComment(text) {
  await userEvent.paste(screen.getByLabelText('Add a comment'), text);
  await pressAndSettle('Send');
}

test("a post shows its author's level, its Pocket and its age", async () => {
  await renderFeed({ posts: [buildPost({ pocket: { id: 'pocket-1', name: 'Leeds Pocket' } })] });

  expect(screen.getByText('Level 3 · Leeds Pocket · 2h')).toBeOnTheScreen();
});

test("a deleted account's post is shown as by a former member", async () => {
  await renderFeed({ posts: [buildPost({ author: null })] });

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test('a like shows before the server has answered', async () => {
  await renderFeed({ routes: { 'PUT /posts/post-1/like': () => new Promise(() => {}) } });

  await pressAndSettle('Like, 2 likes');

  expect(screen.getByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
});

test('a failed like is undone', async () => {
  await renderFeed();

  await pressAndSettle('Like, 2 likes');

  expect(screen.getByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
});

test('an unlike waits for the pending like', async () => {
  const unlikePost = jest.fn();
  await renderFeed({
    routes: {
      'PUT /posts/post-1/like': () => new Promise(() => {}),
      'DELETE /posts/post-1/like': unlikePost,
    },
  });

  await pressAndSettle('Like, 2 likes');
  await pressAndSettle('Unlike, 3 likes');

  expect(screen.getByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
  expect(unlikePost).not.toHaveBeenCalled();
});

test('offline, the loaded feed stays with its actions disabled', async () => {
  await renderFeed();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Like, 2 likes' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('deleting an own post removes it from the feed', async () => {
  await renderFeed({
    posts: [buildPost({ author: OWN_AUTHOR })],
    routes: { 'DELETE /posts/post-1': () => {} },
  });

  await pressAndSettle('Options for post by Marcus R.');
  await pressAndSettle('Delete post');

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

test('a report sends the typed reason', async () => {
  const reportPost = jest.fn();
  await renderFeed({ routes: { 'POST /posts/post-1/reports': reportPost } });
  await pressAndSettle('Options for post by Jon K.');
  await pressAndSettle('Report post');

  await userEvent.press(screen.getByRole('radio', { name: 'Something else' }));
  await userEvent.paste(screen.getByLabelText('What’s wrong?'), 'Shares my address');
  await pressAndSettle('Send report');

  expect(reportPost).toHaveBeenCalledWith({ body: { reason: 'Shares my address' } });
});

test("an author's card shows his chapter and day", async () => {
  const member = {
    ...OTHER_AUTHOR,
    chapter: { number: 4, startDate: '2027-03-06' },
    isBlocked: false,
  };
  await renderFeed({ routes: { 'GET /members/user-2': () => member } });

  await pressAndSettle('Jon K., Level 3, 2h');

  expect(screen.getByText('Chapter 4')).toBeOnTheScreen();
  expect(screen.getByText('Day 5/90')).toBeOnTheScreen();
});

test('a refused comment keeps its text and shows the reason', async () => {
  await renderPost({ 'POST /posts/post-1/comments': respondWithError(403, 'SUSPENDED') });

  await sendComment('Keep going');

  expect(screen.getByText(/^You’re suspended from the community/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Keep going');
});

test('sending a failed comment again reuses its id', async () => {
  const createComment = jest.fn(respondWithError(503, 'UNKNOWN'));
  await renderPost({ 'POST /posts/post-1/comments': createComment });
  await sendComment('Keep going');

  await pressAndSettle('Send');

  const [[firstRequest], [secondRequest]] = createComment.mock.calls;
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('opening a post that was deleted meanwhile says so', async () => {
  await renderPost({ 'GET /posts/post-1': respondWithError(404, 'POST_NOT_FOUND') });

  expect(screen.getByText('This post isn’t available')).toBeOnTheScreen();
});

test('a post that turns out to be deleted leaves the feed', async () => {
  await renderPost({ 'GET /posts/post-1': respondWithError(404, 'POST_NOT_FOUND') });

  await pressAndSettle('Go back');

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

test('the feed takes the current counts of an opened post', async () => {
  await renderPost({ 'GET /posts/post-1': () => buildPost({ likeCount: 5 }) });

  await pressAndSettle('Back');

  expect(screen.getByRole('button', { name: 'Like, 5 likes' })).toBeOnTheScreen();
});

test('staff lift a suspension', async () => {
  const member = { ...OTHER_AUTHOR, suspendedAt: '2027-03-01T08:00:00.000Z' };
  const listSuspensions = jest.fn(() => buildPage([])).mockReturnValueOnce(buildPage([member]));
  const liftSuspension = jest.fn();
  await renderApp({
    screen: 'ReviewQueue',
    routes: {
      'GET /admin/suspensions': listSuspensions,
      'DELETE /admin/suspensions/user-2': liftSuspension,
    },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Suspended' }));

  await pressAndSettle('Lift the suspension of Jon K.');

  expect(liftSuspension).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Nobody is suspended')).toBeOnTheScreen();
});
