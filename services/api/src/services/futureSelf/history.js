import { buildExchangeQuery, findExchange } from '../../db/aiMessages.js';
import { buildReplyReportQuery, upsertReplyReport } from '../../db/aiReports.js';
import { fetchPage } from '../../db/pagination.js';
import { NotFoundError } from '../../errors.js';
import { runUserTransaction } from '../users.js';

export function listExchanges(db, { userId, cursor, limit }) {
  return fetchPage(buildExchangeQuery(db, { userId, cursor }), { limit });
}

/** Copies the reply, and not the user's message, to where staff can read it. */
export async function reportReply(db, { userId, exchangeId, reason }) {
  const exchange = await findExchange(db, { userId, id: exchangeId });
  if (!exchange) {
    throw new NotFoundError('EXCHANGE_NOT_FOUND', `Exchange ${exchangeId} does not exist`);
  }
  const { reply, sources } = exchange;
  await runUserTransaction(db, userId, (trx) =>
    upsertReplyReport(trx, { userId, exchangeId, reason, reply, sources }),
  );
}

export function listReplyReports(db, { cursor, limit }) {
  return fetchPage(buildReplyReportQuery(db, cursor), { limit });
}
