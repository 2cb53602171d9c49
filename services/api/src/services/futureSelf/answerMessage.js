import { getDateInTimeZone } from '@daystone/domain/dates';
import { CONTEXT_EXCHANGE_COUNT } from '@daystone/domain/futureSelf';
import { isPremium } from '@daystone/domain/premium';
import { buildExchangeQuery } from '../../db/aiMessages.js';
import { ForbiddenError, ServiceUnavailableError } from '../../errors.js';
import { loadContext } from './context.js';
import { generateReply } from './generateReply.js';
import { buildChatMessages } from './prompt.js';
import { admitMessage, chargeAndStoreExchange, releaseReservation } from './quota.js';

export function assertConfigured(integrations) {
  if (!integrations.languageModel) {
    throw new ServiceUnavailableError('FUTURE_SELF_NOT_CONFIGURED', 'LLM_BASE_URL is not set');
  }
}

function assertPremium(user) {
  if (!isPremium(user, new Date())) {
    throw new ForbiddenError('PREMIUM_REQUIRED', 'Future Self requires the premium plan');
  }
}

async function loadChatMessages(db, { userId, message: { text, timeZone } }) {
  const [context, exchanges] = await Promise.all([
    loadContext(db, { userId, today: getDateInTimeZone(new Date(), timeZone) }),
    buildExchangeQuery(db, { userId }).limit(CONTEXT_EXCHANGE_COUNT),
  ]);
  return buildChatMessages({ context, recentExchanges: exchanges.toReversed(), text });
}

/**
 * Streams the reply to `message` through `sendFrame` and resolves to the stored exchange. A message
 * id that already has a reply gets that reply again, at no cost.
 */
export async function answerMessage(dependencies, { user, message, stopSignal, sendFrame }) {
  const { db, integrations } = dependencies;
  const userId = user.id;
  assertPremium(user);
  assertConfigured(integrations);

  const { storedExchange } = await admitMessage(db, { userId, message });
  if (storedExchange) {
    sendFrame({ type: 'delta', text: storedExchange.reply });
    return storedExchange;
  }

  try {
    const createdAt = new Date();
    const messages = await loadChatMessages(db, { userId, message });
    const result = await generateReply(dependencies, { messages, stopSignal, sendFrame });
    const exchange = { id: message.id, question: message.text, createdAt, ...result };
    await chargeAndStoreExchange(db, { userId, timeZone: message.timeZone, exchange });
    return exchange;
  } catch (error) {
    await releaseReservation(db, { userId, messageId: message.id });
    throw error;
  }
}
