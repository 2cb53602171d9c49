/** `question` advertises an insight to a free member. `requirement` says what data it needs. */
export const INSIGHT_CONTENT = {
  completionTrend: {
    title: 'Completion trend',
    icon: 'trending-up-outline',
    question: 'Are you getting more consistent?',
    requirement: 'A trend takes at least a week of habits in this range.',
  },
  weekdayPattern: {
    title: 'Weekday pattern',
    icon: 'calendar-outline',
    question: 'Which day do things slip?',
    requirement: 'A pattern takes about three weeks of habits in this range.',
  },
  xpGrowth: {
    title: 'XP over time',
    icon: 'flash-outline',
    question: 'How fast are you climbing?',
    requirement: 'Your climb shows after a week of ticks in this range.',
  },
  roleEffort: {
    title: 'Effort by role',
    icon: 'compass-outline',
    question: 'Who do you show up as most?',
    requirement: 'Link a habit to a role in Identity, then tick it.',
  },
  focusAreaEffort: {
    title: 'Effort by focus area',
    icon: 'timer-outline',
    question: 'Where do your best hours go?',
    requirement: 'Finish a deep-work session to see where your hours go.',
  },
  journalConsistency: {
    title: 'Journal consistency',
    icon: 'book-outline',
    question: 'How often do you write?',
    requirement: 'This takes a week, and at least one entry in this range.',
  },
  chapterComparison: {
    title: 'Chapters side by side',
    icon: 'albums-outline',
    question: 'How does this one compare?',
    requirement: 'You can compare once two chapters have each run for a week.',
  },
};
