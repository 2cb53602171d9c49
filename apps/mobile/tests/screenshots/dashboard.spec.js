import { createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('dashboard on day 34', async ({ phone, page }) => {
  await phone.launch(await createMember());
  await captureScreen(page, 'dashboard-day-34');
});
