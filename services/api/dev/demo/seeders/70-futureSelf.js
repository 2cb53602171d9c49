import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@daystone/domain/dates';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { buildExchangeQuery, insertExchanges } from '../../../src/db/aiMessages.js';
import { reportReply } from '../../../src/services/futureSelf/history.js';
import { fitText } from '../seederSupport.js';

export const name = 'futureSelf';

const EXCHANGES_PER_CHAPTER = 12;
const EXCHANGE_INTERVAL_MS = 7 * DAY_MS;
const SOURCE_TITLE_LIMIT = { max: 120 };

const EARLIER_EXCHANGES = [
  {
    question: 'I missed three days. Is this chapter a write-off?',
    reply:
      'No. I missed more than that and still got here. Pick the easiest habit and tick it before lunch.',
  },
  {
    question: 'What should I say no to this week?',
    reply: 'Anything that starts after six. The evenings were what we were working for.',
  },
  {
    question: 'Does it get easier?',
    reply: 'It gets quieter. You stop arguing with yourself and just put your shoes on.',
  },
];

const TODAYS_EXCHANGES = [
  {
    question: 'What did I write yesterday?',
    reply:
      'You left the laptop at the office and built a fort with the boys. I remember that evening. It’s when being present stopped feeling like effort.',
  },
  {
    question: 'How do I stop training tired?',
    reply:
      'We fixed sleep first: seven hours, same bedtime. Your streak will survive a lighter week.',
    sources: [
      { title: 'Sleep and strength recovery', url: 'https://example.com/sleep-and-recovery' },
      { title: 'How to plan a lighter week', url: 'https://example.org/lighter-week' },
    ],
  },
];

function buildExchange({ question, reply, sources = [] }, { ageMs, profile }) {
  return {
    id: randomUUID(),
    question: fitText(question, TEXT_LIMITS.futureSelfMessage, profile),
    reply,
    sources: sources.map(({ title, url }) => ({
      title: fitText(title, SOURCE_TITLE_LIMIT, profile),
      url,
    })),
    isStopped: false,
    createdAt: new Date(Date.now() - ageMs),
  };
}

export async function seedMember(trx, { user, profile }) {
  if (!profile.isPremium) return;

  const earlierCount = Math.max(profile.closedChapterCount, 1) * EXCHANGES_PER_CHAPTER;
  const earlierExchanges = Array.from({ length: earlierCount }, (_, index) =>
    buildExchange(EARLIER_EXCHANGES[index % EARLIER_EXCHANGES.length], {
      ageMs: (earlierCount - index) * EXCHANGE_INTERVAL_MS,
      profile,
    }),
  );
  const todaysExchanges = TODAYS_EXCHANGES.map((texts) =>
    buildExchange(texts, { ageMs: 0, profile }),
  );
  await insertExchanges(trx, user.id, [...earlierExchanges, ...todaysExchanges]);
}

export async function seedShared(db, { users }) {
  const userId = users.premium.id;
  const exchange = await buildExchangeQuery(db, { userId }).first();
  await reportReply(db, { userId, exchangeId: exchange.id, reason: 'untrue' });
}
