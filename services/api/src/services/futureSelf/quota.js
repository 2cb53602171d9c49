// A message reserves quota while its reply is generated, and is charged only when that is stored.

import { DAILY_MESSAGE_LIMIT, getCurrentUsage } from '@daystone/domain/futureSelf';
import { findExchange, insertExchanges } from '../../db/aiMessages.js';
import {
  deleteReservation,
  findUsage,
  listReservations,
  upsertReservation,
  upsertUsage,
} from '../../db/aiQuota.js';
import { ConflictError, TooManyRequestsError } from '../../errors.js';
import { runUserTransaction } from '../users.js';
import { MAX_REPLY_DURATION_MS } from './generateReply.js';

const RESERVATION_LIFETIME_MS = MAX_REPLY_DURATION_MS + 15_000;

async function loadUsage(db, { userId, timeZone }) {
  return getCurrentUsage(await findUsage(db, userId), { now: new Date(), timeZone });
}

export async function countMessagesLeft(db, { userId, timeZone }) {
  const { messageCount } = await loadUsage(db, { userId, timeZone });
  return Math.max(DAILY_MESSAGE_LIMIT - messageCount, 0);
}

/** Reserves quota for `message`, unless it has a stored exchange, which is returned instead. */
export function admitMessage(db, { userId, message: { id, timeZone } }) {
  // The user's row lock serializes admissions, across processes too.
  return runUserTransaction(db, userId, async (trx) => {
    const storedExchange = await findExchange(trx, { userId, id });
    if (storedExchange) return { storedExchange };

    const reservations = await listReservations(trx, { userId, now: new Date() });
    if (reservations.some(({ messageId }) => messageId === id)) {
      throw new ConflictError('REPLY_IN_PROGRESS', `Message ${id} is being answered`);
    }
    if (reservations.length >= (await countMessagesLeft(trx, { userId, timeZone }))) {
      const message = `The limit of ${DAILY_MESSAGE_LIMIT} messages a day is reached`;
      throw new TooManyRequestsError('DAILY_LIMIT_REACHED', message);
    }

    const expiresAt = new Date(Date.now() + RESERVATION_LIFETIME_MS);
    await upsertReservation(trx, { userId, messageId: id, expiresAt });
    return { storedExchange: null };
  });
}

export function chargeAndStoreExchange(db, { userId, timeZone, exchange }) {
  return runUserTransaction(db, userId, async (trx) => {
    const usage = await loadUsage(trx, { userId, timeZone });
    await upsertUsage(trx, { ...usage, userId, messageCount: usage.messageCount + 1 });
    await insertExchanges(trx, userId, [exchange]);
    await releaseReservation(trx, { userId, messageId: exchange.id });
  });
}

export function releaseReservation(db, { userId, messageId }) {
  return deleteReservation(db, { userId, messageId, now: new Date() });
}
