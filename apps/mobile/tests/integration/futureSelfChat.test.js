import { screen, userEvent } from '@testing-library/react-native';
import {
  buildExchange,
  giveConsent,
  renderChat,
  renderFutureSelf,
  STATUS,
  typeMessage,
} from '../support/futureSelf';
import { buildHabitRecord } from '../support/records';
import { advanceTime, launchApp, navigateTo, pressButton } from '../support/renderApp';
import { setUpReplySocketServer } from '../support/replySocketServer';

const QUESTION = 'How do I rest?';
const UNAVAILABLE_TEXT = 'Future Self is unavailable, try again';
const DONE = { type: 'done', sources: [] };
const UNAVAILABLE = { type: 'error', code: 'FUTURE_SELF_UNAVAILABLE' };

const server = setUpReplySocketServer();

function buildDelta(text) {
  return { type: 'delta', text };
}

function openChat(options) {
  return renderChat({ services: { apiUrl: server.getApiUrl() }, ...options });
}

async function askQuestion(options) {
  const services = await openChat(options);
  typeMessage(` ${QUESTION}\n`);
  await pressButton('Send');
  return { services, ...(await server.acceptMessage()) };
}

test('sends the token in a frame, never in the URL, and then the trimmed message', async () => {
  const { url, frames } = await askQuestion();

  expect(url).toBe('/future-self/socket');
  expect(frames).toEqual([
    { type: 'auth', token: 'token-1' },
    { type: 'message', id: expect.any(String), text: QUESTION, timeZone: 'UTC' },
  ]);
});

test('sends a starter question when it is tapped', async () => {
  await openChat();

  await pressButton('What did I write yesterday?');

  expect((await server.acceptMessage()).message.text).toBe('What did I write yesterday?');
});

test('shows the deltas before the reply is done', async () => {
  const { sendFrames } = await askQuestion();

  await sendFrames(buildDelta('Sleep'), buildDelta(' first'));

  expect(screen.getByText('Sleep first')).toBeOnTheScreen();
});

test('opens a source when it is tapped', async () => {
  const { services, sendFrames } = await askQuestion();
  const sources = [{ title: 'Sleep', url: 'https://www.example.com/sleep' }];
  await sendFrames({ type: 'searching' }, buildDelta('Sleep first.'), { type: 'done', sources });

  await userEvent.press(screen.getByRole('link', { name: 'Sleep, example.com' }));

  expect(services.links.openWebPage).toHaveBeenCalledWith('https://www.example.com/sleep');
});

test('updates the messages left after a reply', async () => {
  const fetchStatus = jest.fn().mockReturnValue(STATUS);
  const { sendFrames } = await askQuestion({ routes: { 'GET /future-self': fetchStatus } });
  fetchStatus.mockReturnValue({ ...STATUS, messagesLeft: 47 });

  await sendFrames(buildDelta('Sleep first.'), DONE);

  expect(await screen.findByText(/47 messages left today/)).toBeOnTheScreen();
});

test('Stop keeps the text so far and marks the reply as stopped', async () => {
  const { sendFrames, waitForFrame } = await askQuestion();
  await sendFrames(buildDelta('Sleep'));

  await pressButton('Stop');
  await waitForFrame('stop');
  await sendFrames(DONE);

  expect(screen.getByText('Sleep')).toBeOnTheScreen();
  expect(screen.getByText('Stopped')).toBeOnTheScreen();
});

test('the history cannot be cleared during a reply', async () => {
  await askQuestion();

  await pressButton('Conversation options');

  expect(screen.getByRole('button', { name: 'Clear history' })).toBeDisabled();
});

test('Stop sharing stops the reply in progress', async () => {
  const { frames, waitForFrame } = await askQuestion();
  await pressButton('Conversation options');

  await pressButton(/^Stop sharing/);
  await waitForFrame('stop');

  expect(frames.at(-1)).toEqual({ type: 'stop' });
});

test('is still waiting after 29 seconds of silence', async () => {
  await askQuestion();

  await advanceTime(29_000);

  expect(screen.getByRole('progressbar', { name: 'Thinking back' })).toBeOnTheScreen();
});

test('reports 30 seconds of silence as unavailable and keeps the message', async () => {
  await askQuestion();

  await advanceTime(30_000);

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('Retry sends the kept message again, after a relaunch too', async () => {
  const { services, message, sendFrames } = await askQuestion();
  await sendFrames(UNAVAILABLE);
  screen.unmount();
  await launchApp(services);
  await navigateTo('FutureSelf');
  await screen.findByText(UNAVAILABLE_TEXT);

  await pressButton('Retry');

  expect((await server.acceptMessage()).message).toEqual(message);
});

test('Remove discards an unanswered message', async () => {
  const { sendFrames } = await askQuestion();
  await sendFrames(UNAVAILABLE);

  await pressButton('Remove');

  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

test('reconnects with the same message and shows the whole reply once', async () => {
  const { message, sendFrames } = await askQuestion();
  await sendFrames(buildDelta('Sleep'));

  await server.dropConnections();
  await advanceTime(500);
  const nextConnection = await server.acceptMessage();
  await nextConnection.sendFrames(buildDelta('Sleep first.'), DONE);

  expect(nextConnection.message).toEqual(message);
  expect(screen.getByText('Sleep first.')).toBeOnTheScreen();
});

test('a reply carries on while the chat is closed', async () => {
  const { sendFrames } = await askQuestion();
  await pressButton('Back');
  await sendFrames(buildDelta('Sleep first'));

  await navigateTo('FutureSelf');

  expect(screen.getByText('Sleep first')).toBeOnTheScreen();
});

test('replaces a failed message with the reply that the server stored for it', async () => {
  const exchanges = [];
  const { message } = await askQuestion({ exchanges });
  await advanceTime(30_000);
  await pressButton('Back');
  exchanges.push(buildExchange({ id: message.id, question: QUESTION, reply: 'Sleep first.' }));

  await navigateTo('FutureSelf');

  expect(await screen.findByText('Sleep first.')).toBeOnTheScreen();
  expect(screen.queryByText(UNAVAILABLE_TEXT)).not.toBeOnTheScreen();
});

test('holds the message back when pending edits cannot be synced first', async () => {
  await renderFutureSelf({
    screen: null,
    records: [buildHabitRecord()],
    services: { apiUrl: server.getApiUrl() },
  });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Read' }));
  await navigateTo('FutureSelf');
  await giveConsent();

  await pressButton('What did I write yesterday?');

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});
