import { randomUUID } from 'node:crypto';
import { calculateChapterEndDate, getChapterProgress } from '@daystone/domain/chapters';
import { addDays, getDateInTimeZone } from '@daystone/domain/dates';
import { calculateFreeYearEnd, isFreeYearDue } from '@daystone/domain/premium';
import { normalizeLine } from '@daystone/domain/text';
import { listChapters } from '../db/chapters.js';
import { findSyncedRow, updateSyncedRow, upsertSyncedRow } from '../db/syncedRows.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { loadIdentity } from './identity.js';
import { runUserTransaction, serializeUser, setUserFields } from './users.js';

const table = 'chapters';

async function getChapter(trx, { userId, chapterId }) {
  const chapter = await findSyncedRow(trx, { table, userId, key: { id: chapterId } });
  if (!chapter) throw new NotFoundError('CHAPTER_NOT_FOUND', `Chapter ${chapterId} does not exist`);
  return chapter;
}

function updateChapter(trx, { user, chapter, fields }) {
  return updateSyncedRow(trx, {
    table,
    user,
    key: { id: chapter.id },
    fields,
    updatedAt: new Date(),
  });
}

function assertClosable(chapter, { closedDate, isEarlyCloseConfirmed }) {
  const { phase, dayNumber } = getChapterProgress(chapter, closedDate);
  if (phase === 'upcoming') {
    const message = `Chapter ${chapter.id} starts on ${chapter.startDate}`;
    throw new ConflictError('CHAPTER_NOT_STARTED', message);
  }
  if (phase === 'running' && !isEarlyCloseConfirmed) {
    const message = `Closing on day ${dayNumber} requires isEarlyCloseConfirmed`;
    throw new ConflictError('EARLY_CLOSE_UNCONFIRMED', message);
  }
}

async function closeActiveChapter(trx, { user, chapter, closing, now }) {
  const { reflection, rating, nextIntention, timeZone, isEarlyCloseConfirmed } = closing;
  const closedDate = getDateInTimeZone(now, timeZone);
  assertClosable(chapter, { closedDate, isEarlyCloseConfirmed });

  const earlierChapters = (await listChapters(trx, user.id)).filter(({ id }) => id !== chapter.id);
  const grantedFreeYear = isFreeYearDue(user, [...earlierChapters, { ...chapter, closedDate }]);
  if (grantedFreeYear) {
    const premiumUntil = calculateFreeYearEnd(user.premiumUntil, now);
    setUserFields(user, { premiumUntil, freeYearGranted: true });
  }

  const fields = {
    status: 'closed',
    reflection: reflection.trim(),
    rating,
    closedDate,
    closedAt: now,
    grantedFreeYear,
    identitySnapshot: await loadIdentity(trx, user.id),
  };
  const closedChapter = await updateChapter(trx, { user, chapter, fields });
  await startChapter(trx, {
    user,
    number: chapter.number + 1,
    intention: nextIntention,
    startDate: addDays(closedDate, 1),
  });
  return closedChapter;
}

export function startChapter(trx, { user, number, intention, startDate }) {
  const fields = {
    number,
    intention: normalizeLine(intention),
    startDate,
    endDate: calculateChapterEndDate(startDate),
  };
  return upsertSyncedRow(trx, {
    table,
    user,
    key: { id: randomUUID() },
    fields,
    updatedAt: new Date(),
  });
}

export function findChapterByNumber(db, { userId, number }) {
  return findSyncedRow(db, { table, userId, key: { number } });
}

export function updateIntention(db, { userId, chapterId, intention }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const chapter = await getChapter(trx, { userId, chapterId });
    if (chapter.status === 'closed') {
      throw new ConflictError('CHAPTER_CLOSED', `Chapter ${chapterId} is closed`);
    }
    return updateChapter(trx, { user, chapter, fields: { intention: normalizeLine(intention) } });
  });
}

/** Closing a closed chapter changes nothing and reports the outcome of the first closing. */
export function closeChapter(db, { userId, chapterId, closing, now }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const chapter = await getChapter(trx, { userId, chapterId });
    const wasAlreadyClosed = chapter.status === 'closed';
    const closedChapter = wasAlreadyClosed
      ? chapter
      : await closeActiveChapter(trx, { user, chapter, closing, now });

    return {
      user: serializeUser(user),
      closedChapter,
      nextChapter: await findChapterByNumber(trx, { userId, number: chapter.number + 1 }),
      grantedFreeYear: closedChapter.grantedFreeYear,
      wasAlreadyClosed,
    };
  });
}
