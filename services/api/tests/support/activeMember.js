import { randomUUID } from 'node:crypto';
import { createMember } from './clients.js';
import { createComment, createPost, uploadImage } from './community.js';
import { buildChange, buildMutation, getUtcToday } from './mutations.js';
import { createMeetup, setRsvp } from './pockets.js';

async function addJournalConflict(member) {
  for (const deviceId of ['phone-a', 'phone-b']) {
    const entry = { date: getUtcToday(), mode: 'free', body: `Written on ${deviceId}` };
    await member.sync([buildMutation([buildChange('journalEntry', entry)])], { deviceId });
  }
}

async function addCommunityActivity(app, member, otherMember) {
  await createPost(member, { body: 'My post', imageKey: await uploadImage(app, member) });
  const otherPost = await createPost(otherMember);
  await createComment(member, otherPost.id, { body: 'My comment' });
  await member.put(`/posts/${otherPost.id}/like`);
  await member.post(`/posts/${otherPost.id}/reports`, { reason: 'Spam' });
  await app.db('blocks').insert([
    { blockerId: member.user.id, blockedId: otherMember.user.id },
    { blockerId: otherMember.user.id, blockedId: member.user.id },
  ]);
}

async function addMeetupActivity(app, member) {
  const meetup = await createMeetup(member);
  await app.db('pocketMembers').insert({ pocketId: meetup.pocketId, userId: member.user.id });
  await setRsvp(member, meetup);
}

async function addPremiumActivity({ db }, userId) {
  const now = new Date();
  const messageId = randomUUID();
  await db('subscriptions').insert({
    userId,
    store: 'appStore',
    originalTransactionId: randomUUID(),
    productId: 'yearly',
    status: 'expired',
    isAutoRenewing: false,
  });
  await db('aiMessages').insert({
    userId,
    id: messageId,
    role: 'user',
    content: 'What next?',
    createdAt: now,
  });
  await db('aiUsage').insert({ userId, date: getUtcToday(), timeZone: 'UTC', messageCount: 1 });
  await db('aiReservations').insert({ userId, messageId, expiresAt: now });
  await db('aiReports').insert({
    userId,
    exchangeId: messageId,
    reply: 'Give up.',
    sources: '[]',
    reason: 'Harmful',
  });
}

/** Creates a staff `member` who has used every feature, and the `otherMember` he interacted with. */
export async function createActiveMember(app) {
  const member = await createMember(app, {
    role: 'staff',
    closedChapterCount: 1,
    chapterDay: 10,
    seeders: undefined,
  });
  const otherMember = await createMember(app);
  await addJournalConflict(member);
  await addCommunityActivity(app, member, otherMember);
  await addMeetupActivity(app, member);
  await addPremiumActivity(app, member.user.id);
  return { member, otherMember };
}
