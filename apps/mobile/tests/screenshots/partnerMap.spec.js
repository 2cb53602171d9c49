import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { getMapItem, longPressItem } from '../e2e/support/partnerMap';
import { captureScreen } from './capture';

async function openMap(phone, member) {
  await phone.launch(member);
  await phone.navigate('PartnerMap');
}

test('partner map and its menus', async ({ phone, page }) => {
  await openMap(phone, await createMember());
  await getMapItem(page, 'Family').waitFor();
  await captureScreen(page, 'map-canvas');

  await longPressItem(page, 'Family');
  await captureScreen(page, 'map-category-menu');

  await phone.pressButton('Delete');
  await page.getByText('It has 3 circles.').waitFor();
  await captureScreen(page, 'map-delete-category');

  await phone.pressButton('Close');
  await phone.pressButton('Show as an outline');
  await captureScreen(page, 'map-outline');

  await getMapItem(page, 'Family').click();
  await phone.pressButton('Reorder');
  await page.getByText('Reorder categories').waitFor();
  await captureScreen(page, 'map-reorder');
});

test('partner map on first use', async ({ phone, page }) => {
  await openMap(phone, await createEmptyMember());
  await captureScreen(page, 'map-empty');

  await page.getByRole('button', { name: 'A blank map' }).click();
  await captureScreen(page, 'map-new-category');

  await phone.pressButton('Close');
  await page.getByRole('button', { name: 'What I want in a partner' }).click();
  await getMapItem(page, 'Values').waitFor();
  await captureScreen(page, 'map-starter');
});

test('partner map with the longest texts', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openMap(phone, await createMember({ hasLongTexts: true }));
  await phone.pressButton('Fit to screen');
  await captureScreen(page, 'map-canvas-long');

  await phone.pressButton('Show as an outline');
  await captureScreen(page, 'map-outline-long');
});

test('partner map at its item limit', async ({ phone, page }) => {
  await openMap(phone, await createEmptyMember({ seeders: ['partnerMap'], hasFullMap: true }));
  await phone.pressButton('Add');
  await captureScreen(page, 'map-full');
});
