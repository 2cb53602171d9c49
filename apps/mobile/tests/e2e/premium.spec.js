import { approvePendingPurchase, setPurchaseOutcome } from './support/billing';
import { createEmptyMember, expect, test } from './support/fixtures';

const VERIFY_URL = '**/subscription/verify';

test.beforeEach(async ({ phone }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('FutureSelf');
});

function expectFutureSelfUnlocked(page) {
  return expect(page.getByRole('button', { name: 'Agree and continue' })).toBeVisible();
}

test('a purchase opens Future Self without a restart', async ({ phone, page }) => {
  await phone.pressButton('Subscribe');

  await expectFutureSelfUnlocked(page);
});

test('a pending purchase opens premium when it is approved', async ({ phone, page }) => {
  await setPurchaseOutcome(page, 'pending');
  await phone.pressButton('Subscribe');
  await page.getByText('waiting for approval').waitFor();

  await approvePendingPurchase(page);

  await expectFutureSelfUnlocked(page);
});

test('a paid but unverified purchase is retried at the next launch', async ({ phone, page }) => {
  await page.route(VERIFY_URL, (route) => route.abort());
  await phone.pressButton('Subscribe');
  await page.getByText('Your purchase is safe').waitFor();
  await page.unroute(VERIFY_URL);

  await phone.relaunch();
  await phone.navigate('FutureSelf');

  await expectFutureSelfUnlocked(page);
});
