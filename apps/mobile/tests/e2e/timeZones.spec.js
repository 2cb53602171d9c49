import { createMember, expect, test } from './support/fixtures';
import { createPhone } from './support/phone';

const DAY_MS = 86_400_000;

async function launchInTimeZone(browser, { member, timezoneId, time }) {
  const phone = createPhone(await browser.newPage({ timezoneId }));
  await phone.page.clock.install({ time });
  await phone.launch(member);
  return phone.page;
}

test('a check made early in London keeps its date and streak in Los Angeles', async ({
  browser,
}) => {
  const today = new Date(Date.now() - DAY_MS).toISOString().slice(0, 10);
  const member = await createMember({ today, seeders: ['habits'] });
  // At this instant it is still the previous day in Los Angeles.
  const london = await launchInTimeZone(browser, {
    member,
    timezoneId: 'Europe/London',
    time: `${today}T05:00Z`,
  });
  await london.getByRole('checkbox', { name: 'Plan tomorrow' }).click();
  await expect
    .poll(() => member.request('GET', '/me'))
    .toMatchObject({ xpTotal: member.user.xpTotal + 10 });
  await london.close();

  const losAngeles = await launchInTimeZone(browser, {
    member,
    timezoneId: 'America/Los_Angeles',
    time: `${today}T23:00Z`,
  });

  await expect(losAngeles.getByRole('checkbox', { name: 'Plan tomorrow' })).toBeChecked();
  await expect(
    losAngeles.getByRole('button', { name: 'Plan tomorrow, 6-day streak' }),
  ).toBeVisible();
  await losAngeles.close();
});
