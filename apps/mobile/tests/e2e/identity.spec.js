import { completeClosingSteps } from './support/chapters';
import { createEmptyMember, expect, test } from './support/fixtures';
import { fetchRecordData } from './support/serverRecords';

async function launchIdentityTab(phone, member) {
  await phone.launch(member);
  await phone.openTab('Identity');
}

async function writeWhy(phone, why) {
  await phone.page.getByRole('button', { name: /^(Write your why|Edit my why)/ }).click();
  await phone.page.getByRole('textbox', { name: 'My why' }).fill(why);
  await phone.pressButton('Done');
}

async function fetchRoleNames(member) {
  const sections = await fetchRecordData(member, 'identitySection');
  return sections.find(({ section }) => section === 'roles').value.map(({ name }) => name);
}

async function dragDown(page, handle, distance) {
  // The list accepts a drag once it has measured its rows and positioned them absolutely.
  await page.locator('[style*="position: absolute"]', { has: handle }).last().waitFor();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 30 });
  await page.mouse.up();
}

test('Why edited on one offline phone and Roles on another both survive', async ({
  phone,
  secondPhone,
}) => {
  const member = await createEmptyMember();
  const phones = [phone, secondPhone];
  await Promise.all(phones.map((device) => launchIdentityTab(device, member)));
  await Promise.all(phones.map((device) => device.setOffline(true)));
  await writeWhy(phone, 'For my kids');
  await secondPhone.pressButton('Add a role');
  await secondPhone.pressButton('Add Father');
  await secondPhone.pressButton('Done');

  await Promise.all(phones.map((device) => device.setOffline(false)));
  await expect.poll(() => fetchRecordData(member, 'identitySection')).toHaveLength(2);

  for (const { page, relaunch, openTab } of phones) {
    await relaunch();
    await openTab('Identity');
    await expect(page.getByRole('button', { name: 'Edit my why: For my kids' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Father, link a habit' })).toBeVisible();
  }
});

test('a pattern that becomes a habit shows its streak', async ({ phone, page }) => {
  await launchIdentityTab(phone, await createEmptyMember({ seeders: ['identity'] }));

  await phone.pressButton('Make it a habit: Ask for help sooner');
  await phone.pressButton('Save habit');
  await phone.openTab('Dashboard');
  await page.getByRole('checkbox', { name: 'Ask for help sooner' }).click();
  await phone.openTab('Identity');

  await expect(
    page.getByRole('button', { name: 'Ask for help sooner, Every day, 1-day streak' }),
  ).toBeVisible();
});

test('dragging a role syncs the new order', async ({ phone, page }) => {
  const member = await createEmptyMember({ seeders: ['identity'] });
  await launchIdentityTab(phone, member);
  await phone.pressButton('Edit Roles');

  await dragDown(page, page.getByRole('slider', { name: 'Reorder Father' }), 300);

  await expect
    .poll(() => fetchRoleNames(member))
    .toEqual(['Athlete', 'Builder', 'Friend', 'Father']);
});

test('History compares the why from the closing review with the current one', async ({
  phone,
  page,
}) => {
  await launchIdentityTab(phone, await createEmptyMember({ chapterDay: 90 }));
  await phone.navigate('CloseChapter');
  await completeClosingSteps(phone);
  await page.getByRole('button', { name: /^Review your identity/ }).click();
  await writeWhy(phone, 'To prove myself');
  await phone.pressButton('Finish review');
  await phone.pressButton('Close Chapter 1');
  await phone.pressButton('Done');
  await writeWhy(phone, 'For my kids');

  await phone.pressButton('History');

  await expect(page.getByRole('heading', { name: '1 change since Chapter 1' })).toBeVisible();
  await expect(page.getByText('To prove myself').filter({ visible: true })).toBeVisible();
});
