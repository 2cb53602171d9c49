import { createEmptyMember, expect, test } from './support/fixtures';
import { installRenderLog } from './support/renderLog';
import { fetchRecordData } from './support/serverRecords';

// A fixed past morning, so that no session crosses into another week.
const START_TIME = new Date('2026-03-11T09:00:00Z');

async function startSession(phone, member) {
  await phone.page.clock.setFixedTime(START_TIME);
  await phone.launch(member);
  await phone.page.getByRole('button', { name: /^Deep work,/ }).click();
  await phone.page.getByRole('radio', { name: 'Study' }).click();
  await phone.pressButton('Start');
}

function setElapsedSeconds(page, seconds) {
  return page.clock.setFixedTime(START_TIME.getTime() + seconds * 1000);
}

test('acceptance 6: a session stopped after 30 seconds is not saved', async ({ phone, page }) => {
  const member = await createEmptyMember();
  await startSession(phone, member);
  await setElapsedSeconds(page, 30);

  await phone.pressButton('Stop');

  await expect(page.getByText('That was under a minute, so it wasn’t saved.')).toBeVisible();
  await phone.openTab('History');
  await expect(page.getByText('Your hours will add up here')).toBeVisible();
  expect(await fetchRecordData(member, 'deepWorkSession')).toEqual([]);
});

test('acceptance 7: a 25-minute session adds 25 minutes to its area in the chart', async ({
  phone,
  page,
}) => {
  const member = await createEmptyMember();
  await startSession(phone, member);
  await setElapsedSeconds(page, 25 * 60);

  await phone.pressButton('Stop');

  await phone.openTab('History');
  await expect(page.getByLabel('Study, 25m, 100%')).toBeVisible();
  await expect
    .poll(() => fetchRecordData(member, 'deepWorkSession'))
    .toMatchObject([{ minutes: 25 }]);
});

test('two phones that both create the starter areas end with one set', async ({
  phone,
  secondPhone,
}) => {
  const member = await createEmptyMember();
  await secondPhone.launch(member);
  await secondPhone.setOffline(true);
  await secondPhone.navigate('DeepWork');
  await secondPhone.navigate('SessionEditor');
  await secondPhone.pressButton('Save');
  await startSession(phone, member);
  await expect.poll(() => fetchRecordData(member, 'focusArea')).toHaveLength(3);

  await secondPhone.setOffline(false);

  await expect.poll(() => fetchRecordData(member, 'deepWorkSession')).toHaveLength(1);
  expect(await fetchRecordData(member, 'focusArea')).toHaveLength(3);
});

test('a running timer re-renders only its ring and its Dashboard figure', async ({
  phone,
  page,
}) => {
  const listRendersDuring = await installRenderLog(page);
  const member = await createEmptyMember({ seeders: ['deepWork'] });
  await startSession(phone, member);
  await setElapsedSeconds(page, 1);
  await expect(page.getByRole('timer')).toContainText('24:59');

  const renderedNames = await listRendersDuring(async () => {
    await setElapsedSeconds(page, 2);
    await page.waitForTimeout(2000);
  });

  expect(renderedNames).toEqual(['CountdownCircleTimer', 'TimerProgress', 'TimerRing']);
});
