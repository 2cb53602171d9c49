import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createMember } from './clients.js';

export function createMembers(app, count) {
  return Promise.all(Array.from({ length: count }, () => createMember(app)));
}

export function sendPost(member, overrides) {
  return member.post('/posts', { id: randomUUID(), body: 'Day one done.', ...overrides });
}

export async function createPost(member, overrides) {
  return (await sendPost(member, overrides)).body;
}

export function sendComment(member, postId, overrides) {
  return member.post(`/posts/${postId}/comments`, {
    id: randomUUID(),
    body: 'Well done.',
    ...overrides,
  });
}

export async function createComment(member, postId, overrides) {
  return (await sendComment(member, postId, overrides)).body;
}

export async function listIds(member, url) {
  return (await member.get(url)).body.items.map(({ id }) => id);
}

export async function isInFeed(member, postId) {
  return (await listIds(member, '/posts')).includes(postId);
}

/** Creates a Pocket that `members` have joined and returns its id. */
export async function createJoinedPocket(app, members) {
  const pocketId = randomUUID();
  await app
    .db('pockets')
    .insert({ id: pocketId, name: 'Leeds', lat: 53.8, lng: -1.55, radiusKm: 20 });
  await app.db('pocketMembers').insert(members.map(({ user }) => ({ pocketId, userId: user.id })));
  return pocketId;
}

/** Has `count` new members report the post or comment at `contentUrl` at the same time. */
export async function addReports(app, contentUrl, count) {
  const reporters = await createMembers(app, count);
  await Promise.all(reporters.map(({ post }) => post(`${contentUrl}/reports`, { reason: 'Spam' })));
}

/** Returns a sharp pipeline for a plain image. */
export function buildImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function sendUpload(app, member, content) {
  const payload = new FormData();
  payload.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await app.inject({
    method: 'POST',
    url: '/media',
    headers: member.headers,
    payload,
  });
  return { status: response.statusCode, body: response.json() };
}

/** Returns the key of the uploaded image. */
export async function uploadImage(app, member, image = buildImage().jpeg()) {
  return (await sendUpload(app, member, await image.toBuffer())).body.imageKey;
}
