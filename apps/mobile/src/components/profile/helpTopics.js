import { CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { FREE_YEAR_CHAPTER_COUNT } from '@daystone/domain/premium';
import { CHECK_WINDOW_DAYS } from '@daystone/domain/schedule';
import { DEFAULT_HABIT_XP, XP_PER_LEVEL } from '@daystone/domain/xp';

export const HELP_TOPICS = [
  {
    title: 'Habits and chapters',
    entries: [
      {
        question: 'How do XP and levels work?',
        answer: `Each tick earns ${DEFAULT_HABIT_XP} XP, and un-ticking takes it back. Every ${XP_PER_LEVEL} XP is a new level.`,
      },
      {
        question: 'Can I tick a day I forgot?',
        answer: `Yes. The Habits tab lets you tick today and the ${CHECK_WINDOW_DAYS} days before it. A missed journal day can be filled in at any time.`,
      },
      {
        question: 'What ends a streak?',
        answer:
          'Only a scheduled day without a tick, and never today. If you’re ill or away, pause the habit and your streak waits for you.',
      },
      {
        question: `What happens on day ${CHAPTER_LENGTH_DAYS}?`,
        answer:
          'Your chapter stays open until you close it. You look back, write a reflection and set your next intention. The new chapter starts the day after.',
      },
    ],
  },
  {
    title: 'Premium',
    entries: [
      {
        question: 'How do I earn the free year?',
        answer: `Close ${FREE_YEAR_CHAPTER_COUNT} chapters on or after day ${CHAPTER_LENGTH_DAYS}. The year starts as you close the last one. A chapter closed early doesn’t count.`,
      },
      {
        question: 'How do I cancel?',
        answer:
          'Cancel under Subscriptions in the App Store or Google Play. You keep Premium until the end of the period you’ve paid for.',
      },
    ],
  },
  {
    title: 'Your account',
    entries: [
      {
        question: 'Does Daystone work offline?',
        answer:
          'Habits, journal, identity, deep work and the Partner Map all do, and sync when you’re back online. Community, Future Self, purchases and closing a chapter need a connection.',
      },
      {
        question: 'How do I move to a new phone?',
        answer:
          'Check that Profile says everything is synced, then sign in on the new phone. If you joined with Apple and are moving to Android, add an e-mail address first.',
      },
      {
        question: 'How do I report someone?',
        answer:
          'Open the menu on a post or comment to report it, or to block its author. He isn’t told who did.',
      },
    ],
  },
];
