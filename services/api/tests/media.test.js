import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { removeAbandonedImages, removeImageFiles } from '../src/services/media.js';
import { createMember } from './support/clients.js';
import {
  buildImage,
  createJoinedPocket,
  createMembers,
  createPost,
  sendPost,
  sendUpload,
  uploadImage,
  addReports,
} from './support/community.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();
const mediaDirectory = app.config.MEDIA_DIRECTORY;

function fetchImage({ headers }, key) {
  return app.inject({ url: `/media/${key}`, headers });
}

function hasFile(key) {
  return existsSync(join(mediaDirectory, `${key}.jpg`));
}

async function readStoredMetadata(image) {
  const member = await createMember(app);
  const response = await fetchImage(member, await uploadImage(app, member, image));
  return sharp(response.rawPayload).metadata();
}

async function getUploadErrorCode(content) {
  return (await sendUpload(app, await createMember(app), content)).body.code;
}

async function createImagePost(author, overrides) {
  const imageKey = await uploadImage(app, author);
  const { id: postId } = await createPost(author, { imageKey, ...overrides });
  return { imageKey, postId };
}

async function runCleanupAfterHours(t, hours) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + hours * 3_600_000 });
  await removeAbandonedImages(app.db, mediaDirectory);
}

test('strips EXIF data, GPS included', async () => {
  const image = buildImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' },
  });

  assert.equal((await readStoredMetadata(image.jpeg())).exif, undefined);
});

test('applies the EXIF orientation', async () => {
  const image = buildImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 });

  const { width, height } = await readStoredMetadata(image.jpeg());

  assert.deepEqual([width, height], [30, 40]);
});

test('reduces the longer side to 1,600 pixels', async () => {
  const { width, height } = await readStoredMetadata(
    buildImage({ width: 4000, height: 3000 }).jpeg(),
  );

  assert.deepEqual([width, height], [1600, 1200]);
});

for (const format of ['png', 'webp']) {
  test(`converts ${format} content to JPEG, whatever its declared type`, async () => {
    assert.equal((await readStoredMetadata(buildImage().toFormat(format))).format, 'jpeg');
  });
}

const INVALID_CONTENTS = {
  text: 'Not an image',
  'an empty file': '',
  SVG: '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>',
  'a truncated JPEG': (await buildImage({ width: 800, height: 800 }).jpeg().toBuffer()).subarray(
    0,
    900,
  ),
};

for (const [description, content] of Object.entries(INVALID_CONTENTS)) {
  test(`refuses ${description}`, async () => {
    assert.equal(await getUploadErrorCode(content), 'IMAGE_INVALID');
  });
}

test('refuses a file of over 15 MB', async () => {
  assert.equal(await getUploadErrorCode(Buffer.alloc(15 * 1024 * 1024 + 1)), 'IMAGE_TOO_LARGE');
});

test('refuses an image of over 60 megapixels', async () => {
  const content = await buildImage({ width: 10_000, height: 6001 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  assert.equal(await getUploadErrorCode(content), 'IMAGE_TOO_LARGE');
});

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"';
const MALFORMED_BODIES = {
  JSON: ['application/json', '{}'],
  'a form without a boundary': ['multipart/form-data', 'abc'],
  'a form without a file': [MULTIPART_TYPE, `${PART_HEADER}\r\n\r\nabc\r\n--x--\r\n`],
  'a truncated form': [MULTIPART_TYPE, `${PART_HEADER}; filename="a.jpg"\r\n\r\nabc`],
};

for (const [description, [contentType, payload]] of Object.entries(MALFORMED_BODIES)) {
  test(`answers 400 to ${description}`, async () => {
    const headers = { ...(await createMember(app)).headers, 'content-type': contentType };

    const response = await app.inject({ method: 'POST', url: '/media', headers, payload });

    assert.equal(response.statusCode, 400);
  });
}

test('refuses the 21st upload within ten minutes', async () => {
  const member = await createMember(app);
  await Promise.all(Array.from({ length: 20 }, () => uploadImage(app, member)));

  assert.equal((await sendUpload(app, member, 'content')).status, 429);
});

test("a post reports its image's size", async () => {
  const author = await createMember(app);
  const key = await uploadImage(app, author);

  const { image } = await createPost(author, { imageKey: key });

  assert.deepEqual(image, { key, width: 40, height: 30 });
});

test("refuses a post with another member's upload", async () => {
  const [owner, other] = await createMembers(app, 2);
  const imageKey = await uploadImage(app, owner);

  assert.equal((await sendPost(other, { imageKey })).body.code, 'IMAGE_NOT_FOUND');
});

test('refuses a second post with the same upload', async () => {
  const author = await createMember(app);
  const { imageKey } = await createImagePost(author);

  assert.equal((await sendPost(author, { imageKey })).body.code, 'IMAGE_NOT_FOUND');
});

test('an upload is hidden from other members until it is posted', async () => {
  const [owner, other] = await createMembers(app, 2);

  assert.equal((await fetchImage(other, await uploadImage(app, owner))).statusCode, 404);
});

test("a Pocket's image is visible only to its members", async () => {
  const [author, pocketMember, nonMember] = await createMembers(app, 3);
  const pocketId = await createJoinedPocket(app, [author, pocketMember]);
  const { imageKey } = await createImagePost(author, { pocketId });

  assert.equal((await fetchImage(pocketMember, imageKey)).statusCode, 200);
  assert.equal((await fetchImage(nonMember, imageKey)).statusCode, 404);
});

test("a hidden post's image is visible only to staff", async () => {
  const [author, reader] = await createMembers(app, 2);
  const staff = await createMember(app, { role: 'staff' });
  const { imageKey, postId } = await createImagePost(author);
  await addReports(app, `/posts/${postId}`, 3);

  assert.equal((await fetchImage(staff, imageKey)).statusCode, 200);
  assert.equal((await fetchImage(reader, imageKey)).statusCode, 404);
});

test('answers 404 when the file of an image is missing', async () => {
  const author = await createMember(app);
  const { imageKey } = await createImagePost(author);
  await removeImageFiles(mediaDirectory, [imageKey]);

  assert.equal((await fetchImage(author, imageKey)).statusCode, 404);
});

test('deleting a post removes its file', async () => {
  const author = await createMember(app);
  const { imageKey, postId } = await createImagePost(author);

  await author.delete(`/posts/${postId}`);

  assert.equal(hasFile(imageKey), false);
});

test('the cleanup removes an upload that was not posted within a day', async (t) => {
  const imageKey = await uploadImage(app, await createMember(app));

  await runCleanupAfterHours(t, 25);

  assert.equal(hasFile(imageKey), false);
});

test('the cleanup keeps a recent upload', async (t) => {
  const imageKey = await uploadImage(app, await createMember(app));

  await runCleanupAfterHours(t, 23);

  assert.equal(hasFile(imageKey), true);
});

test('the cleanup keeps the image of a post', async (t) => {
  const { imageKey } = await createImagePost(await createMember(app));

  await runCleanupAfterHours(t, 25);

  assert.equal(hasFile(imageKey), true);
});

test('the cleanup removes the images of a deleted Pocket', async (t) => {
  const author = await createMember(app);
  const pocketId = await createJoinedPocket(app, [author]);
  const { imageKey } = await createImagePost(author, { pocketId });
  await app.db('pockets').where({ id: pocketId }).delete();

  await runCleanupAfterHours(t, 25);

  assert.equal(hasFile(imageKey), false);
});
