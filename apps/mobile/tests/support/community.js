import { screen, userEvent } from '@testing-library/react-native';
import { TODAY, USER_ID } from './records';
import { advanceTime, renderApp } from './renderApp';

export const OTHER_AUTHOR = { id: 'user-2', displayName: 'Jon K.', level: 3 };
export const OWN_AUTHOR = { id: USER_ID, displayName: 'Marcus R.', level: 1 };

export function buildPost(overrides) {
  return {
    id: 'post-1',
    body: 'Back at it.',
    createdAt: `${TODAY}T07:00:00.000Z`,
    author: OTHER_AUTHOR,
    pocket: null,
    image: null,
    likeCount: 2,
    commentCount: 0,
    isLiked: false,
    ...overrides,
  };
}

export function buildPage(items) {
  return { items, nextCursor: null };
}

export async function renderFeed({ posts = [buildPost()], routes, ...options } = {}) {
  const services = await renderApp({
    screen: 'Tabs',
    params: { screen: 'Community' },
    routes: { 'GET /posts': () => buildPage(posts), ...routes },
    ...options,
  });
  await advanceTime(100);
  return services;
}

/** Waits for a button, presses it, and lets the requests and renders that it causes complete. */
export async function pressAndSettle(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}
