import { createEmptyMember, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('library', async ({ phone, page }) => {
  await phone.launch(await createEmptyMember());
  await phone.navigate('Library');
  await expect(page.getByRole('button', { name: /^Meditations/ })).toBeVisible();
  await captureScreen(page, 'library');

  await page.getByRole('button', { name: /^Meditations/ }).click();
  await captureScreen(page, 'library-item');
  await phone.pressButton('Back');

  await page.getByRole('button', { name: /^Man’s Search/ }).click();
  await captureScreen(page, 'library-item-locked');
  await phone.pressButton('Back');

  await page.getByRole('radio', { name: 'Family' }).click();
  await expect(page.getByRole('button', { name: /^Nonviolent/ })).toBeVisible();
  await captureScreen(page, 'library-long-titles');

  await page.getByLabel('Search titles and authors').fill('Moby-Dick');
  await expect(page.getByText('Nothing on that shelf')).toBeVisible();
  await captureScreen(page, 'library-no-results');
});
