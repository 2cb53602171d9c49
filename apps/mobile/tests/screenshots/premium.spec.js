import { setPurchaseOutcome } from '../e2e/support/billing';
import { createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

async function openUpgrade(phone) {
  await phone.launch(await createMember({ seeders: [] }));
  await phone.navigate('Upgrade');
  await phone.page.getByRole('radio', { name: /^Yearly/ }).waitFor();
}

test('upgrade, from the offer to the purchase', async ({ phone, page }) => {
  await openUpgrade(phone);
  await captureScreen(page, 'upgrade');

  await setPurchaseOutcome(page, 'failure');
  await phone.pressButton('Subscribe');
  await captureScreen(page, 'upgrade-failed');

  await setPurchaseOutcome(page, 'pending');
  await phone.pressButton('Subscribe');
  await captureScreen(page, 'upgrade-pending');

  await setPurchaseOutcome(page, 'success');
  await phone.pressButton('Subscribe');
  await page.getByText('Yearly subscription').waitFor();
  await captureScreen(page, 'upgrade-purchased');
});

test('upgrade while offline', async ({ phone, page }) => {
  await phone.launch(await createMember({ seeders: [] }));
  await phone.setOffline(true);
  await phone.navigate('Upgrade');
  await captureScreen(page, 'upgrade-offline');
});

test('upgrade during the free year', async ({ phone, page }) => {
  await phone.launch(await createMember({ profile: 'premium', seeders: [] }));
  await phone.navigate('Upgrade');
  await phone.pressButton('Restore');
  await captureScreen(page, 'upgrade-free-year');
});
