import { createEmptyMember, expect, test } from './support/fixtures';
import {
  dragItem,
  getItemCenter,
  getMapItem,
  longPressItem,
  touchItem,
} from './support/partnerMap';
import { installRenderLog } from './support/renderLog';
import { fetchRecordData } from './support/serverRecords';

const FAMILY_BRANCH = ['Family', 'Parent', 'Sibling'];

async function openStarterMap(phone) {
  const member = await createEmptyMember();
  await phone.launch(member);
  await phone.navigate('PartnerMap');
  await phone.page.getByRole('button', { name: 'The people in my corner' }).click();
  return member;
}

function listBranchCenters(page) {
  return Promise.all(FAMILY_BRANCH.map((name) => getItemCenter(page, name)));
}

function shiftRight(points, deltaX) {
  return points.map(({ x, y }) => ({ x: x + deltaX, y }));
}

async function pinchIn(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, xs) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 420 })) });

  await sendTouches('touchStart', [45, 345]);
  for (let inset = 10; inset <= 90; inset += 10)
    await sendTouches('touchMove', [45 + inset, 345 - inset]);
  await sendTouches('touchEnd', []);
}

test('acceptance 8: a dragged category and its two circles stay shifted after a relaunch', async ({
  phone,
  page,
}) => {
  const member = await openStarterMap(phone);
  const initialCenters = await listBranchCenters(page);

  await dragItem(page, 'Family', 100);
  await expect
    .poll(() => fetchRecordData(member, 'mapCircle'))
    .toContainEqual(expect.objectContaining({ label: 'Parent', x: -34 }));
  await phone.relaunch();
  await phone.navigate('PartnerMap');

  await expect.poll(() => listBranchCenters(page)).toEqual(shiftRight(initialCenters, 100));
});

test('a branch follows the finger exactly after a pinch', async ({ phone, page }) => {
  await openStarterMap(phone);
  await getMapItem(page, 'Family').waitFor();
  await pinchIn(page);
  await expect
    .poll(async () => (await getMapItem(page, 'Parent').boundingBox()).width)
    .toBeLessThan(40);
  const initialCenters = await listBranchCenters(page);

  await dragItem(page, 'Family', 60);

  await expect.poll(() => listBranchCenters(page)).toEqual(shiftRight(initialCenters, 60));
});

test('Fit to screen brings back a map that was panned away', async ({ phone, page }) => {
  await openStarterMap(phone);
  const initialCenters = await listBranchCenters(page);
  await page.mouse.move(20, 420);
  await page.mouse.down();
  await page.mouse.move(370, 420, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => listBranchCenters(page)).not.toEqual(initialCenters);

  await phone.pressButton('Fit to screen');

  await expect.poll(() => listBranchCenters(page)).toEqual(initialCenters);
});

test('a circle added offline goes to Uncategorised when another phone deletes its category', async ({
  phone,
  secondPhone,
  page,
}) => {
  const member = await openStarterMap(phone);
  await expect.poll(() => fetchRecordData(member, 'mapCategory')).toHaveLength(4);
  await phone.setOffline(true);
  await longPressItem(page, 'Work');
  await phone.pressButton('Add a circle');
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya');
  await phone.pressButton('Save');
  await secondPhone.launch(member);
  await secondPhone.navigate('PartnerMap');
  await longPressItem(secondPhone.page, 'Work');
  await secondPhone.pressButton('Delete');
  await secondPhone.page.getByRole('button', { name: 'Delete its circles too' }).click();
  await expect.poll(() => fetchRecordData(member, 'mapCategory')).toHaveLength(3);

  await phone.setOffline(false);

  await expect(page.getByRole('button', { name: 'Priya, in Uncategorised' })).toBeVisible();
});

test('a drag on a 500-item map renders nothing between its start and end', async ({
  phone,
  page,
}) => {
  const listRendersDuring = await installRenderLog(page);
  await page.clock.setFixedTime(Date.now());
  await phone.launch(await createEmptyMember({ seeders: ['partnerMap'], hasFullMap: true }));
  await phone.navigate('PartnerMap');
  const initialCenter = await getItemCenter(page, 'Person 498');

  const renderedNames = await listRendersDuring(async () => {
    const { x, y } = await touchItem(page, 'Everyone');
    await page.mouse.move(x + 50, y, { steps: 10 });
    await expect
      .poll(() => getItemCenter(page, 'Person 498'))
      .toEqual(shiftRight([initialCenter], 50)[0]);
  });

  expect(renderedNames).toEqual([]);
});
