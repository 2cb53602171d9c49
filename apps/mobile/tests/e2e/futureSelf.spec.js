import { addDays, getDateInTimeZone } from '@daystone/domain/dates';
import { createEmptyMember, expect, test } from './support/fixtures';
import { getMessageField, openChat, sendMessage } from './support/futureSelf';
import { pushChanges } from './support/serverRecords';

test('acceptance 4: a free member gets the upgrade screen and cannot send a message', async ({
  phone,
  page,
}) => {
  await phone.launch(await createEmptyMember());

  await page.getByRole('button', { name: /^Future Self/ }).click();

  await expect(page.getByRole('radio', { name: 'Yearly, £59.99 a year' })).toBeVisible();
  await expect(getMessageField(page)).toHaveCount(0);
});

test("acceptance 5: yesterday's dated entry reaches the model, and its reply the screen", async ({
  phone,
  page,
}) => {
  const member = await createEmptyMember({ isPremium: true, chapterDay: 5 });
  const date = addDays(getDateInTimeZone(new Date(), 'UTC'), -1);
  const data = { date, mode: 'free', body: 'Taught Sam to ride his bike.' };
  await pushChanges(member, [{ type: 'journalEntry', deleted: false, data }]);
  await openChat(phone, member);

  await sendMessage(phone, 'What did I write yesterday?');

  await expect(page.getByText('Yesterday we wrote: “Taught Sam to ride his bike.”')).toBeVisible();
  const modelRequests = await member.request('GET', '/dev/model-requests');
  expect(modelRequests.map(({ messages }) => messages[0].content)).toContainEqual(
    expect.stringContaining(`{"date":"${date}","text":"Taught Sam to ride his bike."}`),
  );
});

test('a searched reply shows its sources on a second phone too', async ({ phone, secondPhone }) => {
  const member = await createEmptyMember({ isPremium: true });
  await openChat(phone, member);
  await phone.pressButton('How do I bounce back?');
  await phone.page.getByText('49 messages left today').waitFor();

  await openChat(secondPhone, member);

  await expect(secondPhone.page.getByRole('link', { name: /how habits form/ })).toBeVisible();
});

test('offline, the chat shows a banner and cannot send', async ({ phone, page }) => {
  await openChat(phone, await createEmptyMember({ isPremium: true }));
  await getMessageField(page).fill('Are you there?');

  await phone.setOffline(true);

  await expect(page.getByText('Offline. Connect to send a message.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});
