import { expect } from '@playwright/test';

/** Returns the category or circle called `name`, on the canvas or in the outline. */
export function getMapItem(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export async function getItemCenter(page, name) {
  const { x, y, width, height } = await getMapItem(page, name).boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Puts the pointer down on an item and returns its position. */
export async function touchItem(page, name) {
  const center = await getItemCenter(page, name);
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}

export async function dragItem(page, name, deltaX) {
  const { x, y } = await touchItem(page, name);
  await page.mouse.move(x + deltaX, y, { steps: 10 });
  await page.mouse.up();
}

/** Holds an item until its menu opens. */
export async function longPressItem(page, name) {
  await touchItem(page, name);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await page.mouse.up();
}
