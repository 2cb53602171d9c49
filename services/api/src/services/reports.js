import { REPORTS_TO_HIDE } from '@daystone/domain/community';
import { normalizeLine } from '@daystone/domain/text';
import { lockVisibleComment } from '../db/comments.js';
import { updateContent } from '../db/content.js';
import { lockVisiblePost } from '../db/posts.js';
import { countReports, findOrInsertReviewCase, upsertReport } from '../db/reviewCases.js';
import { BadRequestError } from '../errors.js';
import { assertCommentFound } from './comments.js';
import { assertPostFound } from './posts.js';
import { enforceRateLimit } from './rateLimits.js';
import { assertNotSuspended } from './suspensions.js';
import { runUserTransaction } from './users.js';

/** `row` must be locked, so that concurrent reports are counted one after another. */
async function addReport(trx, { table, row, target, user, reason }) {
  assertNotSuspended(user);
  if (row.authorId === user.id) {
    throw new BadRequestError('OWN_CONTENT', `User ${user.id} is the author of ${row.id}`);
  }
  await enforceRateLimit(trx, { userId: user.id, action: 'report' });

  const { id: caseId } = await findOrInsertReviewCase(trx, target);
  await upsertReport(trx, { caseId, reporterId: user.id, reason: normalizeLine(reason) });
  if ((await countReports(trx, caseId)) >= REPORTS_TO_HIDE) {
    await updateContent(trx, { table, id: row.id, fields: { hidden: true } });
  }
}

export function reportPost(db, { user, postId, reason }) {
  return runUserTransaction(db, user.id, async (trx) => {
    const row = await lockVisiblePost(trx, { postId, viewerId: user.id });
    assertPostFound(row, postId);
    await addReport(trx, { table: 'posts', row, target: { postId }, user, reason });
  });
}

export function reportComment(db, { user, commentId, reason }) {
  return runUserTransaction(db, user.id, async (trx) => {
    const row = await lockVisibleComment(trx, { commentId, viewerId: user.id });
    assertCommentFound(row, commentId);
    await addReport(trx, { table: 'comments', row, target: { commentId }, user, reason });
  });
}
