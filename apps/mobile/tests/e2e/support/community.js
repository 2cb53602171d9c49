import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

const PHOTO_PATH = join(__dirname, '../../../assets/icon.png');

export function createPost(member, body) {
  return member.request('POST', '/posts', { id: randomUUID(), body });
}

/** Opens the composer from the feed for the first time and types `body`. */
export async function writeFirstPost(phone, body) {
  await phone.pressButton('Post');
  await phone.pressButton('I agree');
  await phone.page.getByLabel('Your post').fill(body);
}

export async function addPhoto(phone) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await phone.page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
