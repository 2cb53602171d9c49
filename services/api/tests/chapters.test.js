import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@daystone/domain/dates';
import { createMember } from './support/clients.js';
import { getUtcToday, listRecordData } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const CLOSING = {
  reflection: 'It went well.',
  rating: 4,
  nextIntention: 'Read more',
  timeZone: 'UTC',
};

const app = await createTestApp();

async function createMemberWithChapter(overrides) {
  const member = await createMember(app, { chapterDay: 90, ...overrides });
  const { id } = await app
    .db('chapters')
    .where({ userId: member.user.id, status: 'active' })
    .first();
  return { member, chapterId: id };
}

function closeChapter({ member, chapterId }, overrides) {
  return member.post(`/chapters/${chapterId}/close`, { ...CLOSING, ...overrides });
}

test('the next chapter starts on the day after closing', async () => {
  const { body } = await closeChapter(await createMemberWithChapter());

  assert.equal(body.nextChapter.startDate, addDays(getUtcToday(), 1));
});

test('closing on day 89 needs confirmation', async () => {
  const { body } = await closeChapter(await createMemberWithChapter({ chapterDay: 89 }));

  assert.equal(body.code, 'EARLY_CLOSE_UNCONFIRMED');
});

test('a chapter that starts tomorrow cannot be closed', async () => {
  const context = await createMemberWithChapter({ closedChapterCount: 1, chapterDay: 0 });

  const { body } = await closeChapter(context, { isEarlyCloseConfirmed: true });

  assert.equal(body.code, 'CHAPTER_NOT_STARTED');
});

test('closing from two phones at once makes one successor', async () => {
  const context = await createMemberWithChapter();

  await Promise.all([closeChapter(context), closeChapter(context)]);

  assert.equal(listRecordData(await context.member.sync(), 'chapter').length, 2);
});

test('a closing reaches another phone through its sync cursor', async () => {
  const context = await createMemberWithChapter();
  const { cursor } = await context.member.sync();

  await closeChapter(context);

  const chapters = listRecordData(await context.member.sync([], { cursor }), 'chapter');
  assert.deepEqual(chapters.map(({ status }) => status).sort(), ['active', 'closed']);
});

test('the fourth full chapter grants 365 days once, even when closed twice', async () => {
  const context = await createMemberWithChapter({ closedChapterCount: 3 });

  await Promise.all([closeChapter(context), closeChapter(context)]);

  const { premiumUntil } = (await context.member.get('/me')).body;
  assert.equal(Math.round((new Date(premiumUntil) - Date.now()) / DAY_MS), 365);
});

test('a fourth chapter closed early grants nothing', async () => {
  const context = await createMemberWithChapter({ closedChapterCount: 3, chapterDay: 89 });

  const { body } = await closeChapter(context, { isEarlyCloseConfirmed: true });

  assert.equal(body.user.plan, 'free');
});

test('a later full chapter does not grant a second free year', async () => {
  const context = await createMemberWithChapter({ closedChapterCount: 7, isPremium: true });

  const { body } = await closeChapter(context);

  assert.equal(body.user.premiumUntil, context.member.user.premiumUntil.toISOString());
});

test('a user cannot close the chapter of another', async () => {
  const { chapterId } = await createMemberWithChapter();

  const response = await closeChapter({ member: await createMember(app), chapterId });

  assert.equal(response.status, 404);
});

test('the intention of the active chapter can be changed', async () => {
  const { member, chapterId } = await createMemberWithChapter();

  const { body } = await member.patch(`/chapters/${chapterId}`, { intention: ' Be present ' });

  assert.equal(body.intention, 'Be present');
});

test('the intention of a closed chapter cannot be changed', async () => {
  const context = await createMemberWithChapter();
  await closeChapter(context);

  const { body } = await context.member.patch(`/chapters/${context.chapterId}`, {
    intention: 'Other',
  });

  assert.equal(body.code, 'CHAPTER_CLOSED');
});
