import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildExchange,
  renderChat,
  renderFutureSelf,
  STATUS,
  typeMessage,
} from '../support/futureSelf';
import { respondWithError } from '../support/httpAdapter';
import { buildUserRecord, TODAY } from '../support/records';
import { advanceTime, navigateTo, pressButton, renderApp } from '../support/renderApp';

async function reopenChat() {
  await pressButton('Back');
  await navigateTo('FutureSelf');
}

async function chooseMenuAction(name) {
  await pressButton('Conversation options');
  await pressButton(name);
  await advanceTime(0);
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

test('a free member sees the upgrade screen in place of the chat', async () => {
  await renderApp({ screen: 'FutureSelf' });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('names the recipient and offers no composer before consent', async () => {
  await renderFutureSelf();

  expect(await screen.findByText(/writes the replies: Acme AI/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('asks for consent again when the recipient changes', async () => {
  const fetchStatus = jest.fn().mockReturnValue(STATUS);
  await renderChat({ routes: { 'GET /future-self': fetchStatus } });
  fetchStatus.mockReturnValue({ ...STATUS, providerName: 'Other AI' });

  await reopenChat();

  expect(await screen.findByText(/writes the replies: Other AI/)).toBeOnTheScreen();
});

test('Stop sharing withdraws consent', async () => {
  await renderChat();

  await chooseMenuAction(/^Stop sharing/);

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
});

test('says so when the server has no model', async () => {
  await renderFutureSelf({
    routes: { 'GET /future-self': respondWithError(503, 'FUTURE_SELF_NOT_CONFIGURED') },
  });

  await advanceTime(2000);

  expect(screen.getByText(/isn’t switched on/)).toBeOnTheScreen();
});

test('refuses to send a message over 2,000 characters', async () => {
  await renderChat();

  typeMessage('a'.repeat(2003));

  expect(screen.getByText('Too long by 3 characters.')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('refuses to send when no messages are left', async () => {
  await renderChat({ routes: { 'GET /future-self': () => ({ ...STATUS, messagesLeft: 0 }) } });

  typeMessage('One more');

  expect(screen.getByText(/reset at midnight/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('reads the new quota at midnight', async () => {
  const fetchStatus = jest.fn().mockReturnValue({ ...STATUS, messagesLeft: 0 });
  await renderChat({ now: `${TODAY}T23:59:50`, routes: { 'GET /future-self': fetchStatus } });
  fetchStatus.mockReturnValue({ ...STATUS, messagesLeft: 50 });

  await advanceTime(15_000);

  expect(await screen.findByText(/50 messages left today/)).toBeOnTheScreen();
});

test('keeps an unsent draft when the chat closes', async () => {
  await renderChat();
  typeMessage('Half a thought');

  await reopenChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('loads earlier messages at the top of the conversation', async () => {
  const earlierExchange = buildExchange({
    id: 'exchange-0',
    reply: 'Start small.',
    createdAt: '2027-03-09T08:00:00.000Z',
  });
  const pagesByCursor = {
    null: { items: [buildExchange()], nextCursor: '7' },
    7: { items: [earlierExchange], nextCursor: null },
  };
  await renderChat({
    routes: { 'GET /future-self/exchanges': ({ params }) => pagesByCursor[params.cursor] },
  });

  fireEvent(screen.getByLabelText('Conversation'), 'endReached');

  expect(await screen.findByText('Start small.')).toBeOnTheScreen();
});

test('Clear history returns to the starter questions', async () => {
  await renderChat({
    exchanges: [buildExchange()],
    routes: { 'DELETE /future-self/exchanges': jest.fn() },
  });

  await chooseMenuAction('Clear history');

  expect(await screen.findByText('What matters most now?')).toBeOnTheScreen();
});

test('keeps the history and says why when clearing fails', async () => {
  const { snackbar } = await renderChat({ exchanges: [buildExchange()] });

  await chooseMenuAction('Clear history');

  expect(snackbar.show).toHaveBeenCalledWith({ text: expect.stringMatching(/^Can’t reach/) });
  expect(screen.getByText('It gets quieter.')).toBeOnTheScreen();
});

test('reports a reply with the chosen reason', async () => {
  const reportReply = jest.fn();
  await renderChat({
    exchanges: [buildExchange()],
    routes: { 'PUT /future-self/exchanges/exchange-1/report': reportReply },
  });

  await pressButton('Report this reply');
  await pressButton('Untrue or made up');
  await advanceTime(0);

  expect(reportReply).toHaveBeenCalledWith({ body: { reason: 'untrue' } });
});

test('staff close a reported reply', async () => {
  const reports = [{ ...buildExchange(), id: 'report-1', reason: 'harmful' }];
  await renderApp({
    screen: 'ReportedReplies',
    records: [buildUserRecord({ role: 'staff' })],
    routes: {
      'GET /admin/future-self/reports': () => ({ items: [...reports], nextCursor: null }),
      'DELETE /admin/future-self/reports/report-1': () => reports.pop(),
    },
  });
  await screen.findByText('It gets quieter.');

  await pressButton('Mark as reviewed');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a member whose Premium has ended can clear the history from the privacy settings', async () => {
  const clearExchanges = jest.fn();
  await renderApp({
    screen: 'PrivacySettings',
    routes: { 'DELETE /future-self/exchanges': clearExchanges },
  });

  await pressButton('Clear Future Self history');

  expect(clearExchanges).toHaveBeenCalledTimes(1);
});
