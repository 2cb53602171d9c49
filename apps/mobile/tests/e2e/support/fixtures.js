import { test as baseTest, expect } from '@playwright/test';
import { API_URL, createPhone } from './phone';

// Chromium logs this for each refused or aborted request, which tests provoke on purpose.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource|^WebSocket connection to/;

async function sendRequest({ method, path, token, body }) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/**
 * Creates a private copy of a demo member. `overrides` are the fields of the API's demo profiles, and
 * `profile` names one. Resolves to `{ user, token, request(method, path, body) }`.
 */
export async function createMember(overrides) {
  const session = await sendRequest({
    method: 'POST',
    path: '/dev/members',
    body: { timeZone: 'UTC', ...overrides },
  });
  return {
    ...session,
    request: (method, path, body) => sendRequest({ method, path, token: session.token, body }),
  };
}

/** Creates a member on day 1 of Chapter 1 with no other records. */
export function createEmptyMember(overrides) {
  return createMember({ closedChapterCount: 0, chapterDay: 1, seeders: [], ...overrides });
}

export async function fetchEmailCode(email) {
  const path = `/dev/codes?email=${encodeURIComponent(email)}`;
  return (await sendRequest({ method: 'GET', path })).code;
}

/** Provides a phone and fails the test if its page logs an error. */
async function providePhone(page, provide) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text()))
      errors.push(message.text());
  });
  await provide(createPhone(page));
  expect(errors).toEqual([]);
}

export const test = baseTest.extend({
  phone: ({ page }, provide) => providePhone(page, provide),

  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
