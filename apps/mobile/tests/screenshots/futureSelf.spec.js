import { createMember, test } from '../e2e/support/fixtures';
import { getMessageField, openChat, sendMessage } from '../e2e/support/futureSelf';
import { captureScreen } from './capture';

function createPremiumMember(overrides) {
  return createMember({ profile: 'premium', seeders: ['futureSelf'], ...overrides });
}

test('future self before the first message', async ({ phone, page }) => {
  await phone.launch(await createPremiumMember({ seeders: [] }));
  await phone.navigate('FutureSelf');
  await page.getByText('Who receives it').waitFor();
  await captureScreen(page, 'future-self-consent');

  await phone.pressButton('Agree and continue');
  await getMessageField(page).waitFor();
  await captureScreen(page, 'future-self-empty');
});

test('future self with a history', async ({ phone, page }) => {
  await openChat(phone, await createPremiumMember());
  await captureScreen(page, 'future-self');

  await page.getByRole('button', { name: 'Report this reply' }).first().click();
  await captureScreen(page, 'future-self-report');
  await phone.pressButton('Close');

  await phone.pressButton('Conversation options');
  await captureScreen(page, 'future-self-menu');
});

test('future self while replying and after a failure', async ({ phone, page }) => {
  let socket;
  await page.routeWebSocket(/future-self\/socket/, (route) => {
    socket = route;
    route.onMessage(() => route.send(JSON.stringify({ type: 'searching' })));
  });
  await openChat(phone, await createPremiumMember({ seeders: [] }));
  await sendMessage(phone, 'How do I stop training tired?');
  await page.getByRole('progressbar', { name: 'Searching the web' }).waitFor();
  await captureScreen(page, 'future-self-searching');

  socket.send(JSON.stringify({ type: 'error', code: 'FUTURE_SELF_UNAVAILABLE' }));
  await captureScreen(page, 'future-self-unavailable');
});

test('future self offline, with the longest texts', async ({ phone, page }) => {
  await openChat(phone, await createPremiumMember({ hasLongTexts: true }));
  await phone.setOffline(true);
  await getMessageField(page).fill('Tell me more about that. '.repeat(81));
  await captureScreen(page, 'future-self-long-offline');
});

test('reported replies', async ({ phone, page }) => {
  await phone.launch(await createMember({ profile: 'staff', seeders: [] }));
  await phone.navigate('ReportedReplies');
  await page.getByText('Untrue or made up').waitFor();
  await captureScreen(page, 'reported-replies');

  await phone.pressButton('Mark as reviewed');
  await phone.pressButton('Close report');
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'reported-replies-empty');
});
